import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../../backend/mail/store';

const print = ({ to, subject, text }: Mail) =>
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);

/** Hands over each mail instead of delivering it, for as long as the process lives. Resolves to its address. */
export async function startMailCatcher(onMail = print): Promise<string> {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ to, subject, text });
        done();
      }, done);
    },
  }).listen(0, '127.0.0.1');
  await once(listener.unref(), 'listening');
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
