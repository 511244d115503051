const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number, formatNumber: (value: number) => string): string {
  if (byteCount < MEGABYTE) return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
  return `${formatNumber(Math.round((10 * byteCount) / MEGABYTE) / 10)} MB`;
}
