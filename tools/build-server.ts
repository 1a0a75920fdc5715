import { cp } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { fromRoot } from './expo';

/** Writes the server and the operator's commands with their libraries inside, so that they need only Node. */
export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: { main: fromRoot('backend/main.ts'), operator: fromRoot('backend/operator/main.ts') },
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'error',
  });
  await cp(fromRoot('backend/postgres/migrations'), path.join(folder, 'migrations'), { recursive: true });
}
