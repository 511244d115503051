import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { PickedFile, PickRequest, PickSource } from '@/device/pickers';
import { type Tone, useTheme } from '@/theme';

import { RowCard } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { usePickFiles } from './usePickFiles';

const SOURCE_TILES: Record<PickSource, { icon: IconName; tone: Tone }> = {
  camera: { icon: 'camera-outline', tone: 'accent' },
  gallery: { icon: 'images-outline', tone: 'success' },
  gif: { icon: 'happy-outline', tone: 'pink' },
  pdf: { icon: 'document-text-outline', tone: 'warning' },
  file: { icon: 'attach-outline', tone: 'warning' },
};

type MediaSourceSheetProps = Omit<PickRequest, 'source'> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  sources: PickSource[];
  /** Not called when the user cancels or every file is refused. */
  onPick: (files: PickedFile[]) => void;
  /** Further actions, shown below the sources. */
  children?: ReactNode;
};

export function MediaSourceSheet(props: MediaSourceSheetProps) {
  const { isOpen, onClose, title, sources, limit, isSquareCrop, onPick, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pickFiles = usePickFiles();
  const [activeSource, setActiveSource] = useState<PickSource | null>(null);

  // The sheet stays open under the picker, because iOS cannot present from a closing modal.
  async function pickFrom(source: PickSource) {
    if (activeSource) return;
    setActiveSource(source);
    const files = await pickFiles({ source, limit, isSquareCrop });
    setActiveSource(null);
    onClose();
    if (files.length > 0) onPick(files);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <RowCard>
        {sources.map((source) => (
          <ListRow
            key={source}
            title={t(`media.sources.${source}`)}
            leading={<IconTile {...SOURCE_TILES[source]} />}
            trailing={
              source === activeSource ? (
                <ActivityIndicator aria-hidden color={colors.muted} />
              ) : undefined
            }
            onPress={() => pickFrom(source)}
          />
        ))}
      </RowCard>
      {children}
    </Sheet>
  );
}
