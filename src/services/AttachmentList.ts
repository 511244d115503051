import type { PickedFile } from '@/device/pickers';
import { HOUR_MS } from '@/utils/dates';

import { getErrorCode } from './apiErrors';
import type { MediaFile } from './generated/types.gen';
import type { TransferOptions } from './stallTimeout';
import { isRetryableUploadError } from './uploads';

/** The server deletes an upload that no record refers to after 7 days. */
const UPLOAD_LIFETIME_MS = 6 * 24 * HOUR_MS;

/** Plain JSON, so that a form can store it with its draft. */
export type Attachment = {
  id: string;
  /** What the tile shows: the picked copy, or a file that the record already has. */
  file: PickedFile | MediaFile;
  upload: { file: MediaFile; completedAtMs: number } | null;
  errorCode: string | null;
};

type Snapshot = { items: Attachment[]; active: { id: string; progress: number } | null };

type AttachmentListOptions = {
  initialItems: Attachment[];
  uploadFile: (file: PickedFile, options: TransferOptions) => Promise<MediaFile>;
};

export function createAttachment(file: PickedFile | MediaFile): Attachment {
  return { id: 'path' in file ? file.path : file.url, file, upload: null, errorCode: null };
}

export function getUploadedFile({ file, upload }: Attachment): MediaFile | null {
  return 'url' in file ? file : (upload?.file ?? null);
}

const isWaiting = (item: Attachment) => !getUploadedFile(item) && !item.errorCode;

function dropExpiredUpload(item: Attachment): Attachment {
  const isExpired = item.upload && Date.now() - item.upload.completedAtMs > UPLOAD_LIFETIME_MS;
  return isExpired ? { ...item, upload: null } : item;
}

/** A form's files. It uploads them one at a time, so that each gets the whole connection. */
export class AttachmentList {
  private snapshot: Snapshot;
  private readonly listeners = new Set<() => void>();
  private queue: Promise<void> = Promise.resolve();
  private controller = new AbortController();

  constructor(private readonly options: AttachmentListOptions) {
    this.snapshot = { items: options.initialItems.map(dropExpiredUpload), active: null };
  }

  getSnapshot = (): Snapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  addFiles(files: PickedFile[]): void {
    this.updateSnapshot({ items: [...this.snapshot.items, ...files.map(createAttachment)] });
  }

  removeItem(id: string): void {
    if (this.snapshot.active?.id === id) this.controller.abort();
    this.updateSnapshot({ items: this.snapshot.items.filter((item) => item.id !== id) });
  }

  /** Lets the items that `shouldRetry` selects be uploaded again, unless their file was refused. */
  clearErrors(shouldRetry: (item: Attachment) => boolean = () => true): void {
    for (const item of this.snapshot.items.filter(shouldRetry)) {
      if (item.errorCode && isRetryableUploadError(item.errorCode)) {
        this.updateItem(item.id, { errorCode: null });
      }
    }
  }

  /** Resolves when each item is uploaded or has an `errorCode`. */
  uploadWaitingItems(): Promise<void> {
    this.queue = this.queue.then(async () => {
      for (const { id } of this.snapshot.items) await this.uploadItem(id);
    });
    return this.queue;
  }

  private async uploadItem(id: string): Promise<void> {
    const item = this.snapshot.items.find((candidate) => candidate.id === id);
    if (!item || item.upload || item.errorCode || 'url' in item.file) return;
    this.controller = new AbortController();
    this.updateSnapshot({ active: { id, progress: 0 } });
    try {
      const file = await this.options.uploadFile(item.file, {
        signal: this.controller.signal,
        onProgress: (progress) => this.updateSnapshot({ active: { id, progress } }),
      });
      this.updateItem(id, { upload: { file, completedAtMs: Date.now() } });
    } catch (error) {
      const errorCode = getErrorCode(error);
      // Each waiting file would stall too, and keep the form busy for another 15 s.
      const failedItems = errorCode === 'timeout' ? this.snapshot.items.filter(isWaiting) : [item];
      for (const failedItem of failedItems) this.updateItem(failedItem.id, { errorCode });
    }
    this.updateSnapshot({ active: null });
  }

  private updateItem(id: string, changes: Partial<Attachment>): void {
    const { items } = this.snapshot;
    this.updateSnapshot({
      items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    });
  }

  private updateSnapshot(changes: Partial<Snapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
