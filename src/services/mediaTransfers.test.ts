import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { createSignedInServices } from '@testing/signedInServices';
import { waitFor } from '@testing-library/react-native';

import { DownloadError } from '@/device/files';
import type { PickedFile } from '@/device/pickers';
import { HOUR_MS } from '@/utils/dates';

import { getErrorCode } from './apiErrors';
import { type Attachment, AttachmentList, createAttachment } from './AttachmentList';
import type { MediaFile } from './generated/types.gen';
import { downloadMedia, removeOfflineMedia } from './mediaFiles';
import { createNetworkError, createResponseError, createTimeoutError } from './requestErrors';
import { runWithStallTimeout, type TransferOptions } from './stallTimeout';
import { uploadFile } from './uploads';

const UPLOADED_FILE = { url: '/media/1' } as MediaFile;

function createPickedFile(name: string): PickedFile {
  return { path: name, name, mimeType: 'image/jpeg', sizeBytes: 1, width: 1, height: 1 };
}

async function createServices() {
  const { device, services } = await createSignedInServices();
  const downloadFile = jest
    .spyOn(device.files, 'downloadFile')
    .mockImplementation(({ path }) => device.files.writeText(path, 'content'));
  return { services, files: device.files, downloadFile };
}

afterEach(() => jest.useRealTimers());

describe('a transfer', () => {
  function startTransfer() {
    jest.useFakeTimers();
    let reportProgress = (_fraction: number) => {};
    const onFailure = jest.fn();
    runWithStallTimeout(({ signal, onProgress }) => {
      reportProgress = onProgress;
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    }, {}).catch((error) => onFailure(getErrorCode(error)));
    return { reportProgress, onFailure };
  }

  it('times out after 15 s without progress', async () => {
    const { onFailure } = startTransfer();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(onFailure).toHaveBeenCalledWith('timeout');
  });

  it('continues for as long as it makes progress', async () => {
    const { reportProgress, onFailure } = startTransfer();

    for (const fraction of [0.2, 0.4, 0.6]) {
      await jest.advanceTimersByTimeAsync(14_000);
      reportProgress(fraction);
    }

    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('an upload', () => {
  it('is repeated with a refreshed token', async () => {
    const { services, files } = await createServices();
    await files.writeText('a.jpg', 'content');
    mockEndpoint('post', '/media', ({ authorization }) =>
      authorization === 'Bearer access-2' ? UPLOADED_FILE : refuseWith(401, 'session_expired')(),
    );

    expect(await uploadFile(services, createPickedFile('a.jpg'))).toEqual(UPLOADED_FILE);
  });

  it('of a deleted copy is refused without a request', async () => {
    const { services } = await createServices();
    mockEndpoint('post', '/media', failWithNetworkError);

    const code = await uploadFile(services, createPickedFile('a.jpg')).catch(getErrorCode);

    expect(code).toBe('file_not_found');
  });
});

describe('a download', () => {
  it('is made once and reused', async () => {
    const { services, downloadFile } = await createServices();

    await downloadMedia(services, '/media/1', { isKeptOffline: true });

    expect(await downloadMedia(services, '/media/1')).toBe('offline/media-1');
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('is shared by concurrent callers', async () => {
    const { services, downloadFile } = await createServices();

    await Promise.all([downloadMedia(services, '/media/1'), downloadMedia(services, '/media/1')]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('can be removed', async () => {
    const { services, files } = await createServices();
    await downloadMedia(services, '/media/1', { isKeptOffline: true });

    await removeOfflineMedia(services, '/media/1');

    expect(await files.store.listPaths()).toEqual([]);
  });

  it('is repeated with a refreshed token', async () => {
    const { services, downloadFile } = await createServices();
    downloadFile.mockRejectedValueOnce(new DownloadError(401));

    await downloadMedia(services, '/media/1');

    expect(downloadFile.mock.calls.map(([{ headers }]) => headers.Authorization)).toEqual([
      'Bearer access-1',
      'Bearer access-2',
    ]);
  });

  it.each([
    [404, 'not_found'],
    [502, 'server_error'],
    [null, 'network'],
  ])('that ends with status %s fails as %s', async (status, expectedCode) => {
    const { services, downloadFile } = await createServices();
    downloadFile.mockRejectedValue(new DownloadError(status));

    expect(await downloadMedia(services, '/media/1').catch(getErrorCode)).toBe(expectedCode);
  });

  it.each(['https://other.test/media/1', '.other.test/media/1', '/media/../me'])(
    'never sends the token to %s',
    async (url) => {
      const { services, downloadFile } = await createServices();

      expect(await downloadMedia(services, url).catch(getErrorCode)).toBe('not_found');
      expect(downloadFile).not.toHaveBeenCalled();
    },
  );

  it('that finishes after sign-out leaves no file', async () => {
    const { services, files, downloadFile } = await createServices();
    downloadFile.mockImplementation(async ({ path }) => {
      await services.session.signOut();
      await files.writeText(path, 'payslip');
    });

    await expect(downloadMedia(services, '/media/1')).rejects.toThrow();

    expect(await files.store.listPaths()).toEqual([]);
  });
});

describe('an attachment list', () => {
  function createList(...initialItems: Attachment[]) {
    const upload = jest.fn(async (_file: PickedFile, _options: TransferOptions) => UPLOADED_FILE);
    const list = new AttachmentList({ initialItems, uploadFile: upload });
    const listUploadedNames = () => upload.mock.calls.map(([file]) => file.name);
    return { list, upload, listUploadedNames };
  }

  const createItem = (name: string) => createAttachment(createPickedFile(name));

  it('uploads each picked file once, and no file that the record has', async () => {
    const { list, listUploadedNames } = createList(
      createAttachment(UPLOADED_FILE),
      createItem('a'),
    );

    await Promise.all([list.uploadWaitingItems(), list.uploadWaitingItems()]);

    expect(listUploadedNames()).toEqual(['a']);
  });

  it('retries a network failure but not a refused file', async () => {
    const { list, upload, listUploadedNames } = createList(createItem('a'), createItem('b'));
    upload.mockRejectedValueOnce(createResponseError(400, { code: 'file_damaged', detail: '' }));
    upload.mockRejectedValueOnce(createNetworkError());
    await list.uploadWaitingItems();

    list.clearErrors();
    await list.uploadWaitingItems();

    expect(listUploadedNames()).toEqual(['a', 'b', 'b']);
    expect(list.getSnapshot().items.map((item) => item.errorCode)).toEqual(['file_damaged', null]);
  });

  it('fails the waiting files together with one that times out', async () => {
    const { list, upload } = createList(createItem('a'), createItem('b'), createItem('c'));
    upload.mockResolvedValueOnce(UPLOADED_FILE).mockRejectedValueOnce(createTimeoutError());

    await list.uploadWaitingItems();

    const errorCodes = list.getSnapshot().items.map((item) => item.errorCode);
    expect(errorCodes).toEqual([null, 'timeout', 'timeout']);
  });

  it('cancels the upload of a removed file', async () => {
    const { list, upload } = createList(createItem('a'));
    upload.mockReturnValue(new Promise(() => {}));
    void list.uploadWaitingItems();
    await waitFor(() => expect(upload).toHaveBeenCalled());

    list.removeItem('a');

    expect(upload.mock.lastCall?.[1].signal?.aborted).toBe(true);
  });

  it('uploads a stored file again when the server may have deleted it', async () => {
    const createUploadedItem = (name: string, ageDays: number) => ({
      ...createItem(name),
      upload: { file: UPLOADED_FILE, completedAtMs: Date.now() - ageDays * 24 * HOUR_MS },
    });
    const { list, listUploadedNames } = createList(
      createUploadedItem('recent', 5),
      createUploadedItem('expired', 7),
    );

    await list.uploadWaitingItems();

    expect(listUploadedNames()).toEqual(['expired']);
  });
});
