import { hash } from 'node:crypto';

import { linkInput, type LedgerItem } from '../../src/core/formats/ledger/chain';
import type { EntryUpload, OtherUpload } from '../../src/core/formats/wire/journal';
import { Refusal } from '../refusal';
import type { JournalHead, NewItem } from './store';

/** One with no `seq` is listed under the last number given. */
export type Submission = (EntryUpload & { kind: 'entry' }) | (OtherUpload & { seq?: number });

export const locked = (details?: object) =>
  new Refusal(
    'immutable',
    'What was submitted can’t be changed or removed. Add a correction instead.',
    details,
  );

export const numberTaken = (id: string, nextSeq: number) =>
  new Refusal('seq_taken', `The next free number is ${nextSeq}.`, { id, nextSeq });

/** Decides what submissions do to a ledger: `items` answers each of them, and `added` are those to store. */
export function extendLedger(from: JournalHead, known: LedgerItem[], submissions: Submission[], at: Date) {
  const receivedAt = at.toISOString();
  const added: NewItem[] = [];
  let head = from;

  const items = submissions.map((submission): LedgerItem => {
    const { kind, id, seq = head.nextSeq - 1 } = submission;
    const stored = known.find((item) => item.id === id);
    if (stored) {
      const sameEntry = kind !== 'correction' || stored.seq === seq;
      if (stored.kind !== kind || stored.hash !== submission.hash || !sameEntry) throw locked({ id });
      return stored;
    }

    const { nextSeq } = head;
    if (kind === 'entry' && seq !== nextSeq) throw numberTaken(id, nextSeq);
    const position = head.position + 1;
    const item = { position, kind, id, seq, hash: submission.hash, receivedAt };
    const link = hash('sha256', linkInput(head.link, item));
    head = { position, link, nextSeq: kind === 'entry' ? nextSeq + 1 : nextSeq };
    added.push({ ...submission, seq, position, receivedAt, link });
    return { ...item, link };
  });

  return { items, added, head };
}
