import { addToFindings, noFindings, type Findings } from './findings';
import { readLedger, readUncovered } from './read-stored';
import { stillEncrypted, verifyLedger, verifyRecords, type Checking } from './verify-ledger';
import { EMPTY_LEDGER } from '../../formats/ledger/chain';
import type { JournalSource } from '../../model/source';

export interface JournalCheck {
  /** Absent while there is no receipt. */
  findings?: Findings;
  /** Records that no receipt covers yet. They are checked against their own hashes alone. */
  uncovered: number;
}

/** Checks the journal as the phone or the server holds it. Rejects with the first `Fault`. */
export async function checkJournal(source: JournalSource, checking: Checking): Promise<JournalCheck> {
  const receipt = await source.receipt();
  const findings = receipt && noFindings(receipt);
  if (findings) {
    const pages = readLedger(source, EMPTY_LEDGER, receipt.position);
    await verifyLedger(
      checking,
      { receipt, pages, images: source.images },
      await source.serverKeys(),
      (item, record) => addToFindings(findings, item, record),
    );
  }

  let uncovered = 0;
  for await (const page of readUncovered(source, receipt ?? EMPTY_LEDGER)) {
    checking.report({ step: 'Checking the newest entries', done: 1, total: 1 });
    const unchecked = await verifyRecords(checking, source, page);
    if (unchecked) throw stillEncrypted(unchecked);
    uncovered += page.length;
  }
  return { findings, uncovered };
}
