import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from './AppText';

/** The number of characters that fit on one line of the header at full size. */
const LINE_LENGTHS = { regular: 17, narrow: 12 };

/** The header's heading. A longer `title`, such as a person's full name, is set smaller. */
export function ScreenTitle({ title }: { title: string }) {
  const lineCount = title.length / LINE_LENGTHS[useIsNarrowWindow() ? 'narrow' : 'regular'];
  return (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={3}
      style={[lineCount > 1 && styles.medium, lineCount > 2 && styles.small]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  medium: { fontSize: 21, lineHeight: 26 },
  small: { fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
});
