import { createTransport } from 'nodemailer';

import type { Delivery } from './mailer';

const SMTP_TIMEOUT_MS = 15_000;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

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

export function smtpDelivery(url: string, from = senderAt(url)): Delivery {
  const transport = createTransport({
    url,
    requireTLS: needsTls(url),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return ({ to, subject, text }) => transport.sendMail({ from, to, subject, text });
}
