import { commonDocumentCalled } from './common-titles';
import { suggestKind } from './kind';
import type { ActType } from '../../model/vocabulary';
import { anyOf, plainWords } from '../typing/plain-words';

/** The first that fits wins: an affidavit about a deed is still sworn. */
const SIGNS: [RegExp, ActType][] = [
  [
    anyOf('affidavits?|aff|afft|affid|sworn|jurat|jurada|under oath|verified|by (document )?custodian'),
    'jurat',
  ],
  [anyOf('(certified|true|attested) copy|copy certification'), 'copy_cert'],
  [anyOf('oath'), 'oath'],
  [anyOf('acknowledge?ment|agreement|contract|assignment|lease|trust|bill of sale'), 'acknowledgment'],
];

/** The act that a document of this title usually takes, whatever else is in the entry. */
export function usualActType(title: string): ActType | undefined {
  const words = plainWords(title);
  const named = commonDocumentCalled(words)?.actType ?? SIGNS.find(([sign]) => sign.test(words))?.[1];
  return named ?? (suggestKind(title) === 'other' ? undefined : 'acknowledgment');
}
