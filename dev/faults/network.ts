import { setImmediate as turn } from 'node:timers/promises';

import type { Count } from './tally';
import { toUtf8 } from '../../src/core/bytes';
import type { HttpReply, HttpRequest, Transport } from '../../src/core/ports/network';
import type { Random } from '../samples/random';

const FAULTS = ['dropped requests', 'late requests', 'lost replies', 'lost replies', '5xx'] as const;

const SERVER_FAULTS: HttpReply[] = [
  { status: 502, body: toUtf8('<h1>Bad Gateway</h1>') },
  { status: 503, body: toUtf8(JSON.stringify({ code: 'unavailable', message: 'Briefly unavailable.' })) },
];

interface Parked {
  request: HttpRequest;
  answer(reply?: HttpReply): void;
}

export type Network = ReturnType<typeof createNetwork>;

/** Holds every request until it is delivered, so that the seed decides how the phones' steps interleave. */
export function createNetwork(instances: Transport[], random: Random, count: Count) {
  const parked: Parked[] = [];
  const computing: Promise<unknown>[] = [];

  const transport: Transport = (request) =>
    new Promise((resolve, reject) => {
      parked.push({ request, answer: (reply) => (reply ? resolve(reply) : reject(new Error('No reply'))) });
    });

  async function carry(request: HttpRequest, faultRate: number): Promise<HttpReply | undefined> {
    const send = random.pick(instances);
    count('requests');
    // Writes are fewer than reads, and a fault in one has more to break.
    if (!random.chance(request.method === 'GET' ? faultRate / 4 : faultRate)) return send(request);

    const fault = random.pick(FAULTS);
    count(fault);
    const reply = fault === '5xx' ? random.pick(SERVER_FAULTS) : undefined;
    if (fault === 'late requests') parked.push({ request, answer() {} });
    if (fault === 'lost replies' || (reply && random.chance(0.5))) await send(request);
    return reply;
  }

  return {
    transport,
    isBusy: () => parked.length > 0,

    /** For work that leaves the event loop, which `settle` would otherwise not wait for. */
    track<Result>(work: Promise<Result>): Promise<Result> {
      computing.push(work);
      return work;
    },

    /** Resolves once no phone can go on without a reply. */
    async settle(): Promise<void> {
      do {
        await Promise.all(computing.splice(0));
        await turn();
      } while (computing.length > 0);
    },

    /** One request, or now and then all at once, to race in the servers. */
    async deliver(faultRate: number): Promise<void> {
      const due = random.chance(0.25) ? parked.splice(0) : parked.splice(random.int(0, parked.length - 1), 1);
      const replies = await Promise.all(due.map(({ request }) => carry(request, faultRate)));
      due.forEach(({ answer }, at) => answer(replies[at]));
    },
  };
}
