import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Prints each mail instead of delivering it. Resolves to its SMTP address. */
export async function startMailCatcher(): Promise<string> {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject, text = '' }) => {
        console.log(`\nMail to ${recipients}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
        done();
      }, done);
    },
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
