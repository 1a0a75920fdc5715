import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { fromRoot, runExpo } from '../../tools/expo';

const APP = { project: 'dev/browser', sources: ['src', 'app', 'dev'] };

const EXPORTS = {
  // Left unminified, it is quicker to make and gives readable errors.
  app: { ...APP, folder: 'dev/browser/dist', options: ['--no-minify'] },
  minifiedApp: { ...APP, folder: 'bench/dist/app', options: [] },
  viewer: { project: 'viewer', sources: ['src', 'viewer'], folder: 'viewer/dist', options: [] },
};

/** Two exports run at once, and each further worker must warm Babel up again. */
const WORKERS = ['--max-workers', String(Math.ceil(availableParallelism() / 2))];

export type ExportName = keyof typeof EXPORTS;

export const exportFolder = (name: ExportName) => fromRoot(EXPORTS[name].folder);

function fingerprintOf(folders: string[]) {
  const hash = createHash('sha256').update(readFileSync(fromRoot('package-lock.json')));
  for (const folder of folders) {
    for (const file of readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })) {
      const isSource =
        /\.(tsx?|js|json|html)$/.test(file) && !/\.test\.|\b(dist|node_modules)\b|\.expo/.test(file);
      if (isSource) hash.update(file).update(readFileSync(fromRoot(folder, file)));
    }
  }
  return hash.digest('hex');
}

/** Does nothing if its sources are as they were. */
export async function refreshExport(name: ExportName) {
  const { project, sources, options } = EXPORTS[name];
  const stamp = path.join(exportFolder(name), `${fingerprintOf(sources)}.stamp`);
  if (existsSync(stamp)) return;
  const output = ['--platform', 'web', '--output-dir', exportFolder(name)];
  await runExpo(project, ['export', ...output, ...WORKERS, ...options]);
  writeFileSync(stamp, '');
}

/** What the browser tests run. ONLY_EXPORT can name just one. */
export default async function refreshExports() {
  const names = (['app', 'viewer'] as const).filter((name) => (process.env.ONLY_EXPORT ?? name) === name);
  await Promise.all(names.map(refreshExport));
}
