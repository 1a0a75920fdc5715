import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import { loggable } from './loggable';

const SMTP_TIMEOUT_MS = 15_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends in the background, so that a reply's timing and status say nothing of whether a mail went out. */
export type Mailer = (mail: Mail) => void;

/** Most mail services sign in with the address that they let send. */
function senderAt(url: string): string {
  const { username, hostname } = new URL(url);
  const user = decodeURIComponent(username);
  return `Sealbook <${user.includes('@') ? user : `sealbook@${hostname}`}>`;
}

export function smtpMailer(url: string, log: Logger, from = senderAt(url)): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return (mail) => {
    transport.sendMail({ from, ...mail }).catch((error) => log.error(loggable(error), 'mail not sent'));
  };
}
