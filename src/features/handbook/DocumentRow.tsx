import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { getNameTone } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import type { DocumentListItem } from '@/services/generated/types.gen';
import { createStyles, spacing } from '@/theme';

import { OfflineStatus } from './OfflineStatus';
import { splitAtTerms } from './searchTerms';

function HighlightedText({ text, terms }: { text: string; terms: string[] }) {
  const styles = useStyles();
  return splitAtTerms(text, terms).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.match}>
        {part}
      </Text>
    ),
  );
}

type DocumentRowProps = {
  item: DocumentListItem;
  savedVersion: number | undefined;
  terms: string[];
};

export function DocumentRow({ item, savedVersion, terms }: DocumentRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatRelativeDate, getCompanyDate } = useFormatters();
  const date = formatRelativeDate(getCompanyDate(item.updatedAt), useToday());
  const caption = [item.fileUrl && 'PDF', t('handbook.version', { version: item.version }), date];

  return (
    <Touchable onPress={() => navigation.navigate('Document', { id: item.id })}>
      <Row gap="md" style={styles.row}>
        {item.fileUrl ? (
          <IconTile icon="document-attach-outline" tone="danger" />
        ) : (
          <IconTile icon="book-outline" tone={getNameTone(item.category)} />
        )}
        <Column fill align="flex-start" gap="xs">
          <AppText variant="bodyStrong" numberOfLines={3}>
            <HighlightedText text={item.title} terms={terms} />
          </AppText>
          <AppText variant="small" color="muted" numberOfLines={3}>
            {item.snippet ? (
              <HighlightedText text={item.snippet} terms={terms} />
            ) : (
              caption.filter(Boolean).join(' · ')
            )}
          </AppText>
          <OfflineStatus version={item.version} savedVersion={savedVersion} />
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ fonts, tones }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  match: {
    ...fonts.semibold,
    color: tones.accent.foreground,
    backgroundColor: tones.accent.background,
  },
}));
