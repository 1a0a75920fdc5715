import type { Mail } from '../mailer';

const mail = (to: string, subject: string, ...paragraphs: string[]): Mail => ({
  to,
  subject,
  text: paragraphs.join('\n\n'),
});

export const resetCodeMail = (to: string, code: string, minutes: number) =>
  mail(
    to,
    'Your Sealbook reset code',
    `Enter this code in Sealbook to choose a new password: ${code}`,
    `It works once, for ${minutes} minutes, and replaces any earlier code. Have your recovery key at hand, unless you are on a phone that still has your journal.`,
    'If you didn’t ask for it, you can ignore this message. Your password has not changed.',
  );

export const passwordChangedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook password was changed',
    'The password of your Sealbook account was just changed, and your other devices were signed out.',
    'If this wasn’t you, secure this mailbox, reset your password in the app, and contact support.',
  );

export const recoveryKeyChangedMail = (to: string) =>
  mail(
    to,
    'Your Sealbook recovery key was changed',
    'A new recovery key was just made for your journal. The earlier one no longer works.',
    'If this wasn’t you, open Settings in the app, change your password, make a new recovery key, and contact support.',
  );
