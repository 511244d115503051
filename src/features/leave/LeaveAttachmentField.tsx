import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { AttachmentField } from '@/components/media/AttachmentField';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import type { Attachments } from '@/components/media/useAttachments';
import type { PickSource } from '@/device/pickers';

const SOURCES: PickSource[] = ['camera', 'gallery', 'pdf'];

type LeaveAttachmentFieldProps = { attachments: Attachments; isRequired: boolean };

/** Most requests have no file, so the empty field is one button, which keeps the preview in view. */
export function LeaveAttachmentField({ attachments, isRequired }: LeaveAttachmentFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('leave.attachment');

  function chooseSource() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <>
      {attachments.items.length > 0 ? (
        <AttachmentField
          attachments={attachments}
          label={label}
          addLabel={label}
          limit={1}
          sources={SOURCES}
        />
      ) : (
        <Button
          variant="secondary"
          icon="attach"
          label={t(
            isRequired ? 'leave.apply.requiredAttachment' : 'leave.apply.optionalAttachment',
          )}
          onPress={chooseSource}
        />
      )}
      <MediaSourceSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={label}
        sources={SOURCES}
        limit={1}
        onPick={attachments.addFiles}
      />
    </>
  );
}
