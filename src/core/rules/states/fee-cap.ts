import { rulesOf } from './table';
import type { EntryDocument } from '../../model/entry';
import type { ActType } from '../../model/vocabulary';

export function actCapCents(code: string, actType: ActType): number | undefined {
  if (actType === 'copy_cert' || actType === 'other') return undefined;
  const cap = rulesOf(code)?.feeCap;
  return typeof cap === 'object' ? cap[actType === 'affirmation' ? 'oath' : actType] : cap;
}

/** The most that these acts may cost together. Undefined where any of them has no known cap. */
export function feeCapCents(
  code: string,
  documents: Pick<EntryDocument, 'actType' | 'kind' | 'signerIds'>[],
): number | undefined {
  let total = 0;
  for (const { actType, signerIds } of documents) {
    const cap = actCapCents(code, actType);
    if (cap === undefined) return undefined;
    total += cap * signerIds.length;
  }
  if (total === 0) return undefined;

  const closing = documents.some(({ kind }) => kind === 'real_property');
  return closing ? Math.max(total, rulesOf(code)?.closingFee ?? 0) : total;
}
