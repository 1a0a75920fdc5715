import { forState, type StateCode } from './table';
import { inSentence, listInWords, sentences } from './wording';
import { keysOf } from '../../lists';
import { ACT_TYPES, type ActType } from '../../model/vocabulary';

const EVERYWHERE: ActType[] = ['acknowledgment', 'jurat', 'oath', 'affirmation'];

/** Beyond those. Where a list is `partial`, the state may allow more. */
const ACTS: Partial<Record<StateCode, { also: ActType[]; partial?: true; note?: string }>> = {
  CA: {
    also: ['copy_cert', 'proof', 'protest', 'deposition'],
    note: 'You may certify a copy only of a power of attorney or of your journal.',
  },
  CO: { also: ['copy_cert', 'signature_witnessing'] },
  FL: { also: ['copy_cert', 'marriage', 'vin_check', 'safe_deposit'] },
  GA: { also: ['copy_cert', 'signature_witnessing'] },
  MO: { also: ['copy_cert', 'signature_witnessing', 'tangible_copy'] },
  MT: { also: ['fact_cert'], partial: true },
  NJ: { also: ['proof'], partial: true },
  NM: { also: ['copy_cert', 'signature_witnessing', 'protest'] },
  NV: { also: ['copy_cert', 'proof', 'marriage'], partial: true },
  NY: { also: ['proof', 'protest', 'deposition'] },
  OR: { also: ['copy_cert', 'signature_witnessing', 'protest'] },
  PA: { also: ['copy_cert', 'signature_witnessing', 'protest'] },
  TX: { also: ['copy_cert', 'proof', 'protest', 'deposition'] },
  VA: { also: ['copy_cert', 'deposition', 'fact_cert'] },
  WA: { also: ['copy_cert', 'signature_witnessing', 'protest', 'event_cert'] },
  WY: { also: ['copy_cert', 'signature_witnessing', 'protest', 'tangible_copy'] },
};

/** The acts to offer, with Other last. Where the state's whole list is not known, that is all of them. */
export function actsAllowed(code: string): ActType[] {
  const { also, partial } = forState(ACTS, code) ?? {};
  return also && !partial ? [...EVERYWHERE, ...also, 'other'] : keysOf(ACT_TYPES);
}

export function actsInWords(code: string): string {
  const { also, partial, note } = forState(ACTS, code) ?? {};
  const names = also?.map((act) => inSentence(ACT_TYPES[act]));
  return sentences(
    names && `Besides acknowledgments, jurats and oaths: ${listInWords(names)}.`,
    partial && 'There may be others.',
    note,
  );
}
