import { Router } from 'express';

import { scratchDatabase, type ScratchDatabase } from './database';
import { serve, type RunningServer, type ServeOptions } from './serve';
import { storeAccountRoutes } from './store-accounts';
import { setTrialEnd, trialRoute } from './trial';
import { openStore } from '../../backend/postgres/open-store';

interface DevServer extends RunningServer {
  setTrialEnd(email: string, trialEndsAt: Date): Promise<void>;
}

/** Migrates the database and runs the real API on it. */
export async function startServer(options: ServeOptions & { databaseUrl: string }): Promise<DevServer> {
  const { database, store } = await openStore(options.databaseUrl);
  const server = await serve(store, Router().use(trialRoute(database), storeAccountRoutes()), options);
  return {
    ...server,
    setTrialEnd: (email, trialEndsAt) => setTrialEnd(database, email, trialEndsAt),
    stop: () => server.stop().then(database.close),
  };
}

export interface ScratchServer extends DevServer {
  database: ScratchDatabase;
}

/** On a database of its own, which `stop` drops. */
export async function startScratchServer(options: ServeOptions = {}): Promise<ScratchServer> {
  const database = await scratchDatabase();
  try {
    const server = await startServer({ ...options, databaseUrl: database.url });
    return { ...server, database, stop: () => server.stop().then(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
