import { commissionDetails, stateName } from './commission';
import { html, type Html } from './html';
import type { Receipt } from '../../formats/ledger/chain';
import { formatCount, formatDate, formatHex } from '../../model/display';
import type { Commission } from '../../model/entry';
import { actsOf } from '../../model/parts';
import type { EntryFilter, JournalEntry } from '../../model/source';
import { formatDateRange } from '../../rules/typing/date-range';

/** What a title page says of the entries behind it. */
export interface Contents {
  first: JournalEntry;
  last: JournalEntry;
  entries: number;
  acts: number;
  declined: number;
  unsynced: number;
}

export function withEntry(contents: Contents | undefined, entry: JournalEntry): Contents {
  const { first = entry, entries = 0, acts = 0, declined = 0, unsynced = 0 } = contents ?? {};
  const wasDeclined = !!entry.record.declinedReason;
  return {
    first,
    last: entry,
    entries: entries + 1,
    acts: acts + (wasDeclined ? 0 : actsOf(entry.record).length),
    declined: declined + Number(wasDeclined),
    unsynced: unsynced + Number(entry.syncState !== 'synced'),
  };
}

interface TitlePage {
  notary: Commission;
  filter: EntryFilter;
  contents: Contents;
  receipt?: Receipt;
  footer: Html;
}

export function titlePage({ notary, filter, contents, receipt, footer }: TitlePage): Html {
  const { first, last, entries, acts, declined, unsynced } = contents;
  const numbered = ({ seq, record }: JournalEntry) => `No. ${seq} of ${formatDate(record.localDate)}`;
  const facts = {
    Dates: formatDateRange(filter),
    Search: filter.text && `Only entries that match “${filter.text}”`,
    Entries: entries === 1 ? numbered(first) : `${numbered(first)} to ${numbered(last)}`,
    Contents: [
      formatCount(entries, 'entry', 'entries'),
      formatCount(acts, 'act'),
      declined && `${declined} declined`,
    ]
      .filter(Boolean)
      .join(' · '),
    'Newest receipt': receipt
      ? `Covers ${formatCount(receipt.position, 'record')} (entries and corrections), signed with key ${receipt.keyId}`
      : 'None yet. This journal has not been synced.',
    'Receipt code': receipt && html`<code>${formatHex(receipt.link)}</code>`,
    'Receipt signature': receipt && html`<code>${formatHex(receipt.signature)}</code>`,
    'Journal ID': receipt && html`<code>${receipt.notaryId}</code>`,
    'Not synced yet':
      unsynced > 0 &&
      `${formatCount(unsynced, 'entry', 'entries')}, marked “Number pending” and not covered by a receipt`,
  };
  return html`<section class="page">
    <div class="cover">
      <div>
        <h1>Journal of Notarial Acts</h1>
        <h2>${notary.fullName}</h2>
        <p>${commissionDetails(notary)}</p>
      </div>
      <dl>
        ${Object.entries(facts).map(
          ([label, value]) =>
            value &&
            html`<dt>${label}</dt>
              <dd>${value}</dd>`,
        )}
      </dl>
      <div class="blanks">
        <p>Signature of notary public</p>
        <p>Address and phone</p>
      </div>
      <p class="quiet">
        Each line is one signer on one document: line 41.2 is the second act of entry 41. Times are local to
        the act, by the notary’s device. An entry is never changed; a correction is dated and added beneath
        it. The receipt is Sealbook’s signed statement that the records reached it in this order. Its code can
        be checked against an archive of this journal. If this journal is found, or the notary has died or can
        no longer act, tell the office that commissions notaries in ${stateName(notary)}.
      </p>
    </div>
    ${footer}
  </section>`;
}
