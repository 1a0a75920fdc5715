import { definitions, html } from './html';
import { singlePage } from './letter';
import { hasUnreadEntries } from './title-page';
import { ExplainedError } from '../../errors';
import { distinct } from '../../lists';
import { CLOSING_REASONS, statesOf, type KeptCommission } from '../../model/commissions';
import { formatCount, formatDate, formatHex } from '../../model/display';
import type { EntrySummary, JournalSource } from '../../model/source';
import type { Printout } from '../../ports/output';
import { leavingDuty } from '../../rules/closing';
import { stateName, termInWords } from '../../rules/commission';
import { dutiesOf } from '../../rules/states/duties';

const SUMMARIES_AT_A_TIME = 1_000;

const CSS = `
  .page { padding: 60pt 64pt 0; font-size: 10.5pt; }
  h1 { margin-bottom: 4pt; color: #1c2a5e; font: 400 24pt/30pt Georgia, "Times New Roman", serif; }
  dl { display: grid; grid-template-columns: 104pt 1fr; gap: 5pt 12pt; margin: 16pt 0; padding: 14pt 0;
    border: solid #b9c0d4; border-width: 0.5pt 0; }
  dt { color: #4b5361; }
  code { font: 8.5pt/15pt Menlo, Consolas, "Liberation Mono", monospace; }
  .blanks { display: grid; grid-template-columns: 2fr 1fr; gap: 20pt; margin-top: 48pt; font-size: 8.5pt; }
  .blanks p { border-top: 0.5pt solid #1c2a5e; }`;

async function entriesIn(source: JournalSource, state: string) {
  const found: { first?: EntrySummary; last?: EntrySummary; count: number; unsynced: number } = {
    count: 0,
    unsynced: 0,
  };
  let after: string | undefined;
  do {
    const { items, next } = await source.summaries(
      { commission: state },
      { order: 'oldest', limit: SUMMARIES_AT_A_TIME, after },
    );
    found.first ??= items[0];
    found.last = items.at(-1) ?? found.last;
    found.count += items.length;
    found.unsynced += items.filter(({ syncState }) => syncState !== 'synced').length;
    after = next;
  } while (after);
  return found;
}

/** One page for the notary to sign. It covers all their terms in the state, since those are handed over together. */
export async function closingStatement(
  source: JournalSource,
  commission: KeptCommission,
  verifyAt: string,
): Promise<Printout> {
  const { fullName, state, closed } = commission;
  if (!closed) throw new ExplainedError('This commission is open again.');
  if (await hasUnreadEntries(source))
    throw new ExplainedError(
      'Some entries can’t be read, so they can’t be counted. Update Sealbook, or run Check journal.',
    );

  const all = await source.commissions();
  const terms = distinct(all.filter((one) => one.state === state).map(termInWords));
  const { first, last, count, unsynced } = await entriesIn(source, state);
  const receipt = await source.receipt();
  const numbered = (entry?: EntrySummary) => entry && `No. ${entry.seq} of ${formatDate(entry.localDate)}`;
  const skips = statesOf(all).length > 1 && last && last.seq > count;
  const blanks = (label: string) =>
    html`<div class="blanks">
      <p>${label}</p>
      <p>Date</p>
    </div>`;
  const body = html`<h1>Closing Statement</h1>
    <p><b>${fullName}</b>, Notary Public, ${stateName(commission)}</p>
    ${definitions([
      [terms.length > 1 ? 'Commissions' : 'Commission', terms.map((term) => html`<p>${term}</p>`)],
      ['Last day in office', formatDate(closed.on)],
      ['Reason', CLOSING_REASONS[closed.reason]],
      ['Contents', formatCount(count, 'entry', 'entries')],
      ['First entry', numbered(first)],
      ['Last entry', numbered(last)],
      ['Skipped numbers', skips && 'They belong to entries under the notary’s commission in another state.'],
      [
        'Not synced yet',
        unsynced > 0 && `${formatCount(unsynced, 'entry', 'entries')}, not fully covered by the receipt`,
      ],
      ['Receipt code', receipt && html`<code>${formatHex(receipt.link)}</code>`],
      ['Verify at', receipt && verifyAt],
      ['The notary’s duty', leavingDuty(state, closed.on)],
    ])}
    <p>
      My commission as a notary public of ${stateName(commission)} ended on ${formatDate(closed.on)}. The
      entries counted above are all that I recorded in this electronic journal as a notary of that state, and
      I have closed it. They do not include any paper book or other journal that I kept.
    </p>
    ${blanks('Signature')} ${dutiesOf(state).leaving?.deliver && blanks('Received by (name and office)')}`;
  return singlePage({ title: `Closing statement ${state} ${closed.on}`, css: CSS, body });
}
