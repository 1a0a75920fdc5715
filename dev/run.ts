import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { runCommand } from '../backend/run-command';
import { startBundler, startWebBundler } from './runner/bundlers';
import { startMailCatcher } from './runner/mail-catcher';
import { localUrl, PORTS, requireFreePorts } from './runner/ports';
import { ensureSampleAccount, TEST_LOGIN } from './runner/sample-account';
import { databaseUrl, ensureDatabase } from './server/database';
import { startServer } from './server/start';

const urlsOnNetwork = (port: number) =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);

async function run() {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  await ensureDatabase();
  await requireFreePorts();

  const smtpUrl = await startMailCatcher();
  const api = await startServer({ databaseUrl, smtpUrl, port: PORTS.api, ...(phone && { host: '0.0.0.0' }) });
  console.log('Starting Sealbook. The first time takes a minute or two.');
  await ensureSampleAccount(api.url);
  await Promise.all([
    phone
      ? startBundler('dev/phone', PORTS.app, ['--dev-client'])
      : startWebBundler('dev/browser', PORTS.app),
    startWebBundler('viewer', PORTS.viewer),
  ]);

  const app = phone
    ? `${urlsOnNetwork(PORTS.app).join(' or ')}, in the development build`
    : localUrl(PORTS.app);
  console.log(`
Sealbook is running. Mails are printed here, and Ctrl-C stops everything.

  Phone app   ${app}
  Web viewer  ${localUrl(PORTS.viewer)}
  API         ${localUrl(PORTS.api)}/health

  Test login  ${TEST_LOGIN.email}
  Password    ${TEST_LOGIN.password}
`);
}

// A signal's default action would skip the exit handlers, which stop the bundlers.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

runCommand(run);
