import { placesToCheck } from './no-entry';
import { ExplainedError } from '../../errors';
import { commissionIn } from '../../model/commissions';
import { formatDate, today } from '../../model/display';
import type { Journal } from '../../model/journal';
import { phrases } from '../../model/lines';
import { formatOfficeAddress, OFFICE, officeHistory } from '../../model/office';
import type { Clock } from '../../ports/clock';
import type { Printout } from '../../ports/output';
import { periodOf, soughtInWords, type Answer, type CopyRequest } from '../../rules/requests/request';
import { certifierFor } from '../print/commission';
import { definitions, html } from '../print/html';
import { singlePage } from '../print/letter';

const STATEMENT =
  'I have searched my journal of notarial acts, and found no entry that matches this description:';

const CSS = `
  .page { padding: 72pt 72pt 0; }
  .page > * { margin-bottom: 18pt; }
  header { padding-bottom: 10pt; border-bottom: 0.75pt solid #1c2a5e; }
  h1 { color: #1c2a5e; font: 700 16pt/24pt Georgia, "Times New Roman", serif; }
  dl { display: grid; grid-template-columns: 72pt 1fr; gap: 4pt 12pt; padding-left: 24pt; }
  dt, header p, footer { color: #4b5361; }
  footer { display: grid; grid-template-columns: 1fr 190pt; gap: 32pt; align-items: start; font-size: 9pt; }
  .sign { margin-top: 54pt; border-top: 0.75pt solid #1c2a5e; }
  .seal { border: 0.75pt dashed #b9c0d4; line-height: 150pt; text-align: center; }`;

/** What the notary reads first, and the log keeps. */
export const letterAnswer = (asked: CopyRequest): Omit<Answer, 'id'> => ({
  what: 'Letter that no such entry exists',
  wording: [STATEMENT, soughtInWords(asked)],
});

/** Searches again, and refuses if anything has turned up besides the places that the notary has `checked`. */
export async function noEntryLetter(
  { journal, clock }: { journal: Journal; clock: Clock },
  asked: CopyRequest,
  checked: string[],
): Promise<Printout> {
  const unchecked = (await placesToCheck(journal, asked)).filter(({ label }) => !checked.includes(label));
  if (unchecked.length > 0)
    throw new ExplainedError(`Look here first: ${unchecked.map(({ label }) => label).join('; ')}.`);
  const held = await journal.commissions();
  const commission = commissionIn(held, asked.state) ?? commissionIn(held);
  if (!commission) throw new ExplainedError('Add your commission in Settings first.');
  const notary = certifierFor(commission, held, today(clock));
  const office = officeHistory(await journal.items.find(OFFICE, journal.notaryId)).at(-1);

  const lines = (...texts: (string | undefined)[]) => phrases(...texts).map((text) => html`<p>${text}</p>`);
  const body = html`<header>
      <h1>${notary.fullName}</h1>
      ${lines(notary.details, office && formatOfficeAddress(office))}
    </header>
    <p>${formatDate(today(clock))}</p>
    <div>${lines(asked.requester, asked.contact, asked.reference && `Re: ${asked.reference}`)}</div>
    <p>
      This answers the ${asked.kind === 'subpoena' ? 'subpoena or order' : 'request'} that I received on
      ${formatDate(asked.receivedOn)}. ${STATEMENT}
    </p>
    ${definitions([
      ['Signer', asked.signer],
      ['Document', asked.document],
      ['Dates', periodOf(asked) ?? 'Any'],
    ])}
    <footer>
      <p class="sign">Signature${notary.inOffice && ' of notary public'}</p>
      ${notary.inOffice && html`<p class="seal">Official seal</p>`}
    </footer>`;
  return singlePage({ title: `Letter from a notary ${today(clock)}`, css: CSS, body });
}
