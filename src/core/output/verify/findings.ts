import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LedgerItem, Receipt } from '../../formats/ledger/chain';
import type { Commission, JournalRecord } from '../../model/entry';
import { imagesOf } from '../../model/parts';

/** A day's work without a signal is ordinary. */
const LONG_DELAY_MS = millisecondsInDay;
/** Nothing can arrive before it is made, so here only a clock's drift is excused. */
const CLOCK_DRIFT_MS = 10 * millisecondsInMinute;

export interface ClockGap extends Pick<LedgerItem, 'kind' | 'seq'> {
  /** The server's time less the device's. */
  delayMs: number;
}

/** What a verified journal holds. */
export interface Findings {
  receipt: Receipt;
  /** The newest commission under each name that the entries carry. */
  notaries: Map<string, Commission>;
  entries: number;
  corrections: number;
  images: number;
  dates: { from?: string; to?: string };
  lastReceivedAt?: string;
  clockGaps: ClockGap[];
}

export const noFindings = (receipt: Receipt): Findings => ({
  receipt,
  notaries: new Map(),
  entries: 0,
  corrections: 0,
  images: 0,
  dates: {},
  clockGaps: [],
});

export function addToFindings(
  findings: Findings,
  { kind, seq, receivedAt }: LedgerItem,
  record: JournalRecord,
) {
  const delayMs =
    Date.parse(receivedAt) - Date.parse(record.kind === 'entry' ? record.submittedAt : record.createdAt);
  if (delayMs > LONG_DELAY_MS || delayMs < -CLOCK_DRIFT_MS) findings.clockGaps.push({ kind, seq, delayMs });
  findings.lastReceivedAt = receivedAt;
  if (record.kind === 'correction') {
    findings.corrections++;
    return;
  }

  const { localDate, commission } = record;
  const { from = localDate, to = localDate } = findings.dates;
  findings.dates = { from: localDate < from ? localDate : from, to: localDate > to ? localDate : to };
  findings.notaries.set(commission.fullName, commission);
  findings.entries++;
  findings.images += imagesOf(record).length;
}
