import { Image } from 'expo-image';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { expoClipboard } from './clipboard';
import { expoFiles as files } from './files';
import { expoPrinter } from './printer';
import { contents, Directory, File, Paths, resetFileSystem } from '@testing/mockFileSystem';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => jest.requireActual('@testing/mockFileSystem'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const payslip = { path: 'payslip', name: 'Payslip 03/2027.pdf', mimeType: 'application/pdf' };
const download = {
  url: 'https://rakan.test/media/1',
  headers: { Authorization: 'Bearer token' },
  path: 'offline/1',
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

function failDownload(message: string) {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write('half');
    throw new Error(message);
  });
}

const getSharedUri = () => jest.mocked(shareAsync).mock.lastCall?.[0] ?? '';

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('text is read back from the document directory', async () => {
  await files.writeText('handbook/1.json', '{}');

  expect(await files.readText('handbook/1.json')).toBe('{}');
  expect(await files.findUri('handbook/1.json')).toBe('file:///document/account/handbook/1.json');
});

test('a temporary file is in the cache directory', async () => {
  await files.writeText('temporary/note', '');

  expect(await files.findUri('temporary/note')).toBe(`${Paths.cache.uri}/account/temporary/note`);
});

test('a missing file reads as null and can be deleted', async () => {
  await files.deleteFile('missing');

  expect([await files.readText('missing'), await files.findUri('missing')]).toEqual([null, null]);
});

test('a complete download is moved to its path', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write('content');
    return destination;
  });

  await files.downloadFile(download);

  expect([...contents]).toEqual([['file:///document/account/offline/1', 'content']]);
  expect(File.downloadFileAsync.mock.lastCall?.[2]).toMatchObject({ headers: download.headers });
});

test('an interrupted download leaves no file', async () => {
  failDownload('unexpected end of stream');

  await expect(files.downloadFile(download)).rejects.toMatchObject({ status: null });
  expect(contents.size).toBe(0);
});

test.each(['response has status 401', 'response has status: 401'])(
  'the status is read from "%s"',
  async (message) => {
    failDownload(`Unable to download a file: ${message}`);

    await expect(files.downloadFile(download)).rejects.toMatchObject({ status: 401 });
  },
);

test('a form part names the file by URI', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  await files.appendToForm(form, 'file', payslip);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///document/account/payslip',
    name: 'Payslip 03/2027.pdf',
    type: 'application/pdf',
  });
});

test('a file can be shared repeatedly under a name without path separators', async () => {
  await files.writeText('payslip', 'pdf');

  await files.shareFile(payslip);
  await files.shareFile(payslip);

  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/account/temporary/shared/payslip/Payslip 03_2027.pdf',
    { mimeType: 'application/pdf', dialogTitle: 'Payslip 03/2027.pdf' },
  );
});

test('sharing a file does not replace a shared file of the same name', async () => {
  await files.writeText('first', 'first photo');
  await files.writeText('second', 'second photo');

  await files.shareFile({ path: 'first', name: 'photo.jpg', mimeType: 'image/jpeg' });
  const firstUri = getSharedUri();
  await files.shareFile({ path: 'second', name: 'photo.jpg', mimeType: 'image/jpeg' });

  expect(contents.get(firstUri)).toBe('first photo');
});

test('the name ".." is not used as a path segment', async () => {
  await files.writeText('payslip', 'pdf');

  await files.shareFile({ ...payslip, name: '..' });

  expect(new File(getSharedUri()).name).toBe('_');
});

test('a shared name fits in 255 bytes and keeps its extension', async () => {
  await files.writeText('payslip', 'pdf');

  await files.shareFile({ ...payslip, name: `${'🎉'.repeat(100)}.pdf` });

  const { name } = new File(getSharedUri());
  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
  expect(name).toMatch(/🎉\.pdf$/);
});

test('Android saves into the directory that the user chooses', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://downloads'));
  await files.writeText('payslip', 'pdf');

  expect(await files.saveFile(payslip)).toEqual({ isConfirmed: true });
  expect(contents.get('content://downloads/Payslip 03_2027.pdf')).toBe('pdf');
});

test("cancelling Android's directory picker is not an error", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Directory.pickDirectoryAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }),
  );

  expect(await files.saveFile(payslip)).toEqual({ isConfirmed: false });
});

test("clearing deletes the account's files, module output and cached images only", async () => {
  await files.writeText('offline/1', '');
  await files.writeText('temporary/shared/a.pdf', '');
  contents.set('file:///cache/ImagePicker/original.jpg', '');
  contents.set('file:///cache/fonts/Inter.ttf', '');

  await files.clearAll();

  expect([...contents.keys()]).toEqual(['file:///cache/fonts/Inter.ttf']);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test("a printed A4 page is moved into the account's storage", async () => {
  contents.set('file:///cache/Print/out.pdf', 'pdf');
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///cache/Print/out.pdf', numberOfPages: 1 });

  const file = await expoPrinter.printToPdf({ html: '<p>Pay</p>', name: 'Payslip.pdf' });

  expect(await files.readText(file.path)).toBe('pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Pay</p>', width: 595, height: 842 }),
  );
});

test('text is copied to the clipboard', async () => {
  await expoClipboard.copyText('Selamat pagi');

  expect(setStringAsync).toHaveBeenCalledWith('Selamat pagi');
});
