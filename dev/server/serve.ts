import { hash } from 'node:crypto';

import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { pino } from 'pino';

import { createSlowHasher } from '../../backend/accounts/hashes';
import { RATE_LIMITS, type RateLimits } from '../../backend/accounts/throttle';
import { createApp, type Hosting } from '../../backend/app';
import { listen } from '../../backend/http/listen';
import { createMailer } from '../../backend/mail/mailer';
import { smtpDelivery } from '../../backend/mail/smtp';
import type { Mail } from '../../backend/mail/store';
import { QUOTA } from '../../backend/quota';
import type { Services } from '../../backend/services';
import { publishedKeys } from '../../backend/signing/published-keys';
import { createReceiptSigner } from '../../backend/signing/receipt-signer';
import type { Store } from '../../backend/store';
import { doUpkeep } from '../../backend/upkeep';
import type { ServerKeys } from '../../src/core/formats/ledger/chain';
import { verifyFakePurchase } from '../billing.fake';

/** Anyone can sign with it, so it is never recorded in a database, where a real server would publish it. */
const DEV_SIGNING_KEY = hash('sha256', 'Sealbook development signing key');

const QUICK_HASH_COST = 16;

/** Every account in development comes from one address. */
const GENEROUS_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, points: 1_000_000 }]),
) as RateLimits;

export interface ServeOptions extends Hosting, Partial<Omit<Services, 'store' | 'mailer'>> {
  /** Any free one by default. */
  port?: number;
  host?: string;
  smtpUrl?: string;
}

export interface RunningServer {
  url: string;
  /** The real app, without what development adds around it. */
  app: Express;
  store: Store;
  /** What was sent, when there is no `smtpUrl`. */
  mails: Mail[];
  keys: ServerKeys;
  /** One round of what production does every minute. */
  upkeep(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the real app on a store, with development's stand-ins and with `inFront` seeing each request first. */
export async function serve(
  store: Store,
  inFront: RequestHandler,
  options: ServeOptions,
): Promise<RunningServer> {
  const { port = 0, host = '127.0.0.1', smtpUrl, trustedProxies, viewerDirectory, ...chosen } = options;
  const log = chosen.log ?? pino({ level: 'error' }, process.stderr);
  const mails: Mail[] = [];
  const deliver = smtpUrl
    ? smtpDelivery(smtpUrl, 'Sealbook <mail@sealbook.test>')
    : async (mail: Mail) => mails.push(mail);
  const now = chosen.now ?? (() => new Date());
  const services: Services = {
    store,
    log,
    mailer: createMailer(deliver, { store, log, now }),
    signer: createReceiptSigner(DEV_SIGNING_KEY),
    hasher: createSlowHasher(QUICK_HASH_COST),
    rateLimits: GENEROUS_LIMITS,
    quota: QUOTA,
    verifyPurchase: verifyFakePurchase,
    now,
    ...chosen,
  };
  const app = createApp(services, { trustedProxies, viewerDirectory });

  // The phone app and the viewer are on ports of their own here.
  const listener = await listen(express().use(cors({ maxAge: 7200 }), inFront, app), port, host);
  return {
    url: `http://127.0.0.1:${listener.port}`,
    app,
    store,
    mails,
    keys: await publishedKeys(services),
    upkeep: () => doUpkeep(services),
    stop: () => listener.close(1_000),
  };
}
