import { execFile, spawnSync } from 'node:child_process';

type ClientProgram = 'pg_dump' | 'pg_restore' | 'pgbench';

const notFound = (program: ClientProgram) =>
  `${program} was not found. It comes with PostgreSQL: add its bin folder to PATH.`;

/** Why the server cannot be dumped from here, as when it runs in a container. */
export function dumpObstacle(serverUrl: string): string | undefined {
  const url = Object.assign(new URL(serverUrl), { pathname: '/postgres' }).href;
  const inEnglish = { env: { ...process.env, LC_ALL: 'C' } };
  const { error, stderr } = spawnSync('pg_dump', ['--no-password', '--exclude-schema=*', url], inEnglish);
  if (error) return notFound('pg_dump');
  return stderr.includes('version mismatch') ? 'pg_dump is older than the PostgreSQL server.' : undefined;
}

/** Resolves to what it printed. A failure does not quote the command line, which may hold a password. */
export const runClientProgram = (program: ClientProgram, operands: string[], input = '') =>
  new Promise<string>((resolve, reject) => {
    const { stdin } = execFile(program, operands, (error, stdout, stderr) => {
      if (!error) return resolve(stdout);
      reject(
        new Error(
          error.code === 'ENOENT'
            ? notFound(program)
            : `${program} failed: ${stderr.split('\n', 2).join(' ')}`,
        ),
      );
    });
    stdin?.on('error', () => {}).end(input);
  });
