import { Platform } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
/** Inter is bundled without italics, and phones do not slant a bundled font. */
const ITALIC_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

export const useMarkdownStyles = createStyles(({ colors, fonts, tones }) => ({
  body: { gap: spacing.md },
  paragraph: { gap: 2 },
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  list: { gap: 6 },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listMarker: { minWidth: 20, color: colors.muted, fontVariant: ['tabular-nums'] },
  listContent: { flex: 1, gap: 6 },
  quote: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    backgroundColor: tones.accent.background,
  },
  rule: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
  codeBlock: { padding: spacing.md, borderRadius: radius.input, backgroundColor: colors.fill },

  bodyText: { fontSize: 16, lineHeight: 25 },
  majorHeadingText: { ...fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headingText: { ...fonts.bold, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  minorHeadingText: { ...fonts.semibold, fontSize: 16, lineHeight: 24 },
  headerCellText: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  cellText: { fontSize: 14, lineHeight: 20 },
  strong: fonts.bold,
  emphasis: { fontFamily: ITALIC_FONT, fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: colors.fill },
}));

export type MarkdownStyles = ReturnType<typeof useMarkdownStyles>;
