import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickRequest } from '../pickers';
import { expoPickers } from './pickers';
import { contents, resetFileSystem } from '@testing/mockFileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@testing/mockFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const DAY_MS = 24 * 60 * 60 * 1000;
const resize = jest.fn();

function mockDecodedSize(width: number, height: number) {
  async function saveAsync({ format, compress }: { format: string; compress: number }) {
    const uri = 'file:///cache/ImageManipulator/output';
    contents.set(uri, `${format} at ${compress}`);
    return { uri, width, height };
  }
  (ImageManipulator.manipulate as jest.Mock).mockImplementation((uri: string) => ({
    resize,
    release: jest.fn(),
    renderAsync: async () => {
      if (uri.includes('damaged')) throw new Error('Could not load the image');
      return { width, height, saveAsync, release: jest.fn() };
    },
  }));
}

function createAsset(fileName: string, overrides?: Partial<ImagePickerAsset>): ImagePickerAsset {
  const uri = overrides?.uri ?? `file:///cache/ImagePicker/${fileName}`;
  contents.set(uri, 'original');
  return { uri, fileName, mimeType: 'image/jpeg', width: 800, height: 600, ...overrides };
}

async function pickFiles(request: PickRequest) {
  const [result] = await Promise.all([expoPickers.pickFiles(request), jest.runAllTimersAsync()]);
  return result;
}

function pickFromGallery(...assets: ImagePickerAsset[]) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return pickFiles({ source: 'gallery', limit: 5 });
}

function pickDocument(name: string, mimeType: string) {
  const asset = { uri: createAsset(name).uri, name, mimeType, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return pickFiles({ source: 'file', limit: 1 });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  mockDecodedSize(800, 600);
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a HEIC photo is kept as a JPEG at 80 %, and its original is deleted', async () => {
  const { files } = await pickFromGallery(createAsset('IMG_1.HEIC', { mimeType: 'image/heic' }));

  expect(files).toMatchObject([{ name: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 11 }]);
  expect([...contents]).toEqual([[`file:///document/account/${files[0]?.path}`, 'jpeg at 0.8']]);
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 1200, []],
])('%i × %i px is resized by its longer edge only above 1,600', async (width, height, expected) => {
  mockDecodedSize(width, height);

  await pickFromGallery(createAsset('photo.jpg'));

  expect(resize.mock.calls).toEqual(expected);
});

test.each([
  ['image/gif', 'original'],
  ['image/png', 'png at 0.8'],
])('%s keeps its format', async (mimeType, expectedContent) => {
  await pickFromGallery(createAsset('image', { mimeType }));

  expect([...contents.values()]).toEqual([expectedContent]);
});

test('a cropped GIF becomes a JPEG', async () => {
  const assets = [createAsset('wave.gif', { mimeType: 'image/gif' })];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  const { files } = await pickFiles({ source: 'gallery', limit: 1, isSquareCrop: true });

  expect(files).toMatchObject([{ name: 'wave.jpg', mimeType: 'image/jpeg' }]);
});

test('the gallery opens with the limit and without re-encoding', async () => {
  await pickFromGallery();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 5, quality: 1, allowsEditing: false }),
  );
});

test('a 200-megapixel photo is refused without being decoded', async () => {
  const result = await pickFromGallery(createAsset('a.jpg', { width: 16320, height: 12240 }));

  expect(result).toEqual({ files: [], refusals: ['image_too_large'] });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('a damaged photo does not drop the others', async () => {
  const result = await pickFromGallery(createAsset('damaged.jpg'), createAsset('intact.jpg'));

  expect(result).toMatchObject({ files: [{ name: 'intact.jpg' }], refusals: ['file_damaged'] });
});

test("the user's own file is never deleted", async () => {
  await pickFromGallery(createAsset('photo.jpg', { uri: 'content://media/1' }));

  expect(contents.get('content://media/1')).toBe('original');
});

test.each([
  ['invoice.pdf', 'application/pdf', 'invoice.pdf'],
  ['scan.heic', 'image/heic', 'scan.jpg'],
])('the document %s (%s) is stored as %s', async (name, mimeType, expectedName) => {
  expect((await pickDocument(name, mimeType)).files).toMatchObject([{ name: expectedName }]);
});

test('a denied camera permission opens no camera', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  const result = await pickFiles({ source: 'camera', limit: 1 });

  expect(result.refusals).toEqual(['camera_denied']);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("Android 9's denied storage permission counts as a denied camera", async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  jest
    .mocked(launchCameraAsync)
    .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

  expect((await pickFiles({ source: 'camera', limit: 1 })).refusals).toEqual(['camera_denied']);
});

test.each([
  ['cancellation', () => Promise.resolve({ canceled: true as const, assets: null })],
  ['failure', () => Promise.reject(new Error('Could not read the image'))],
])("on iOS a %s is reported only after the picker's dismissal", async (_name, launchPicker) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(launchImageLibraryAsync).mockImplementation(launchPicker);
  const onSettled = jest.fn();
  expoPickers.pickFiles({ source: 'gallery', limit: 1 }).then(onSettled, onSettled);

  await jest.advanceTimersByTimeAsync(0);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onSettled).toHaveBeenCalled();
});

test('cancelling a square crop gives no file and no refusal', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  const result = await pickFiles({ source: 'camera', limit: 1, isSquareCrop: true });

  expect(result).toEqual({ files: [], refusals: [] });
  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

test('picking deletes the copies that are over 30 days old', async () => {
  contents.set(`file:///document/account/picked/${Date.now() - 31 * DAY_MS}-a`, 'expired');
  contents.set(`file:///document/account/picked/${Date.now() - 29 * DAY_MS}-b`, 'recent');

  await pickDocument('invoice.pdf', 'application/pdf');

  expect([...contents.values()]).toEqual(['recent', 'original']);
});
