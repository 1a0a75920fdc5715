import { commissionDetails, commissionLine, stateName } from './commission';
import { definitions, html, type Html } from './html';
import { whatFollows, type Volume } from './volumes';
import type { Receipt } from '../../formats/ledger/chain';
import { formatCount, formatDate, formatHex } from '../../model/display';
import type { Commission } from '../../model/entry';
import { chosenIn } from '../../model/filters';
import { formatOfficeAddress, officeHistory, type Office } from '../../model/office';
import { performedActsOf } from '../../model/parts';
import type { EntryFilter } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import { dutiesOf } from '../../rules/states/duties';
import { dutiesInWords } from '../../rules/states/duties-in-words';
import { formatDateRange } from '../../rules/typing/date-range';

/** What a title page says of the entries behind it. */
export interface Contents {
  first: AnyEntry;
  last: AnyEntry;
  /** That of the last entry that can be read. */
  commission?: Commission;
  /** The day of the first entry under each name and commission. */
  commissionDays: Record<string, string>;
  entries: number;
  acts: number;
  declined: number;
  unsynced: number;
  /** Entries that are not shown, or lack a correction. */
  incomplete: number;
}

export function withEntry(contents: Contents | undefined, entry: AnyEntry): Contents {
  const { first = entry, entries = 0, acts = 0, declined = 0, unsynced = 0, incomplete = 0 } = contents ?? {};
  const listed = { commissionDays: {}, ...contents, first, last: entry, entries: entries + 1 };
  if (isUnread(entry)) return { ...listed, acts, declined, unsynced, incomplete: incomplete + 1 };
  const { commission, localDate, declinedReason } = entry.record;
  return {
    ...listed,
    commission,
    commissionDays: { [commissionLine(commission)]: localDate, ...listed.commissionDays },
    incomplete: incomplete + Number(!!entry.unreadCorrection),
    acts: acts + performedActsOf(entry.record).length,
    declined: declined + Number(!!declinedReason),
    unsynced: unsynced + Number(entry.syncState !== 'synced'),
  };
}

interface TitlePage {
  notary: Commission;
  filter: EntryFilter;
  contents: Contents;
  receipt?: Receipt;
  volume?: Volume;
  office?: Office;
  signature?: Html;
  verifyAt?: string;
}

function onDeath(notary: Commission): string {
  const { death, titlePage: mustSayWhere } = dutiesOf(notary.state);
  const office = `the office that commissions notaries in ${stateName(notary)}`;
  const otherwise = mustSayWhere ? `Deliver the journal to ${office}.` : `Tell ${office}.`;
  return `${death?.deliver ? '' : otherwise} ${dutiesInWords(notary.state).death}`;
}

export function titlePage(page: TitlePage): Html {
  const { notary, filter, contents, receipt, volume, office, signature, verifyAt } = page;
  const address = officeHistory(office).at(-1);
  const { first, last, entries, acts, declined, unsynced, incomplete } = contents;
  const numbered = (entry: AnyEntry) =>
    isUnread(entry) ? `No. ${entry.seq}` : `No. ${entry.seq} of ${formatDate(entry.record.localDate)}`;
  const facts = {
    Volume: volume && `${volume.number} · ${whatFollows(volume)}`,
    Dates: formatDateRange(filter),
    Search: filter.text && `Only entries that match “${filter.text}”`,
    ...Object.fromEntries(chosenIn(filter).map(({ label, name }) => [label, `Only entries with: ${name}`])),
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
    'Verify at': receipt && verifyAt,
    'Receipt signature': receipt && html`<code>${formatHex(receipt.signature)}</code>`,
    'Journal ID': receipt && html`<code>${receipt.notaryId}</code>`,
    'Not synced yet':
      unsynced > 0 &&
      `${formatCount(unsynced, 'entry', 'entries')}, marked “Number pending” and not covered by a receipt`,
  };
  return html`<div class="cover">
    <div>
      <h1>Journal of Notarial Acts</h1>
      <h2>${notary.fullName}</h2>
      <p>${commissionDetails(notary)}</p>
    </div>
    ${definitions(Object.entries(facts))}
    <div class="blanks">
      <div>${signature}</div>
      <div>${address && formatOfficeAddress(address)}</div>
      <p>Signature of notary public</p>
      <p>Office address and phone</p>
    </div>
    <p><b>If the notary has died or can no longer act:</b> ${onDeath(notary)}</p>
    <p class="quiet">
      Each line is one signer on one document: line 41.2 is the second act of entry 41. Times are local to the
      act, by the notary’s device. An entry is never changed; a correction is dated and added beneath it. The
      receipt is Sealbook’s signed statement that the records reached it in this order. Its code can be
      checked against an archive of this journal. If this journal is found, tell the office that commissions
      notaries in ${stateName(notary)}.
    </p>
  </div>`;
}
