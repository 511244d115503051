import LinkifyIt from 'linkify-it';
import { StyleSheet, Text } from 'react-native';

import { useOpenLink } from './useOpenLink';

/** Leaves http, https and mailto. */
const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

type Segment = { text: string; url?: string };

export function listLinkUrls(text: string): string[] {
  return [...new Set(linkify.match(text)?.map(({ url }) => url))];
}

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
  const openLink = useOpenLink();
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
