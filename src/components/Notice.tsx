import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { radius, spacing, type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

export type NoticeProps = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Marks the result of an action, which the screen reader speaks when it appears. */
  isAlert?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Notice({ tone, title, message, icon, isAlert, trailing, onPress }: NoticeProps) {
  const { tones } = useTheme();
  const spokenText = [title, message].filter(Boolean).join('. ');
  useSpokenMessage(isAlert ? spokenText : undefined);

  const notice = (
    <View
      accessible={!trailing && !onPress}
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'}
        tone={tone}
        size={22}
      />
      <Column fill>
        <AppText variant={message ? 'bodyStrong' : 'smallStrong'} tone={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" tone={tone}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} tone={tone} />}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={spokenText} onPress={() => onPress()}>
      {notice}
    </Touchable>
  ) : (
    notice
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  // The control's 44-point touch target overlaps the notice's padding.
  trailing: { marginVertical: -spacing.md, marginHorizontal: -spacing.xs },
});
