import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import { loggable } from './loggable';

const SMTP_TIMEOUT_MS = 15_000;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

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

/** Left alone, nodemailer sends its password and reset codes in the clear when STARTTLS is not offered. */
export function needsTls(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const chosen = searchParams.get('requireTLS');
  return chosen ? chosen !== 'false' : !THIS_MACHINE.includes(hostname);
}

export function smtpMailer(url: string, log: Logger, from = senderAt(url)): Mailer {
  const transport = createTransport({
    url,
    requireTLS: needsTls(url),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return (mail) => {
    transport.sendMail({ from, ...mail }).catch((error) => log.error(loggable(error), 'mail not sent'));
  };
}
