import { formatRecoveryKey, type RecoveryKey } from '../formats/encryption/recovery-key';
import { formatDate } from '../model/display';
import { html } from '../output/print/html';
import { singlePage } from '../output/print/letter';

/** What the notary keeps, on paper or in a file. */
interface RecoverySheet {
  key: RecoveryKey;
  email: string;
  madeOn: string;
}

export const RECOVERY_SHEET_TITLE = 'Sealbook recovery key';

const ADVICE = [
  'This key opens your notary journal if you forget your password. Sealbook has no copy of it.',
  'To use it, choose “Forgot your password?” in the app, enter the code you get by email, and then enter this key.',
  'Keep it locked away with your seal, apart from your phone. Support will never ask for it.',
  'It works once you have confirmed it and the app has synced, until you make a new one or report a phone lost.',
];

const CSS = `
  h1 { font-size: 22pt; margin: 0 0 6pt; }
  p { font-size: 12pt; line-height: 1.5; margin: 0 0 8pt; }
  .key { font: 700 19pt Menlo, Consolas, monospace; text-align: center; border: 1.5pt solid; border-radius: 8pt; padding: 24pt 0; margin: 24pt 0; }
`;

const owner = ({ email, madeOn }: RecoverySheet) => `For ${email}, made on ${formatDate(madeOn)}`;

export const recoverySheetText = (sheet: RecoverySheet): string =>
  `${[RECOVERY_SHEET_TITLE, owner(sheet), formatRecoveryKey(sheet.key), ...ADVICE].join('\n\n')}\n`;

export const recoverySheetPage = (sheet: RecoverySheet) =>
  singlePage({
    title: RECOVERY_SHEET_TITLE,
    css: CSS,
    body: html`<h1>${RECOVERY_SHEET_TITLE}</h1>
      <p>${owner(sheet)}</p>
      <p class="key">${formatRecoveryKey(sheet.key)}</p>
      ${ADVICE.map((line) => html`<p>${line}</p>`)}`,
  });
