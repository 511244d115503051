import type { LocalFile } from './files';

/** `gallery` gives photos and GIFs; `gif` opens the same picker and accepts only GIFs. */
export type PickSource = 'camera' | 'gallery' | 'gif' | 'pdf' | 'file';

export type PickRequest = { source: PickSource; limit: number; isSquareCrop?: boolean };

export type PickedFile = LocalFile & {
  sizeBytes: number;
  width: number | null;
  height: number | null;
};

export type PickRefusal = 'camera_denied' | 'file_damaged' | 'image_too_large';

/** Both lists are empty when the user cancels. */
export type PickResult = { files: PickedFile[]; refusals: PickRefusal[] };

export interface PickerService {
  /**
   * Resizes photos and copies each file to private storage, where it survives a restart. It settles
   * after the picker has left the screen.
   */
  pickFiles(request: PickRequest): Promise<PickResult>;
}
