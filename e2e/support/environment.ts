import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = process.env.E2E_PORT ?? '8010';
export const WEB_PORT = String(Number(API_PORT) + 1);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

/** A database beside the development one, recreated on each run. */
export const DATABASE_URL = (process.env.DATABASE_URL ?? 'postgresql:///gradlane').replace(
  /(\?|$)/,
  '_e2e$1',
);

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a browser on PATH. With neither, Playwright uses its own download. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
