import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXAMPLE_BUILD_SETTINGS } from './example-build-settings';
import { fromRoot, runExpo } from './expo';
import { runCommand } from '../backend/run-command';

// Exports what ships, and reads its source maps to see that nothing of dev/ went in.

const BUNDLES = [
  { name: 'iOS', project: '.', platform: 'ios' },
  { name: 'Android', project: '.', platform: 'android' },
  { name: 'Viewer', project: 'viewer', platform: 'web' },
];

/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Each path starts at the project's root, with a slash. */
function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources)
    .map((source) => source.replace(fromRoot(), ''));
}

async function check({ name, project, platform }: (typeof BUNDLES)[number]) {
  const folder = mkdtempSync(path.join(tmpdir(), 'sealbook-bundle-'));
  try {
    const args = ['export', '--platform', platform, '--source-maps', '--output-dir', folder, ...BYTECODE];
    await runExpo(project, args, EXAMPLE_BUILD_SETTINGS);
    const sources = sourcesIn(folder);
    const entry = path.posix.join('/', project, 'index.tsx');
    if (!sources.includes(entry)) throw new Error(`${name}: the source maps do not list ${entry}.`);
    const strays = sources.filter((source) => source.startsWith('/dev/'));
    if (strays.length > 0) throw new Error(`${name}: the bundle holds ${strays.join(', ')}.`);
    console.log(`${name}: ${sources.length} modules, none from dev/`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

runCommand(async () => {
  for (const bundle of BUNDLES) await check(bundle);
});
