import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const fromRoot = (...parts: string[]) => path.resolve(__dirname, '..', ...parts);

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Babel makes so much garbage that Node's default spends a fifth of its time collecting it. */
const ROOMY_HEAP = '--max-semi-space-size=64';

type Variables = Record<string, string>;

/** Starts the Expo CLI in a project's folder, with no need for the internet. */
export function spawnExpo(
  project: string,
  args: string[],
  variables: Variables,
  stdio: SpawnOptions['stdio'],
) {
  return spawn(process.execPath, [ROOMY_HEAP, require.resolve('expo/bin/cli'), ...args], {
    cwd: fromRoot(project),
    env: { ...process.env, ...OFFLINE, ...variables },
    stdio,
  });
}

/** Runs an Expo command to its end. What it printed shows only if it fails. */
export async function runExpo(project: string, args: string[], variables: Variables = {}): Promise<void> {
  const command = spawnExpo(project, args, variables, 'pipe');
  let printed = '';
  for (const stream of [command.stdout, command.stderr]) stream?.on('data', (text) => (printed += text));
  const [status] = await once(command, 'close');
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed in ${project}:\n${printed}`);
}
