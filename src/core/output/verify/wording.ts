import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { ClockGap, Findings } from './findings';
import { nameOfRecord } from './verify-ledger';
import { formatCount, formatHex, formatMomentOn } from '../../model/display';
import { newerRecords } from '../../model/unread';
import type { Clock } from '../../ports/clock';
import { formatDateRange } from '../../rules/typing/date-range';
import { commissionLine } from '../print/commission';

// The same words on the phone, on the viewer's page and in the terminal.

export const WHAT_IT_PROVES =
  'Every entry, correction and image is as Sealbook received it, in the same order, and none is missing up to the receipt.';

/** The viewer's page for anyone who is handed an archive. */
export const verifyAddress = (viewerUrl: string): string => `${new URL(viewerUrl).origin}/verify`;

export const WHAT_IT_CANNOT_PROVE =
  'A receipt does not prove who the notary is, when an act took place, or that an entry is true. It says nothing of entries made after it. To see that none of those is missing, check against a newer receipt.';

export const WHY_CLOCKS_DIFFER =
  'A late arrival is expected after work without a signal. A device’s clock can also be wrong, or be changed.';

export const uncoveredNote = (count: number): string =>
  `The receipt does not cover ${formatCount(count, 'entry or correction', 'entries or corrections')} that had not synced.`;

export function factsOf(findings: Findings): { label: string; value: string }[] {
  const { entries, corrections, images, newer } = findings;
  const contents = [
    formatCount(entries, 'entry', 'entries'),
    formatCount(corrections, 'correction'),
    formatCount(images, 'image'),
  ];
  return [
    ...[...findings.notaries.values()].map((notary) => ({ label: 'Notary', value: commissionLine(notary) })),
    { label: 'Contents', value: contents.join(', ') },
    { label: 'Dates', value: formatDateRange(findings.dates) },
    ...(newer > 0
      ? [{ label: 'Verified, but not read', value: `${newerRecords(newer)}. Update to read everything.` }]
      : []),
  ];
}

export function receiptFacts(
  { receipt, lastReceivedAt }: Findings,
  clock: Clock,
): { label: string; value: string }[] {
  return [
    ...(lastReceivedAt ? [{ label: 'Last received', value: formatMomentOn(clock, lastReceivedAt) }] : []),
    { label: 'Receipt code', value: formatHex(receipt.link) },
    { label: 'Server key', value: receipt.keyId },
    { label: 'Journal ID', value: receipt.notaryId },
  ];
}

export function describeGap(gap: ClockGap): string {
  const span = formatDistanceStrict(0, gap.delayMs);
  return `${nameOfRecord(gap)} reached the server ${span} ${gap.delayMs > 0 ? 'after' : 'before'} the time on it.`;
}
