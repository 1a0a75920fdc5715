import { execFile } from 'node:child_process';

type ClientProgram = 'pg_dump' | 'pg_restore' | 'pgbench';

/** Resolves to what it printed. A failure does not quote the command line, which may hold a password. */
export const runClientProgram = (program: ClientProgram, operands: string[], input = '') =>
  new Promise<string>((resolve, reject) => {
    const { stdin } = execFile(program, operands, (error, stdout, stderr) => {
      if (!error) return resolve(stdout);
      const lacking = `${program} was not found. It comes with PostgreSQL: add its bin folder to PATH.`;
      reject(
        new Error(
          error.code === 'ENOENT' ? lacking : `${program} failed: ${stderr.split('\n', 2).join(' ')}`,
        ),
      );
    });
    stdin?.on('error', () => {}).end(input);
  });
