import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SectionLabel } from '@/components/SectionLabel';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLabelWithCount } from '@/hooks/useLabelWithCount';
import type { en } from '@/i18n/en';
import { createStyles, radius, spacing, type Tone } from '@/theme';

export type Link = {
  route: keyof typeof en.home.links;
  icon: IconName;
  tone: Tone;
  badgeCount?: number;
};

function LinkTile({ link, onPress }: { link: Link; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`home.links.${link.route}`);
  const flexBasis = useIsNarrowWindow() ? '45%' : '30%';
  const badgeCount = link.badgeCount ?? 0;
  return (
    <Touchable
      aria-label={useLabelWithCount(label, badgeCount)}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <View>
        <IconTile icon={link.icon} tone={link.tone} size={48} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText variant="smallStrong" align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

type LinkTilesProps = { label: string; links: Link[]; onOpen: (route: Link['route']) => void };

export function LinkTiles({ label, links, onOpen }: LinkTilesProps) {
  return (
    <>
      <SectionLabel label={label} />
      <Row wrap gap="sm" align="stretch">
        {links.map((link) => (
          <LinkTile key={link.route} link={link} onPress={() => onOpen(link.route)} />
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  label: { fontSize: 12.5 },
  badge: { position: 'absolute', top: -6, right: -10 },
}));
