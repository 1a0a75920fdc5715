import { commissionDetails, commissionLine } from './commission';
import { definitions, html, type Html } from './html';
import { whatFollows, type Volume } from './volumes';
import type { Receipt } from '../../formats/ledger/chain';
import { commissionIdOf, statesOf, type KeptCommission } from '../../model/commissions';
import { formatCount, formatDate, formatHex } from '../../model/display';
import type { Commission } from '../../model/entry';
import { chosenIn, UNKNOWN_COMMISSION } from '../../model/filters';
import { formatOfficeAddress, officeHistory, type Office } from '../../model/office';
import { performedActsOf } from '../../model/parts';
import type { EntryFilter, JournalSource } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import { commissionChoices, stateName } from '../../rules/commission';
import { dutiesOf } from '../../rules/states/duties';
import { dutiesInWords } from '../../rules/states/duties-in-words';
import { listInWords } from '../../rules/states/wording';
import { formatDateRange } from '../../rules/typing/date-range';

/** What a title page says of the entries behind it. */
export interface Contents {
  first: AnyEntry;
  last: AnyEntry;
  /** By id, as the last entry under each gives it. */
  commissions: Record<string, Commission>;
  /** The first few runs of numbers that are missing between its entries. */
  gaps: string[];
  /** The day of the first entry under each name and commission. */
  commissionDays: Record<string, string>;
  entries: number;
  acts: number;
  declined: number;
  unsynced: number;
  /** Entries that are not shown, or lack a correction. */
  incomplete: number;
}

const GAPS_LISTED = 8;

/** No filter can tell which commission such an entry is under. */
export const hasUnreadEntries = async (source: JournalSource): Promise<boolean> =>
  (await source.summaries({ commission: UNKNOWN_COMMISSION }, { order: 'newest', limit: 1 })).items.length >
  0;

const runOf = (from: number, to: number) => (from === to ? `${from}` : `${from} to ${to}`);

function withGap({ gaps, last }: Contents, seq: number): string[] {
  const [from, to] = [last.seq + 1, seq - 1];
  if (from > to || gaps.length > GAPS_LISTED) return gaps;
  return [...gaps, gaps.length === GAPS_LISTED ? 'others' : runOf(from, to)];
}

export function withEntry(contents: Contents | undefined, entry: AnyEntry): Contents {
  const { first = entry, entries = 0, acts = 0, declined = 0, unsynced = 0, incomplete = 0 } = contents ?? {};
  const listed = {
    commissions: {},
    commissionDays: {},
    ...contents,
    gaps: contents ? withGap(contents, entry.seq) : [],
    first,
    last: entry,
    entries: entries + 1,
  };
  if (isUnread(entry)) return { ...listed, acts, declined, unsynced, incomplete: incomplete + 1 };
  const { commission, localDate, declinedReason } = entry.record;
  return {
    ...listed,
    commissions: { ...listed.commissions, [commissionIdOf(entry.record)]: commission },
    commissionDays: { [commissionLine(commission)]: localDate, ...listed.commissionDays },
    incomplete: incomplete + Number(!!entry.unreadCorrection),
    acts: acts + performedActsOf(entry.record).length,
    declined: declined + Number(!!declinedReason),
    unsynced: unsynced + Number(entry.syncState !== 'synced'),
  };
}

interface TitlePage {
  notary: Commission;
  /** All that the notary keeps. */
  commissions: KeptCommission[];
  /** Entries that cannot be read were left out by the filter, rightly or not. */
  unreadLeftOut: boolean;
  filter: EntryFilter;
  contents: Contents;
  receipt?: Receipt;
  volume?: Volume;
  office?: Office;
  signature?: Html;
  verifyAt?: string;
}

function onDeath(notary: { state: string }): string {
  const { death, titlePage: mustSayWhere } = dutiesOf(notary.state);
  const office = `the office that commissions notaries in ${stateName(notary)}`;
  const otherwise = mustSayWhere ? `Deliver the journal to ${office}.` : `Tell ${office}.`;
  return `${death?.deliver ? '' : otherwise} ${dutiesInWords(notary.state).death}`;
}

function skippedNumbers({
  filter,
  contents: { first, gaps },
  volume,
  unreadLeftOut,
}: TitlePage): string | undefined {
  if (!filter.commission || (first.seq === 1 && gaps.length === 0 && !unreadLeftOut)) return undefined;
  const reasons = [
    'are under the notary’s other commissions',
    Object.entries(filter).some(([key, value]) => key !== 'commission' && value) &&
      'are outside this selection',
    unreadLeftOut && 'could not be read',
  ].filter((reason) => reason !== false);
  const runs = first.seq > 1 && (volume?.number ?? 1) === 1 ? [runOf(1, first.seq - 1), ...gaps] : gaps;
  const which = runs.length > 0 ? ` (No. ${listInWords(runs)})` : '';
  return `One run of numbers serves every commission. The entries left out${which} ${listInWords(reasons, 'or')}.`;
}

/** Those of the entries, with details as the notary has since corrected them. The page has room for three. */
function commissionsNamed({ commissions, contents }: TitlePage): string[] {
  const named = Object.entries(contents.commissions).map(
    ([id, recorded]) => commissions.find((one) => one.id === id) ?? recorded,
  );
  if (named.length <= 3) return named.map(commissionDetails);
  const states = listInWords(statesOf(named).map((state) => stateName({ state })));
  return [`Notary Public, ${states} · ${named.length} commissions, named at the head of each page`];
}

export function titlePage(page: TitlePage): Html {
  const { notary, commissions, filter, contents, receipt, volume, office, signature, verifyAt } = page;
  const address = officeHistory(office).at(-1);
  const { first, last, entries, acts, declined, unsynced, incomplete } = contents;
  const states = statesOf([...Object.values(contents.commissions), notary]).map((state) => ({ state }));
  const numbered = (entry: AnyEntry) =>
    isUnread(entry) ? `No. ${entry.seq}` : `No. ${entry.seq} of ${formatDate(entry.record.localDate)}`;
  const facts = {
    Volume: volume && `${volume.number} · ${whatFollows(volume)}`,
    Dates: formatDateRange(filter),
    Search: filter.text && `Only entries that match “${filter.text}”`,
    ...Object.fromEntries(
      chosenIn(filter, { commission: commissionChoices(commissions) }).map(({ label, name }) => [
        label,
        `Only entries with: ${name}`,
      ]),
    ),
    Entries: entries === 1 ? numbered(first) : `${numbered(first)} to ${numbered(last)}`,
    Contents: [
      formatCount(entries, 'entry', 'entries'),
      formatCount(acts, 'act'),
      declined && `${declined} declined`,
    ]
      .filter(Boolean)
      .join(' · '),
    'Skipped numbers': skippedNumbers(page),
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
      ${commissionsNamed(page).map((line) => html`<p>${line}</p>`)}
    </div>
    ${definitions(Object.entries(facts))}
    <div class="blanks">
      <div>${signature}</div>
      <div>${address && formatOfficeAddress(address)}</div>
      <p>Signature of notary public</p>
      <p>Office address and phone</p>
    </div>
    <p>
      <b>If the notary has died or can no longer act:</b>
      ${states.map((one) => ` ${states.length > 1 ? `${stateName(one)}: ` : ''}${onDeath(one)}`)}
    </p>
    <p class="quiet">
      Each line is one signer on one document: line 41.2 is the second act of entry 41. Times are local to the
      act, by the notary’s device. An entry is never changed; a correction is dated and added beneath it. The
      receipt is Sealbook’s signed statement that the records reached it in this order. Its code can be
      checked against an archive of this journal. If this journal is found, tell the office that commissions
      notaries in ${listInWords(states.map(stateName), 'or')}.
    </p>
  </div>`;
}
