import type { Copy } from '.';
import { WITHHELD } from './words';
import { distinct, sum } from '../../../lists';
import type { ListedCommission } from '../../../model/commissions';
import { phrases } from '../../../model/lines';
import { inSentence, listInWords, sentences } from '../../../rules/states/wording';
import { certifierFor } from '../commission';
import { html } from '../html';
import { lineStarts } from '../line-starts';
import { addToPages, blankPage, type JournalPage } from '../paginate';

/** In points. `around` is its heading and the blanks to fill in, and `least` is what the seal needs. */
const SIZE = { textEms: 49, lineHeight: 14, around: 112, least: 172 };

/** It names what was left out and withheld. It never says that nothing private remains, which nobody can know. */
export function claimsOf({ ofLines, entries, leftOut, withheld }: Copy): string {
  const details = leftOut.map((label) => inSentence(label).replace(/^your/, 'my'));
  const exceptions = phrases(
    details.length > 0 && `These details are left out: ${details.join('; ')}.`,
    withheld && `${WITHHELD} marks each place where I removed something.`,
  );
  return sentences(
    `certify that this is a true and correct copy of ${ofLines} in my journal of notarial acts${exceptions.length > 0 ? ', except as stated here' : ''}.`,
    ...exceptions,
    entries.some(({ hasOtherLines }) => hasOtherLines) &&
      `The other lines of ${entries.length > 1 ? 'these entries' : 'this entry'} are not part of this copy.`,
  );
}

/** The copy's pages, and the certification, for which the last of them has room. */
export function certifiedPages(copy: Copy, held: ListedCommission[], today: string) {
  const certifiers = copy.entries.map(({ commission }) => certifierFor(commission, held, today));
  const name = listInWords(distinct(certifiers.map(({ fullName }) => fullName)), 'or');
  const commissions = distinct(certifiers.map(({ details }) => details));
  const inOffice = certifiers.some((certifier) => certifier.inOffice);
  const claims = claimsOf(copy);
  const lines = [`I, ${name}, ${claims}`, ...commissions].map(
    (text) => lineStarts(text, SIZE.textEms, false).length,
  );
  const height = Math.max(SIZE.least, SIZE.around + sum(lines) * SIZE.lineHeight);

  const pages: JournalPage[] = [];
  for (const { commission, rows } of copy.entries)
    Array.from(addToPages(pages, { commission, rows: rows.map(({ printed }) => printed) }));
  const last = copy.entries.at(-1);
  if (last && (pages.at(-1)?.roomLeft ?? 0) < height) pages.push(blankPage(last.commission));

  const ending = html`<div class="certification">
    <div>
      <h2>Certification</h2>
      <p>I, <bdi>${name}</bdi>, ${claims}</p>
      ${commissions.map((details) => html`<p class="quiet">${details}</p>`)}
      <div class="blanks">
        <p>Signature${inOffice && ' of notary public'}</p>
        <p>Date</p>
        <p>County</p>
      </div>
    </div>
    ${inOffice && html`<p class="seal">Official seal</p>`}
  </div>`;
  return { pages, ending };
}
