import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStyles } from '@/theme';

import { Touchable } from '../Touchable';
import { isAllowedDocumentLink, useOpenLink } from '../useOpenLink';

type MarkdownLinkProps = {
  url: string;
  /** The link contains an image, so it cannot be part of a Text. */
  isBlock?: boolean;
  children: ReactNode;
};

export function MarkdownLink({ url, isBlock = false, children }: MarkdownLinkProps) {
  const styles = useStyles();
  const openLink = useOpenLink();
  if (!isAllowedDocumentLink(url)) return children;

  return isBlock ? (
    <Touchable role="link" onPress={() => openLink(url)}>
      {children}
    </Touchable>
  ) : (
    <Text role="link" onPress={() => openLink(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ tones }) => ({
  link: { color: tones.accent.foreground, textDecorationLine: 'underline' },
}));
