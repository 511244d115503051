import { createContext, type ReactNode, use, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { createStyles, radius, spacing } from '@/theme';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 10;
/** A column is at least as wide as its longest word, counted up to this many characters. */
const MAX_WORD_LENGTH = 14;
const MAX_GROW_FACTOR = 30;

type ColumnSize = { width: number; flexGrow: number };

const ColumnSizesContext = createContext<ColumnSize[]>([]);

const getText = (node: ASTNode): string =>
  node.children.length > 0 ? node.children.map(getText).join('') : node.content;

function measureColumn(cellTexts: string[], fontScale: number): ColumnSize {
  const findMaxLength = (texts: string[]) => Math.max(1, ...texts.map((text) => text.length));
  const wordLength = findMaxLength(cellTexts.flatMap((text) => text.split(' ')));
  return {
    width: Math.min(wordLength, MAX_WORD_LENGTH) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
    flexGrow: Math.min(findMaxLength(cellTexts) - wordLength + 1, MAX_GROW_FACTOR),
  };
}

function measureColumns(table: ASTNode, fontScale: number): ColumnSize[] {
  const rows = table.children.flatMap((section) => section.children);
  const texts = rows.map((row) => row.children.map(getText));
  return (texts[0] ?? []).map((_, columnIndex) =>
    measureColumn(
      texts.map((cells) => cells[columnIndex] ?? ''),
      fontScale,
    ),
  );
}

/** Wraps its cells to fit the page, and scrolls sideways once whole words no longer fit. */
export function MarkdownTable({ node, children }: { node: ASTNode; children: ReactNode }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  const columnSizes = measureColumns(node, fontScale);
  const minWidth = columnSizes.reduce((sum, { width }) => sum + width, 0);
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        persistentScrollbar
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ width: Math.max(frameWidth, minWidth) }}>
          <ColumnSizesContext value={columnSizes}>{children}</ColumnSizesContext>
        </View>
      </ScrollView>
    </View>
  );
}

export function MarkdownRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>{children}</View>;
}

export function MarkdownCell({ node, children }: { node: ASTNode; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.cell, use(ColumnSizesContext)[node.index]]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.fill },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));
