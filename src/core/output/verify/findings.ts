import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LedgerItem, Receipt } from '../../formats/ledger/chain';
import type { Decoded } from '../../formats/records/decode';
import type { Commission } from '../../model/entry';
import { imagesNamedBy } from '../../model/record-bytes';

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
  /** The newest commission under each name and state that the entries carry. */
  notaries: Map<string, Commission>;
  entries: number;
  corrections: number;
  images: number;
  /** Records that were verified without being understood. */
  newer: number;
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
  newer: 0,
  dates: {},
  clockGaps: [],
});

export function addToFindings(findings: Findings, { kind, seq, receivedAt }: LedgerItem, decoded: Decoded) {
  const { record } = decoded;
  if (kind === 'entry') findings.entries++;
  if (kind === 'correction') findings.corrections++;
  findings.images += imagesNamedBy(decoded).length;
  findings.lastReceivedAt = receivedAt;
  if (!record) return void findings.newer++;

  const delayMs =
    Date.parse(receivedAt) - Date.parse(record.kind === 'entry' ? record.submittedAt : record.createdAt);
  if (delayMs > LONG_DELAY_MS || delayMs < -CLOCK_DRIFT_MS) findings.clockGaps.push({ kind, seq, delayMs });
  if (record.kind === 'correction') return;

  const { localDate, commission } = record;
  const { from = localDate, to = localDate } = findings.dates;
  findings.dates = { from: localDate < from ? localDate : from, to: localDate > to ? localDate : to };
  findings.notaries.set(`${commission.state} ${commission.fullName}`, commission);
}
