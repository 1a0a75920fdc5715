import { runHistory } from './history';
import { startServers } from './servers';

let isInterrupted = false;
process.on('SIGINT', () => (isInterrupted = true));

async function work(seeds: number[]) {
  const servers = await startServers();
  try {
    for (const seed of seeds) {
      if (!isInterrupted) process.send?.(await runHistory(servers, seed));
    }
  } finally {
    await servers.stop();
    process.disconnect();
  }
}

process.once('message', work);
