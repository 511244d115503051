import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PickSource } from '@/device/pickers';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isRetryableUploadError } from '@/services/uploads';
import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Field, type FieldProps } from '../form/Field';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { AttachmentTile } from './AttachmentTile';
import { GridCell } from './MediaGrid';
import { MediaSourceSheet } from './MediaSourceSheet';
import type { Attachments } from './useAttachments';

type AttachmentFieldProps = FieldProps & {
  attachments: Attachments;
  limit: number;
  sources: PickSource[];
  /** Names the add tile and titles the sheet: "Add receipt". */
  addLabel: string;
};

/** A form field of files, each with its progress, retry and remove button. */
export function AttachmentField(props: AttachmentFieldProps) {
  const { attachments, limit, sources, addLabel, label, error, hint } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { translateCode } = useErrorMessages('media');
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const remainingCount = limit - attachments.items.length;
  // Offline, a failed upload only waits: it is repeated on reconnecting.
  const uploadErrors = attachments.items.flatMap(({ file, errorCode }) =>
    errorCode && (isOnline || !isRetryableUploadError(errorCode))
      ? t('media.fileError', { name: file.name, message: translateCode(errorCode) })
      : [],
  );

  function chooseSource() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  const addTile = (
    <Touchable
      aria-label={addLabel}
      onPress={chooseSource}
      style={[styles.addTile, Boolean(error) && styles.invalidAddTile]}
    >
      <Icon name="camera-outline" tone="accent" size={26} />
      <AppText variant="caption" tone="accent" align="center" maxFontSizeMultiplier={1.3}>
        {addLabel}
      </AppText>
    </Touchable>
  );

  return (
    <Field label={label} hint={hint} error={uploadErrors[0] ?? error}>
      <Row wrap gap="sm">
        {attachments.items.map((item) => (
          <AttachmentTile key={item.id} item={item} attachments={attachments} />
        ))}
        {remainingCount > 0 &&
          (attachments.items.length > 0 ? <GridCell>{addTile}</GridCell> : addTile)}
      </Row>
      <MediaSourceSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={addLabel}
        sources={sources}
        limit={remainingCount}
        onPick={attachments.addFiles}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  addTile: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.input,
    backgroundColor: tones.accent.background,
  },
  invalidAddTile: { borderColor: tones.danger.foreground },
}));
