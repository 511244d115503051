import {
  DownloadError,
  type DownloadRequest,
  type FileService,
  type LocalFile,
} from '@/device/files';

/** Where the stand-in keeps files: memory in Jest, the Cache API in Chromium. */
export interface BlobStore {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  createUri(path: string, blob: Blob): string;
  /** Hands a shared or saved file to the user. */
  exportBlob(name: string, blob: Blob): void;
}

class MemoryBlobStore implements BlobStore {
  readonly blobs = new Map<string, Blob>();

  async getBlob(path: string) {
    return this.blobs.get(path);
  }

  async setBlob(path: string, blob: Blob) {
    this.blobs.set(path, blob);
  }

  async deleteBlob(path: string) {
    this.blobs.delete(path);
  }

  async listPaths() {
    return [...this.blobs.keys()];
  }

  createUri(path: string) {
    return `file:///${path}`;
  }

  exportBlob() {}
}

/** Shared by the launches of one Jest test, as a phone's storage is. */
export const memoryBlobStore = new MemoryBlobStore();

export class FakeFileService implements FileService {
  readonly sharedFiles: LocalFile[] = [];
  readonly savedFiles: LocalFile[] = [];

  constructor(readonly store: BlobStore) {}

  async findUri(path: string) {
    const blob = await this.store.getBlob(path);
    return blob ? this.store.createUri(path, blob) : null;
  }

  async downloadFile({ url, headers, path, signal, onProgress }: DownloadRequest) {
    const response = await fetch(url, { headers, signal }).catch(() => null);
    if (!response?.ok) throw new DownloadError(response?.status ?? null);
    await this.store.setBlob(path, await response.blob());
    onProgress(1);
  }

  async readText(path: string) {
    return (await this.store.getBlob(path))?.text() ?? null;
  }

  writeText(path: string, text: string) {
    return this.store.setBlob(path, new Blob([text]));
  }

  deleteFile(path: string) {
    return this.store.deleteBlob(path);
  }

  async appendToForm(form: FormData, fieldName: string, file: LocalFile) {
    form.append(fieldName, await this.readBlob(file), file.name);
  }

  async shareFile(file: LocalFile) {
    this.store.exportBlob(file.name, await this.readBlob(file));
    this.sharedFiles.push(file);
  }

  async saveFile(file: LocalFile) {
    this.store.exportBlob(file.name, await this.readBlob(file));
    this.savedFiles.push(file);
    return { isConfirmed: true };
  }

  async clearAll() {
    const paths = await this.store.listPaths();
    await Promise.all(paths.map((path) => this.store.deleteBlob(path)));
  }

  private async readBlob({ path }: LocalFile) {
    const blob = await this.store.getBlob(path);
    if (!blob) throw new Error(`No file at path ${path}`);
    return blob;
  }
}
