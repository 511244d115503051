import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useHome } from '@/hooks/useHome';
import { useLabelWithCount } from '@/hooks/useLabelWithCount';
import { createStyles, radius, spacing } from '@/theme';

const TAB_ICONS = {
  Home: 'home',
  Attendance: 'time',
  Chat: 'chatbubbles',
  Moments: 'images',
  More: 'grid',
} as const;

type TabName = keyof typeof TAB_ICONS;

type TabProps = { name: TabName; isSelected: boolean; badgeCount: number; onPress: () => void };

function Tab({ name, isSelected, badgeCount, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const foreground = isSelected ? ({ tone: 'accent' } as const) : ({ color: 'muted' } as const);
  return (
    <Touchable
      role="tab"
      aria-label={useLabelWithCount(label, badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          {...foreground}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
        {...foreground}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const badgeCounts: Partial<Record<TabName, number>> = { Chat: useHome().data?.chat.unreadCount };

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={styles.mask} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            badgeCount={badgeCounts[route.name as TabName] ?? 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls between the floating bar and the screen's edge.
  mask: {
    position: 'absolute',
    top: 40,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedIndicator: { backgroundColor: tones.accent.background },
  badge: { position: 'absolute', top: -5, right: -2 },
  label: { fontSize: 11, paddingHorizontal: 3 },
}));
