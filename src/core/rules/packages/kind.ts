import type { DocumentKind } from '../../model/vocabulary';
import { plainWords } from '../typing/plain-words';

const POWER_OF_ATTORNEY = /\b(powers? of (attorney|atty)|[dlms]?poa)\b/;
const REAL_PROPERTY = [
  /\b(deeds?|quit ?claim|reconveyance|easement|homestead|lis pendens|real (property|estate))\b/,
  /\b(mortgages?|security instrument|subordination|loan modification|assignment of rents)\b/,
  /\b(joint tenant|memorandum of lease)\b|^dot$/,
  /^(?!.*\b(vehicle|auto|car|boat|vessel)\b).*\bliens?\b/,
];

/** A guess from the title, which the notary can change. It decides when a thumbprint is asked for. */
export function suggestKind(title: string): DocumentKind {
  const words = plainWords(title);
  if (POWER_OF_ATTORNEY.test(words)) return 'power_of_attorney';
  return REAL_PROPERTY.some((sign) => sign.test(words)) ? 'real_property' : 'other';
}
