import { createHash } from 'node:crypto';
import { fstatSync, openSync, readSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { fromUtf8 } from '../src/core/bytes';
import { ExplainedError } from '../src/core/errors';
import { openArchive } from '../src/core/output/archive/open-archive';
import { verdictOn } from '../src/core/output/archive/verdict';
import { verifyArchive } from '../src/core/output/archive/verify-archive';
import {
  parseReceiptCode,
  parseServerKeys,
  SERVER_KEY_FILE_BYTES,
} from '../src/core/output/verify/trusted-input';
import { Fault } from '../src/core/output/verify/verify-ledger';
import * as wording from '../src/core/output/verify/wording';
import { webCryptography } from '../src/platform/browser/cryptography';
import { systemClock } from '../src/platform/clock';

const USAGE = `Usage: npm run verify -- ARCHIVE.zip --key server-key.json [--receipt CODE]

  --key      The server's published keys: saved from the app, or from GET /keys.
  --receipt  A receipt code from a printout, which the archive must reach.

Exit status: 0 verified, 1 a fault in the archive, 2 the check could not run.`;

/** Names come from the archive, and must not drive the terminal or start a line of their own. */
const plain = (line: string) => line.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, '\uFFFD');
const say = (lines: string[]) => console.log(lines.map(plain).join('\n'));

function readOptions() {
  try {
    const options = { key: { type: 'string' }, receipt: { type: 'string' } } as const;
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    const [archive, ...others] = positionals;
    return archive && values.key && others.length === 0 ? { ...values, key: values.key, archive } : undefined;
  } catch {
    return undefined;
  }
}

function openFile(path: string) {
  try {
    // npm runs a script in the project's root, and leaves the caller's folder in INIT_CWD.
    const file = openSync(resolve(process.env.INIT_CWD ?? '', path), 'r');
    const { size } = fstatSync(file);
    const read = (offset: number, length: number) => {
      const bytes = new Uint8Array(Math.min(length, size - offset));
      return bytes.subarray(0, readSync(file, bytes, { position: offset }));
    };
    // A folder opens, and fails only when read.
    read(0, 1);
    return {
      size,
      read: async (offset: number, length: number) => read(offset, length),
    };
  } catch {
    throw new ExplainedError(`${path} is not a file that can be read.`);
  }
}

async function verify(options: { archive: string; key: string; receipt?: string }) {
  const keys = parseServerKeys(fromUtf8(await openFile(options.key).read(0, SERVER_KEY_FILE_BYTES)));
  const { value: receiptCode, error } = parseReceiptCode(options.receipt);
  if (error) throw new ExplainedError(error);
  const archive = await openArchive(openFile(options.archive));
  const cryptography = {
    ...webCryptography,
    sha256: async (data: Uint8Array) => createHash('sha256').update(data).digest(),
  };
  const check = await verifyArchive(archive, { keys, receiptCode }, { cryptography, report() {} });
  const { findings } = check;
  const { title, message, notes } = verdictOn(check);

  const facts = [...wording.factsOf(findings), ...wording.receiptFacts(findings, systemClock)];
  const gaps = findings.clockGaps.map((gap) => `  ${wording.describeGap(gap)}`);
  say([
    `${title.toUpperCase()}. ${message}`,
    '',
    ...facts.map(({ label, value }) => `  ${`${label}:`.padEnd(16)}${value}`),
    '',
    ...(gaps.length > 0 ? [`Large gaps in time. ${wording.WHY_CLOCKS_DIFFER}`, ...gaps, ''] : []),
    ...notes.flatMap((note) => [note.title, `  ${note.message}`, '']),
    wording.WHAT_IT_CANNOT_PROVE,
  ]);
}

// A reader that wants only the verdict's line closes the pipe, which must not change the exit status.
process.stdout.on('error', () => {});

const options = readOptions();
if (options) {
  verify(options).catch((error: unknown) => {
    if (error instanceof Fault) say([`NOT VERIFIED. ${error.message}`]);
    else console.error(error instanceof ExplainedError ? error.message : error);
    process.exitCode = error instanceof Fault ? 1 : 2;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
