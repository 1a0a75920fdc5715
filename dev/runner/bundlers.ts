import { setTimeout } from 'node:timers/promises';

import { localUrl, PORTS } from './ports';
import { spawnExpo } from '../../tools/expo';

const ADDRESSES = {
  EXPO_PUBLIC_API_PORT: String(PORTS.api),
  EXPO_PUBLIC_API_URL: localUrl(PORTS.api),
  EXPO_PUBLIC_VIEWER_URL: localUrl(PORTS.viewer),
};

const textOnceUp = (url: string): Promise<string> =>
  fetch(url).then(
    (reply) => reply.text(),
    () => setTimeout(250).then(() => textOnceUp(url)),
  );

/** Serves an entry point for as long as this process lives. If it stops, everything stops. */
export async function startBundler(project: string, port: number, flags: string[]): Promise<void> {
  const args = ['start', '--port', String(port), ...flags];
  const bundler = spawnExpo(project, args, ADDRESSES, ['ignore', 'inherit', 'inherit']);
  process.once('exit', () => bundler.kill());
  bundler.once('exit', (status) => process.exit(status ?? 1));
  await textOnceUp(`${localUrl(port)}/status`);
}

/** Also builds the page's script, so that the first visit is not a blank minute. */
export async function startWebBundler(project: string, port: number): Promise<void> {
  await startBundler(project, port, ['--web']);
  const script = /<script src="([^"]+)"/.exec(await textOnceUp(localUrl(port)))?.[1];
  await textOnceUp(localUrl(port) + script);
}
