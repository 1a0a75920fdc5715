import { commissionDetails, stateName } from './commission';
import { html, type Html } from './html';
import { whatFollows, type Volume } from './volumes';
import type { Receipt } from '../../formats/ledger/chain';
import { formatCount, formatDate, formatHex } from '../../model/display';
import type { Commission } from '../../model/entry';
import { actsOf } from '../../model/parts';
import type { EntryFilter } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import { formatDateRange } from '../../rules/typing/date-range';

/** What a title page says of the entries behind it. */
export interface Contents {
  first: AnyEntry;
  last: AnyEntry;
  /** That of the last entry that can be read. */
  commission?: Commission;
  entries: number;
  acts: number;
  declined: number;
  unsynced: number;
  /** Entries that are not shown, or lack a correction. */
  incomplete: number;
}

export function withEntry(contents: Contents | undefined, entry: AnyEntry): Contents {
  const { first = entry, entries = 0, acts = 0, declined = 0, unsynced = 0, incomplete = 0 } = contents ?? {};
  const listed = { ...contents, first, last: entry, entries: entries + 1 };
  if (isUnread(entry)) return { ...listed, acts, declined, unsynced, incomplete: incomplete + 1 };
  const wasDeclined = !!entry.record.declinedReason;
  return {
    ...listed,
    commission: entry.record.commission,
    incomplete: incomplete + Number(!!entry.unreadCorrection),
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
  volume?: Volume;
}

export function titlePage({ notary, filter, contents, receipt, footer, volume }: TitlePage): Html {
  const { first, last, entries, acts, declined, unsynced, incomplete } = contents;
  const numbered = (entry: AnyEntry) =>
    isUnread(entry) ? `No. ${entry.seq}` : `No. ${entry.seq} of ${formatDate(entry.record.localDate)}`;
  const facts = {
    Volume: volume && `${volume.number} · ${whatFollows(volume)}`,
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
    Incomplete:
      incomplete > 0 &&
      `${formatCount(incomplete, 'entry', 'entries')} could not be read in full, as marked. The count of acts lacks what is not shown.`,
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
