import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Tone } from '@/theme';

/** Stands for a time or a duration that has not been recorded. */
export const NO_VALUE = '–';

/** A value above its label. Several of them share a row equally. */
export function Figure({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Column accessible fill>
      <AppText
        variant={useIsNarrowWindow() ? 'bodyStrong' : 'heading'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {value}
      </AppText>
      <AppText variant="small" color="muted" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Column>
  );
}
