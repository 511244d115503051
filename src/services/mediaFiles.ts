/** Files on the server, and their copies on the phone. */
import { HttpStatusCode } from 'axios';

import {
  DownloadError,
  type DownloadRequest,
  type LocalFile,
  TEMPORARY_DIRECTORY,
} from '@/device/files';

import type { AppServices } from './appServices';
import type { Credentials } from './Credentials';
import type { MediaFile } from './generated/types.gen';
import { createNetworkError, createResponseError } from './requestErrors';
import { runWithStallTimeout } from './stallTimeout';

const OFFLINE_DIRECTORY = 'offline';
const MEDIA_URL_PATTERN = /^\/media\/[\w-]+(\/thumbnail)?$/;

/** A MediaFile or any `{ url }`, or a file on the phone such as a PickedFile. */
export type MediaLocation = { url: string } | { path: string };

export type NamedFile = Pick<MediaFile, 'url' | 'name' | 'contentType'> | LocalFile;

type MediaServices = Pick<AppServices, 'apiUrl' | 'device' | 'session'>;

type DownloadOptions = {
  /** Keeps the copy until it is removed. Otherwise the system may delete it to free space. */
  isKeptOffline?: boolean;
  onProgress?: (fraction: number) => void;
};

type ActiveDownload = {
  completion: Promise<void>;
  progressListeners: DownloadOptions['onProgress'][];
};

const activeDownloads = new Map<string, ActiveDownload>();

/** Only these URLs are requested with the bearer token. */
export function isApiMediaUrl(url: string): boolean {
  return MEDIA_URL_PATTERN.test(url);
}

export function getMimeType(file: NamedFile): string {
  return 'contentType' in file ? file.contentType : file.mimeType;
}

function getCopyPath(url: string, isKeptOffline: boolean): string {
  const directory = isKeptOffline ? OFFLINE_DIRECTORY : `${TEMPORARY_DIRECTORY}/downloads`;
  return `${directory}/${url.slice(1).replaceAll('/', '-')}`;
}

function createNotFoundError(): Error {
  return createResponseError(HttpStatusCode.NotFound, { code: 'not_found', detail: 'Not found' });
}

function isTokenRefusal(error: unknown): boolean {
  return error instanceof DownloadError && error.status === HttpStatusCode.Unauthorized;
}

function convertDownloadError(error: unknown): unknown {
  if (!(error instanceof DownloadError)) return error;
  if (error.status === HttpStatusCode.NotFound) return createNotFoundError();
  return error.status === null ? createNetworkError() : createResponseError(error.status);
}

async function requestFile(
  { apiUrl, device, session }: MediaServices,
  credentials: Credentials,
  { url, path, onProgress }: Pick<DownloadRequest, 'url' | 'path' | 'onProgress'>,
): Promise<void> {
  const sendRequest = async () => {
    const headers = { Authorization: `Bearer ${await credentials.getAccessToken()}` };
    await runWithStallTimeout(
      (transfer) => device.files.downloadFile({ url: apiUrl + url, headers, path, ...transfer }),
      { onProgress },
    );
  };
  try {
    await sendRequest().catch((error: unknown) =>
      isTokenRefusal(error) ? credentials.refresh().then(sendRequest) : Promise.reject(error),
    );
  } catch (error) {
    throw convertDownloadError(error);
  }
  if (session.credentials !== credentials) {
    // The download finished after sign-out had cleared the phone.
    await device.files.deleteFile(path);
    throw createNotFoundError();
  }
}

/** Returns the path of a complete copy. It reuses an earlier copy or a download in progress. */
export async function downloadMedia(
  services: MediaServices,
  url: string,
  { isKeptOffline = false, onProgress }: DownloadOptions = {},
): Promise<string> {
  const { credentials } = services.session;
  if (!credentials || !isApiMediaUrl(url)) throw createNotFoundError();
  const path = getCopyPath(url, isKeptOffline);
  for (const existingPath of new Set([getCopyPath(url, true), path])) {
    if (await services.device.files.findUri(existingPath)) return existingPath;
  }

  const key = `${credentials.employeeId}:${path}`;
  const download = activeDownloads.get(key) ?? {
    progressListeners: [],
    completion: requestFile(services, credentials, {
      url,
      path,
      onProgress: (fraction) =>
        activeDownloads.get(key)?.progressListeners.forEach((listener) => listener?.(fraction)),
    }).finally(() => activeDownloads.delete(key)),
  };
  activeDownloads.set(key, download);
  download.progressListeners.push(onProgress);
  await download.completion;
  return path;
}

export function removeOfflineMedia({ device }: MediaServices, url: string): Promise<void> {
  return device.files.deleteFile(getCopyPath(url, true));
}

/** Downloads `file` unless it is on the phone. */
export async function getLocalFile(services: MediaServices, file: NamedFile): Promise<LocalFile> {
  if ('path' in file) return file;
  const path = await downloadMedia(services, file.url);
  return { path, name: file.name, mimeType: file.contentType };
}

/** Returns a URI that an image or PDF view can read without a token. */
export async function getLocalUri(
  services: MediaServices,
  file: MediaLocation,
  options?: DownloadOptions,
): Promise<string> {
  const path = 'path' in file ? file.path : await downloadMedia(services, file.url, options);
  const uri = await services.device.files.findUri(path);
  if (!uri) throw createNotFoundError();
  return uri;
}
