import { definitions, html } from './html';
import { singlePage } from './letter';
import { hasUnreadEntries } from './title-page';
import { ExplainedError } from '../../errors';
import { distinct } from '../../lists';
import { CLOSING_REASONS, type KeptCommission } from '../../model/commissions';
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

async function entriesUnder(source: JournalSource, commissions: string[]) {
  const found: Pick<EntrySummary, 'seq' | 'localDate' | 'syncState'>[] = [];
  for (const commission of commissions) {
    let after: string | undefined;
    do {
      const page = await source.summaries(
        { commission },
        { order: 'oldest', limit: SUMMARIES_AT_A_TIME, after },
      );
      for (const { seq, localDate, syncState } of page.items) found.push({ seq, localDate, syncState });
      after = page.next;
    } while (after);
  }
  return found.sort((one, other) => one.seq - other.seq);
}

/** One page for the notary to sign. It covers their earlier terms in the state too, since those are handed over together. */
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
  const inState = all.filter((one) => one.state === state);
  const served = inState.slice(0, inState.findIndex(({ id }) => id === commission.id) + 1);
  const hasReturned = served.length < inState.length;
  const terms = distinct(served.map((one) => termInWords(one)));
  const entries = await entriesUnder(source, hasReturned ? served.map(({ id }) => id) : [state]);
  const [first, last] = [entries[0], entries.at(-1)];
  const unsynced = entries.filter(({ syncState }) => syncState !== 'synced').length;
  const receipt = await source.receipt();
  const numbered = (entry: typeof first) => entry && `No. ${entry.seq} of ${formatDate(entry.localDate)}`;
  const skips = last && last.seq > entries.length;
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
      ['Contents', formatCount(entries.length, 'entry', 'entries')],
      ['First entry', numbered(first)],
      ['Last entry', numbered(last)],
      ['Skipped numbers', skips && 'They belong to entries under the notary’s other commissions.'],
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
      entries counted above are all that I recorded in this electronic journal under
      ${terms.length > 1 ? 'those commissions' : 'that commission'}, and I have closed it. They do not include
      any paper book or other journal that I kept.
    </p>
    ${blanks('Signature')} ${dutiesOf(state).leaving?.deliver && blanks('Received by (name and office)')}`;
  return singlePage({ title: `Closing statement ${state} ${closed.on}`, css: CSS, body });
}
