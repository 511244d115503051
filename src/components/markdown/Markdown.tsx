import { Text, type TextStyle, View, type ViewStyle } from 'react-native';
import MarkdownDisplay, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { AppText } from '../AppText';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownCell, MarkdownRow, MarkdownTable } from './MarkdownTable';
import { type MarkdownStyles, useMarkdownStyles } from './styles';

const parser = new MarkdownIt({ html: false, linkify: true });

function getTextStyle(styles: MarkdownStyles, parentType: string | undefined): TextStyle {
  const stylesByParentType: Record<string, TextStyle> = {
    heading1: styles.majorHeadingText,
    heading2: styles.headingText,
    th: styles.headerCellText,
    td: styles.cellText,
  };
  const defaultStyle = parentType?.startsWith('heading')
    ? styles.minorHeadingText
    : styles.bodyText;
  return stylesByParentType[parentType ?? ''] ?? defaultStyle;
}

function getCellAlignment(cell: ASTNode | undefined): 'center' | 'right' | undefined {
  return (['center', 'right'] as const).find(
    (alignment) => cell?.attributes.style === `text-align:${alignment}`,
  );
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

function createRules(styles: MarkdownStyles, areImagesKeptOffline: boolean): RenderRules {
  function createBlockRule(style: ViewStyle): RenderFunction {
    return function renderBlock(node, children) {
      return (
        <View key={node.key} style={style}>
          {children}
        </View>
      );
    };
  }

  function createSpanRule(style: TextStyle): RenderFunction {
    return function renderSpan(node, children) {
      return (
        <Text key={node.key} style={style}>
          {children.length > 0 ? children : node.content}
        </Text>
      );
    };
  }

  const renderHeading = createBlockRule(styles.heading);

  const renderCell: RenderFunction = (node, children) => (
    <MarkdownCell key={node.key} node={node}>
      {children}
    </MarkdownCell>
  );

  const renderCodeBlock: RenderFunction = (node) => (
    <View key={node.key} style={styles.codeBlock}>
      <AppText style={styles.code}>{node.content.trimEnd()}</AppText>
    </View>
  );

  return {
    body: createBlockRule(styles.body),
    paragraph: createBlockRule(styles.paragraph),
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    blockquote: createBlockRule(styles.quote),
    hr: createBlockRule(styles.rule),
    bullet_list: createBlockRule(styles.list),
    ordered_list: createBlockRule(styles.list),
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.listItem}>
        <AppText align="right" style={[styles.bodyText, styles.listMarker]}>
          {getListMarker(node, list)}
        </AppText>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),
    code_block: renderCodeBlock,
    fence: renderCodeBlock,
    table: (node, children) => (
      <MarkdownTable key={node.key} node={node}>
        {children}
      </MarkdownTable>
    ),
    tr: (node, children, [section]) => (
      <MarkdownRow key={node.key} isHeader={section?.type === 'thead'}>
        {children}
      </MarkdownRow>
    ),
    th: renderCell,
    td: renderCell,
    image: (node) => (
      <MarkdownImage
        key={node.key}
        url={node.attributes.src}
        description={node.attributes.alt}
        isKeptOffline={areImagesKeptOffline}
      />
    ),
    link: (node, children) => (
      <MarkdownLink key={node.key} url={node.attributes.href}>
        {children}
      </MarkdownLink>
    ),
    blocklink: (node, children) => (
      <MarkdownLink key={node.key} url={node.attributes.href} isBlock>
        {children}
      </MarkdownLink>
    ),
    textgroup: (node, children, [parent]) => (
      <AppText
        key={node.key}
        role={parent?.type.startsWith('heading') ? 'heading' : undefined}
        align={getCellAlignment(parent)}
        style={getTextStyle(styles, parent?.type)}
      >
        {children}
      </AppText>
    ),
    // The library already starts a new text block at a hard break.
    hardbreak: () => null,
    text: (node) => node.content,
    strong: createSpanRule(styles.strong),
    em: createSpanRule(styles.emphasis),
    s: createSpanRule(styles.strikethrough),
    code_inline: createSpanRule(styles.code),
  };
}

type MarkdownProps = { text: string; areImagesKeptOffline?: boolean };

export function Markdown({ text, areImagesKeptOffline = false }: MarkdownProps) {
  const rules = createRules(useMarkdownStyles(), areImagesKeptOffline);
  return (
    <MarkdownDisplay markdownit={parser} rules={rules} mergeStyle={false}>
      {text}
    </MarkdownDisplay>
  );
}
