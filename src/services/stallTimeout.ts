import { REQUEST_TIMEOUT_MS } from './httpClient';
import { createTimeoutError } from './requestErrors';

export type TransferOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

/** A large file may take minutes, so `transfer` times out only when it stops making progress. */
export async function runWithStallTimeout<Result>(
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
  { onProgress, signal }: TransferOptions,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) abortTransfer();
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? createTimeoutError() : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
