import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Outcome } from './history';
import { counterOf, lineOf, type Tally } from './tally';

const USAGE = 'Usage: npm run faults -- [--seed 1] [--histories 1000] [--jobs 2]';
const PROGRESS_EVERY = 100;

function readOptions() {
  const option = (otherwise: string) => ({ type: 'string', default: otherwise }) as const;
  const { values } = parseArgs({
    options: { seed: option('1'), histories: option('1000'), jobs: option('2') },
  });
  const whole = (name: keyof typeof values, least: number) => {
    const number = Number(values[name]);
    if (Number.isSafeInteger(number) && number >= least) return number;
    throw new Error(`--${name} takes a whole number, ${least} or more.`);
  };
  return { seed: whole('seed', 0), histories: whole('histories', 1), jobs: whole('jobs', 1) };
}

async function main() {
  const { seed, histories, jobs } = readOptions();
  const total: Tally = {};
  const count = counterOf(total);

  function hear({ seed: own, tally, failure }: Outcome) {
    for (const [what, times] of Object.entries(tally)) count(what as keyof Tally, times);
    if (total.histories! % PROGRESS_EVERY === 0) console.log(`${total.histories} of ${histories}`);
    if (!failure) return;
    console.log(`${failure}\n  Repeat it with: npm run faults -- --seed ${own} --histories 1`);
    process.exitCode = 1;
  }

  // The workers hear it too, and drop their databases before they end.
  process.on('SIGINT', () => {});
  const seeds = Array.from({ length: histories }, (_, at) => seed + at);
  const workers = Array.from({ length: Math.min(jobs, histories) }, (_, job) => {
    const worker = fork(join(__dirname, 'worker.ts')).on('message', hear);
    worker.send(seeds.filter((_seed, at) => at % jobs === job));
    return once(worker, 'close');
  });
  await Promise.all(workers);
  if (total.histories !== histories) process.exitCode = 1;
  console.log(lineOf(total));
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
