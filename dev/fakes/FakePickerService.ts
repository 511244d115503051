import type {
  PickedFile,
  PickerService,
  PickRefusal,
  PickRequest,
  PickResult,
} from '@/device/pickers';
import type { FakeFileService } from './FakeFileService';

export type ChosenFile = { name: string; blob: Blob; width?: number; height?: number };

export type FileChooser = (request: PickRequest) => Promise<ChosenFile[]>;

/** Answers with the next queued choice, otherwise through `chooseFiles`. It resizes nothing. */
export class FakePickerService implements PickerService {
  readonly requests: PickRequest[] = [];
  private readonly queuedChoices: (ChosenFile[] | PickRefusal)[] = [];

  constructor(
    private readonly files: FakeFileService,
    private readonly chooseFiles: FileChooser,
  ) {}

  queueFiles(...files: { name: string; mimeType: string; sizeBytes?: number }[]) {
    this.queuedChoices.push(
      files.map(({ name, mimeType, sizeBytes = 100 }) => ({
        name,
        blob: new Blob([new Uint8Array(sizeBytes)], { type: mimeType }),
      })),
    );
  }

  queueRefusal(refusal: PickRefusal) {
    this.queuedChoices.push(refusal);
  }

  async pickFiles(request: PickRequest): Promise<PickResult> {
    this.requests.push(request);
    const choice = this.queuedChoices.shift() ?? (await this.chooseFiles(request));
    if (typeof choice === 'string') return { files: [], refusals: [choice] };
    return { files: await Promise.all(choice.map(this.storeFile)), refusals: [] };
  }

  private readonly storeFile = async (file: ChosenFile): Promise<PickedFile> => {
    const path = `picked/${crypto.randomUUID()}`;
    await this.files.store.setBlob(path, file.blob);
    return {
      path,
      name: file.name,
      mimeType: file.blob.type || 'application/octet-stream',
      sizeBytes: file.blob.size,
      width: file.width ?? null,
      height: file.height ?? null,
    };
  };
}
