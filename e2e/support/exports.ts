import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fromRoot, runExpo } from '../../tools/expo';

const EXPORTS = {
  app: { project: 'dev/browser', sources: ['src', 'app', 'dev'] },
  viewer: { project: 'viewer', sources: ['src', 'viewer'] },
};

export const exportFolder = (name: keyof typeof EXPORTS) => fromRoot(EXPORTS[name].project, 'dist');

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

/** Exports the app and the viewer, unless their sources are as they were. ONLY_EXPORT can name just one. */
export default async function refreshExports() {
  for (const name of ['app', 'viewer'] as const) {
    const { project, sources } = EXPORTS[name];
    if ((process.env.ONLY_EXPORT ?? name) !== name) continue;
    const stamp = path.join(exportFolder(name), `${fingerprintOf(sources)}.stamp`);
    if (existsSync(stamp)) continue;
    // The app's export never ships, and is quicker and gives readable errors when left unminified.
    await runExpo(project, ['export', '--platform', 'web', ...(name === 'app' ? ['--no-minify'] : [])]);
    writeFileSync(stamp, '');
  }
}
