import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { isApiMediaUrl, type MediaLocation } from '@/services/mediaFiles';
import { useTheme } from '@/theme';

import { Icon } from '../Icon';
import { useLocalUri } from './useLocalUri';

type MediaImageProps = Pick<ImageProps, 'contentFit' | 'onLoad'> & {
  /** A `url` is a `/media/…` path, or an https URL, which is requested without the token. */
  file: MediaLocation;
  /** Loads the 480 px version of a server file. A GIF's thumbnail does not move. */
  isThumbnail?: boolean;
  /** Stores a server file for offline reading, as `downloadMedia` does. */
  isKeptOffline?: boolean;
  /** False leaves the frame transparent while there is no image. */
  hasPlaceholder?: boolean;
  /** Without a label the image is decorative. */
  label?: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
};

function useImageSource({ file, isThumbnail, isKeptOffline }: MediaImageProps) {
  const { apiUrl, session } = useServices();
  const [token, setToken] = useState(session.credentials?.tokens.accessToken);
  const url = 'path' in file ? null : file.url;
  const isOnServer = url !== null && isApiMediaUrl(url);
  const isLocal = url === null || (isOnServer && isKeptOffline);
  const localUri = useLocalUri(isLocal ? file : null, { isKeptOffline });

  /** Resolves to whether there is a newer token. A cached image loads with an expired one. */
  async function renewToken(): Promise<boolean> {
    if (isLocal || !isOnServer) return false;
    const currentToken = await session.credentials?.getAccessToken().catch(() => token);
    setToken(currentToken);
    return currentToken !== token;
  }

  if (isLocal) return { uri: localUri.data, isMissing: localUri.isError, renewToken };
  if (!isOnServer) return { uri: url, isMissing: !url.startsWith('https://'), renewToken };
  const uri = `${apiUrl}${url}${isThumbnail ? '/thumbnail' : ''}`;
  return { uri, token, isMissing: false, renewToken };
}

export function MediaImage(props: MediaImageProps) {
  const { contentFit = 'cover', hasPlaceholder = true, label, onLoad, style } = props;
  const { colors } = useTheme();
  const { uri, token, isMissing, renewToken } = useImageSource(props);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = isMissing || failedUri === uri;

  useEffect(() => onlineManager.subscribe(() => setFailedUri(null)), []);

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, hasPlaceholder && { backgroundColor: colors.fill }, style]}
    >
      {hasFailed && hasPlaceholder && <Icon name="image-outline" size={26} color="muted" />}
      {!hasFailed && uri ? (
        <Image
          source={
            token ? { uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } } : uri
          }
          recyclingKey={uri}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          accessibilityLabel=""
          onLoad={onLoad}
          onError={() => void renewToken().then((isRenewed) => isRenewed || setFailedUri(uri))}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
