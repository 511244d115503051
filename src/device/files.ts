/**
 * A file in the signed-in employee's private storage. It is plain JSON, so a form can persist it.
 * It holds a relative `path` because iOS moves the app's directory on an upgrade.
 */
export type LocalFile = { path: string; name: string; mimeType: string };

/** The system can delete files under this directory when storage runs low. */
export const TEMPORARY_DIRECTORY = 'temporary';

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

export class DownloadError extends Error {
  /** `status` is null when no complete response arrived. */
  constructor(readonly status: number | null) {
    super(`Download failed with status ${status}`);
  }
}

export interface FileService {
  /** Returns a URI for an image or PDF view, or null when no file is at `path`. */
  findUri(path: string): Promise<string | null>;
  /** Leaves a complete file at `path`, or rejects with a DownloadError and leaves none. */
  downloadFile(request: DownloadRequest): Promise<void>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Copies `file` to where the user chooses. `isConfirmed` is false when that is not known. */
  saveFile(file: LocalFile): Promise<{ isConfirmed: boolean }>;
  /** Deletes every file and cached image. */
  clearAll(): Promise<void>;
}
