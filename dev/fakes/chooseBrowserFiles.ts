import type { PickRequest, PickSource } from '@/device/pickers';
import type { ChosenFile } from './FakePickerService';

const ACCEPTED_TYPES: Record<PickSource, string> = {
  camera: 'image/*',
  gallery: 'image/*',
  gif: 'image/gif',
  pdf: 'application/pdf',
  file: '',
};

async function describeFile(file: File): Promise<ChosenFile> {
  const bitmap = await createImageBitmap(file).catch(() => undefined);
  return { name: file.name, blob: file, width: bitmap?.width, height: bitmap?.height };
}

/** Opens the browser's file chooser, which Playwright answers through its `filechooser` event. */
export async function chooseBrowserFiles({ source, limit }: PickRequest): Promise<ChosenFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: ACCEPTED_TYPES[source],
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], describeFile));
}
