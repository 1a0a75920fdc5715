import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** The system's own Chromium, so that Playwright has no browser to download. */
export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  const found = process.env.CHROMIUM_PATH || [...onPath, ...MAC_APPS].find(existsSync);
  if (!found)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program file.');
  return found;
}
