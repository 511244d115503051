import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/device/pickers';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { type Attachment, AttachmentList, getUploadedFile } from '@/services/AttachmentList';
import type { MediaFile } from '@/services/generated/types.gen';
import { uploadFile } from '@/services/uploads';

import { showToast } from '../Toast';

type AttachmentsOptions = {
  /** Read once: a stored draft's items, or `record.files.map(createAttachment)`. */
  initialItems?: Attachment[];
  /** Receives each new value to store with the draft. */
  onChange?: (items: Attachment[]) => void;
};

export type Attachments = ReturnType<typeof useAttachments>;

/** A form's files. Each is uploaded as soon as it is picked, or once the phone is online. */
export function useAttachments({ initialItems = [], onChange }: AttachmentsOptions = {}) {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const [list] = useState(
    () =>
      new AttachmentList({
        initialItems,
        uploadFile: (file, options) => uploadFile(services, file, options),
      }),
  );
  const { items, active } = useSyncExternalStore(list.subscribe, list.getSnapshot);
  const reportChange = useEffectEvent((newItems: Attachment[]) => onChange?.(newItems));

  useEffect(() => {
    let reportedItems = list.getSnapshot().items;
    return list.subscribe(() => {
      if (list.getSnapshot().items === reportedItems) return;
      reportedItems = list.getSnapshot().items;
      reportChange(reportedItems);
    });
  }, [list]);

  useEffect(() => {
    if (!isOnline) return;
    list.clearErrors();
    void list.uploadWaitingItems();
  }, [list, isOnline]);

  return {
    items,
    active,

    addFiles(files: PickedFile[]): void {
      list.addFiles(files);
      if (isOnline) void list.uploadWaitingItems();
    },

    removeItem: (id: string): void => list.removeItem(id),

    retryItem(id: string): void {
      list.clearErrors((item) => item.id === id);
      void list.uploadWaitingItems();
    },

    /** Call before saving. It retries failed uploads; if one remains, it says so and gives null. */
    async uploadAll(): Promise<MediaFile[] | null> {
      list.clearErrors();
      await list.uploadWaitingItems();
      const files = list.getSnapshot().items.map(getUploadedFile);
      if (files.every((file) => file !== null)) return files;
      showToast({ tone: 'danger', title: t('media.uploadIncomplete') });
      return null;
    },
  };
}
