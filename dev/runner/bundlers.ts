import { spawnExpo } from '../../tools/expo';
import { PORTS } from './ports';

const ADDRESSES = {
  EXPO_PUBLIC_API_PORT: String(PORTS.api),
  EXPO_PUBLIC_API_URL: `http://localhost:${PORTS.api}`,
  EXPO_PUBLIC_VIEWER_URL: `http://localhost:${PORTS.viewer}`,
};

/** Serves an entry point for as long as this process lives. If it stops, everything stops. */
export function startBundler(project: string, port: number, flags: string[]): void {
  const args = ['start', '--port', String(port), ...flags];
  const bundler = spawnExpo(project, args, ADDRESSES, ['ignore', 'inherit', 'inherit']);
  process.once('exit', () => bundler.kill());
  bundler.once('exit', (status) => process.exit(status ?? 1));
}
