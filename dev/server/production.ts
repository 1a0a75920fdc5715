import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { serverVariables } from '../../backend/environment';
import { buildServer } from '../../tools/build-server';

type Variables = Record<string, string | undefined>;

const UNSET = Object.fromEntries(Object.keys(serverVariables.shape).map((name) => [name, undefined]));
const withVariables = (variables: Variables) => ({
  env: { ...process.env, ...UNSET, HOST: '127.0.0.1', PORT: '0', ...variables },
});

async function startInstance(main: string, variables: Variables) {
  const instance = spawn(process.execPath, [main], withVariables(variables));
  const complaint = text(instance.stderr);
  const ended = once(instance, 'close');
  const lines = createInterface(instance.stdout);
  const log: { msg?: string; port?: number }[] = [];
  lines.on('line', (line) => log.push(JSON.parse(line)));

  await Promise.race([once(lines, 'line'), ended]);
  if (!log[0]) throw new Error(await complaint);
  return {
    url: `http://127.0.0.1:${log[0].port}`,
    pid: instance.pid!,
    log,
    /** Resolves to the exit status. */
    async stop(): Promise<number> {
      instance.kill();
      return (await ended)[0];
    },
  };
}

/** The production server, built far from any node_modules. The caller fills `viewerDirectory`. */
export async function productionBuild() {
  const folder = await mkdtemp(path.join(tmpdir(), 'sealbook-build-'));
  const built = (name = '') => path.join(folder, 'server', name);
  await buildServer(built());
  const instances: Awaited<ReturnType<typeof startInstance>>[] = [];

  return {
    viewerDirectory: path.join(folder, 'viewer'),
    async start(variables: Variables) {
      const instance = await startInstance(built('main.js'), variables);
      instances.push(instance);
      return instance;
    },
    /** Runs `main.js` or `operator.js` to its end. */
    run: (program: string, operands: string[], variables: Variables) =>
      new Promise((resolve) =>
        execFile(
          process.execPath,
          [built(program), ...operands],
          withVariables(variables),
          (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
        ),
      ),
    async discard() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await rm(folder, { recursive: true });
    },
  };
}
