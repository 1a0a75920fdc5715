import path from 'node:path';

import pino from 'pino';

import { createSlowHasher } from './accounts/hashes';
import { RATE_LIMITS } from './accounts/throttle';
import { createApp } from './app';
import { readEnvironment, serverVariables } from './environment';
import { listen } from './http/listen';
import { createMailer } from './mail/mailer';
import { smtpDelivery } from './mail/smtp';
import { openStore } from './postgres/open-store';
import { QUOTA } from './quota';
import { runCommand } from './run-command';
import type { Services } from './services';
import { createReceiptSigner } from './signing/receipt-signer';
import { startUpkeep } from './upkeep';

/** Under the 30 seconds that most supervisors allow. */
const SHUTDOWN_GRACE_MS = 25_000;

/** Written every 4 KB or 200 ms, and at exit. */
const BUFFERED_LOG = { sync: false, minLength: 4096, periodicFlush: 200 };

runCommand(async () => {
  const variables = readEnvironment(serverVariables);
  const { database, store } = await openStore(variables.DATABASE_URL);
  const log = pino(pino.destination(BUFFERED_LOG));
  const now = () => new Date();
  const services: Services = {
    store,
    log,
    signer: createReceiptSigner(variables.SIGNING_KEY),
    hasher: createSlowHasher(),
    mailer: createMailer(smtpDelivery(variables.SMTP_URL, variables.MAIL_FROM), { store, log, now }),
    rateLimits: RATE_LIMITS,
    quota: QUOTA,
    now,
  };
  await store.signingKeys.add(services.signer.key);

  const app = createApp(services, {
    trustedProxies: variables.TRUSTED_PROXIES,
    viewerDirectory: path.join(__dirname, '../viewer'),
  });
  const listener = await listen(app, variables.PORT, variables.HOST);

  // The handlers stay on, because npm passes on a Ctrl-C that the terminal has delivered already.
  const toldToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ port: listener.port, keyId: services.signer.key.keyId }, 'listening');
  const stopUpkeep = startUpkeep(services);

  await toldToStop;
  log.info('stopping');
  await Promise.all([listener.close(SHUTDOWN_GRACE_MS), stopUpkeep()]);
  await services.mailer.finish();
  await database.close();
});
