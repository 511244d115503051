/** Files on the server, and their copies on the phone. */
import { HttpStatusCode } from 'axios';

import { DownloadError, type LocalFile, TEMPORARY_DIRECTORY } from '@/device/files';

import type { AppServices } from './appServices';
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

/** Returns the path of a complete copy. An earlier copy is reused, also offline. */
export async function downloadMedia(
  { apiUrl, device, session }: MediaServices,
  url: string,
  { isKeptOffline = false, onProgress }: DownloadOptions = {},
): Promise<string> {
  const { credentials } = session;
  if (!credentials || !isApiMediaUrl(url)) throw createNotFoundError();
  const path = getCopyPath(url, isKeptOffline);
  for (const existingPath of new Set([getCopyPath(url, true), path])) {
    if (await device.files.findUri(existingPath)) return existingPath;
  }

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
