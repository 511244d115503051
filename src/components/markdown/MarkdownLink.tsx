import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text } from 'react-native';

import { createStyles } from '@/theme';

import { showToast } from '../Toast';
import { Touchable } from '../Touchable';

const OPENABLE_URL_PATTERN = /^(https:\/\/|mailto:|tel:)\S/i;

type MarkdownLinkProps = {
  url: string;
  /** The link contains an image, so it cannot be part of a Text. */
  isBlock?: boolean;
  children: ReactNode;
};

export function MarkdownLink({ url, isBlock = false, children }: MarkdownLinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!OPENABLE_URL_PATTERN.test(url)) return children;

  function openLink() {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'danger', title: t('handbook.linkFailed') }),
    );
  }

  return isBlock ? (
    <Touchable role="link" onPress={openLink}>
      {children}
    </Touchable>
  ) : (
    <Text role="link" onPress={openLink} style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ tones }) => ({
  link: { color: tones.accent.foreground, textDecorationLine: 'underline' },
}));
