import LinkifyIt from 'linkify-it';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text } from 'react-native';

import { showToast } from './Toast';

/** Leaves http, https and mailto. */
const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

type Segment = { text: string; url?: string };

function splitLinks(text: string): Segment[] {
  const segments: Segment[] = [];
  let endIndex = 0;
  for (const match of linkify.match(text) ?? []) {
    segments.push({ text: text.slice(endIndex, match.index) }, { text: match.raw, url: match.url });
    endIndex = match.lastIndex;
  }
  return [...segments, { text: text.slice(endIndex) }].filter((segment) => segment.text !== '');
}

/** A user's plain text with tappable addresses. Place it inside an AppText. */
export function LinkedText({ text }: { text: string }) {
  const { t } = useTranslation();

  function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'danger', title: t('common.errors.unknown') }),
    );
  }

  return splitLinks(text).map(({ text: segmentText, url }, index) =>
    url ? (
      <Text key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
        {segmentText}
      </Text>
    ) : (
      segmentText
    ),
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
