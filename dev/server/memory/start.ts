import { serve, type RunningServer, type ServeOptions } from '../serve';
import { createFaults, type Faults } from './faults';
import { memoryStore } from './store';

interface MemoryServer extends RunningServer {
  faults: Faults;
}

/** The real routes and rules with no PostgreSQL, and with faults on demand. */
export async function startMemoryServer(options: ServeOptions = {}): Promise<MemoryServer> {
  const { faults, inject } = createFaults();
  return { ...(await serve(memoryStore(), inject, options)), faults };
}
