import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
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

const TILES_PER_ROW = 3;

type LinkProps = { link: Link; onPress: () => void };

function LinkTile({ link: { route, icon, tone, badgeCount = 0 }, onPress }: LinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`home.links.${route}`);
  return (
    <Touchable
      aria-label={useLabelWithCount(label, badgeCount)}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <IconTile icon={icon} tone={tone} size={48} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText variant="smallStrong" align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function LinkRow({ link: { route, icon, tone, badgeCount = 0 }, onPress }: LinkProps) {
  const { t } = useTranslation();
  const label = t(`home.links.${route}`);
  return (
    <Touchable aria-label={useLabelWithCount(label, badgeCount)} onPress={onPress}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        trailing={
          <Row gap="sm">
            <CountBadge count={badgeCount} />
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
        }
      />
    </Touchable>
  );
}

type LinkSectionProps = { label: string; links: Link[]; onOpen: (route: Link['route']) => void };

/** Shows `links` as tiles when they fill exactly one row, and otherwise as list rows. */
export function LinkSection({ label, links, onOpen }: LinkSectionProps) {
  const usesTiles = !useIsNarrowWindow() && links.length === TILES_PER_ROW;
  const LinkItem = usesTiles ? LinkTile : LinkRow;
  const items = links.map((link) => (
    <LinkItem key={link.route} link={link} onPress={() => onOpen(link.route)} />
  ));
  return (
    <>
      <SectionLabel label={label} />
      {usesTiles ? (
        <Row gap="sm" align="stretch">
          {items}
        </Row>
      ) : (
        <RowCard>{items}</RowCard>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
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
