import { useState } from 'react';

import { radius } from '@/theme';

import { MediaImage } from '../media/MediaImage';

const PLACEHOLDER_SIZE = { width: 1600, height: 900 };

type MarkdownImageProps = { url: string; description: string; isKeptOffline: boolean };

/** Fills the page's width, unless the image is narrower than that. */
export function MarkdownImage({ url, description, isKeptOffline }: MarkdownImageProps) {
  const [{ width, height }, setSize] = useState(PLACEHOLDER_SIZE);
  return (
    <MediaImage
      file={{ url }}
      label={description}
      isKeptOffline={isKeptOffline}
      contentFit="contain"
      onLoad={({ source }) => source.height > 0 && setSize(source)}
      style={{
        width: '100%',
        maxWidth: width,
        aspectRatio: width / height,
        borderRadius: radius.button,
      }}
    />
  );
}
