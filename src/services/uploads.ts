import { HttpStatusCode } from 'axios';

import type { LocalFile } from '@/device/files';

import { CONNECTION_ERROR_CODES } from './apiErrors';
import type { AppServices } from './appServices';
import type { MediaFile } from './generated/types.gen';
import { createResponseError } from './requestErrors';
import { runWithStallTimeout, type TransferOptions } from './stallTimeout';

const RETRYABLE_CODES = [...CONNECTION_ERROR_CODES, 'unknown'];

type UploadServices = Pick<AppServices, 'apiUrl' | 'device' | 'http'>;

/** False for a refusal of the file itself, which the same upload would meet again. */
export function isRetryableUploadError(code: string): boolean {
  return RETRYABLE_CODES.includes(code);
}

/** Written by hand because the generated client turns React Native's file part into a string. */
export async function uploadFile(
  { apiUrl, device, http }: UploadServices,
  file: LocalFile,
  options: TransferOptions = {},
): Promise<MediaFile> {
  if (!(await device.files.findUri(file.path))) {
    const detail = `No file at path ${file.path}`;
    throw createResponseError(HttpStatusCode.BadRequest, { code: 'file_not_found', detail });
  }
  const form = new FormData();
  form.append('name', file.name);
  await device.files.appendToForm(form, 'file', file);
  const response = await runWithStallTimeout(
    ({ signal, onProgress }) =>
      http.post<MediaFile>(`${apiUrl}/media`, form, {
        // Without this, axios labels the form as URL-encoded, which Android refuses to send.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    options,
  );
  return response.data;
}
