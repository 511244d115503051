import { execSync } from 'node:child_process';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8800);
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${API_PORT + 1}`;

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}
