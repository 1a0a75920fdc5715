import type { Code } from './codes';
import { CODE_MINUTES } from '../../src/core/formats/wire/accounts';
import type { Mail } from '../mail/store';

const mail = (to: string, subject: string, ...paragraphs: string[]): Mail => ({
  to,
  subject,
  text: paragraphs.join('\n\n'),
});

const longCodeLine = ({ long }: Code) =>
  `If Sealbook asks for the long code, enter this instead: ${long.match(/\d{4}/g)?.join('-')}`;

export const resetCodeMail = (to: string, code: Code): Mail => ({
  ...mail(
    to,
    'Your Sealbook reset code',
    `Enter this code in Sealbook to choose a new password: ${code.short}`,
    `It works once, for ${CODE_MINUTES} minutes from when you asked. Have your recovery key at hand, unless you are on a phone that still has your journal.`,
    longCodeLine(code),
    'If you didn’t ask for it, you can ignore this message. Your password has not changed.',
  ),
  expiresAt: code.expiresAt,
});

export const addressCodeMail = (to: string, code: Code): Mail => ({
  ...mail(
    to,
    'Confirm your address for Sealbook',
    `Enter this code in Sealbook to confirm that this address is yours: ${code.short}`,
    `It works for ${CODE_MINUTES} minutes from when you asked.`,
    longCodeLine(code),
    'If you didn’t ask for it, someone may have mistyped their own address. You can ignore this message.',
  ),
  expiresAt: code.expiresAt,
});

/** It may reach a stranger whose address was typed by mistake, so it does not name the new one. */
export const addressChangedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook email address was changed',
    'The Sealbook account that used this address now uses another.',
    'If the account is yours and this wasn’t you, contact support at once.',
  );

export const passwordChangedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook password was changed',
    'The password of your Sealbook account was just changed, and your other devices were signed out.',
    'If this wasn’t you, secure this mailbox, reset your password in the app, and choose Report lost in Settings.',
  );

export const recoveryKeyChangedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook recovery key was changed',
    'A new recovery key was just made for your journal. The earlier one no longer works.',
    'If this wasn’t you, open Settings in the app and choose Report lost.',
  );

export const keysReplacedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook journal has new keys',
    'A phone was reported lost, so your journal has new keys and your earlier recovery key no longer works. Each of your other devices will ask for your password.',
    'If this wasn’t you, contact support at once.',
  );

const MOMENT = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });

export const deletionMail = (to: string, deleteAt: string) =>
  mail(
    to,
    'Your Sealbook account will be deleted',
    `Your account, and Sealbook’s copy of your journal, will be erased for good on ${MOMENT.format(new Date(deleteAt))} UTC.`,
    'Your state may require you to keep your journal for years, or to hand it in. Before that day, open Settings in the app and choose Export archive.',
    'If you change your mind, or this wasn’t you, open the app, sign in if it asks, and choose Keep my account.',
  );

export const deletionCancelledMail = (to: string) =>
  mail(to, 'Your Sealbook account will be kept', 'The deletion was called off. Nothing has been erased.');

export const deletedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook account was deleted',
    'As you asked, your account is deleted, along with the keys to Sealbook’s copy of your journal. That copy is now being erased.',
    'A phone that is still signed in keeps its own copy until you sign out there.',
  );
