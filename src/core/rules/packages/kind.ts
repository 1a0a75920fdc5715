import { commonDocumentCalled } from './common-titles';
import type { DocumentKind } from '../../model/vocabulary';
import { anyOf, plainWords } from '../typing/plain-words';

const POWER_OF_ATTORNEY = anyOf(
  '(powers?|pwr) (of )?(attorney|attny|atty)|(d|f|g|l|m|s|gd|hc)?poa(hc)?|p o a',
  'poder(es)?|procuration|procuracao|procura|[a-z]*vollmacht',
);

/** These pass an interest in land, or charge it. */
const CONVEYANCE = anyOf(
  'deeds?|quit ?claim|conveyance|interspousal|easements?|right of way|land contract|lot line',
  'mortgages?|security instrument|assignment of (leases and )?rents|(oil|gas|mineral|ground) lease',
  'qcd|[sg]wd|wdvl|aitd|mtge?|escrituras?|hipoteca',
);

/** These are recorded against land, and have no grantee. */
const AFFECTS_LAND = anyOf(
  'reconveyance|full recon|homestead|lis pendens|real (property|estate)|subordination|snda',
  'loan mod(ification)?|memorandum of (lease|option)|cc (and )?rs|restrictive covenants?|(parcel|tract) map',
  'joint tenan(t|cy)|(death|change|substitution|sub) (of )?(co ?|successor )?(trustee|ttee)s?',
  'death (of )?(spouse|grantor|trustor|settlor|transferor|life tenant|jt)',
  'aff(idavit|t)? (of )?(successor trustee|surviving spouse)',
  'notice of (completion|cessation|commencement|default|non ?responsibility|trustees sale)',
);

/** Each also stands for something else, such as the Department of Transportation or a man's name. */
const SHORT_FOR_A_DEED = anyOf('dot|d o?t|td|gd|wd|qc|itd|r?todd');
const ABOUT_A_LOAN = anyOf(
  'heloc|home equity|\\d(st|nd|rd|th)|first|second|third|junior|senior|purchase|refi(nance)?|loan|lender',
  'construction|reverse|hecm|hud|fha|(short|long) form|riders?|assignment|modification|release|note',
);

const LIEN = anyOf('liens?');
const VEHICLE = anyOf('vehicles?|auto(mobile)?|car|truck|motorcycle|boat|vessel|dmv|vin|odometer');

const HINT_OF_LAND = anyOf('property|land|lease|house|home|condo(minium)?|parcel|lot|acres?|heirship|escrow');
const CHANGES_HANDS = anyOf('transfer|title|vesting|grant|assignment');
const NEITHER = anyOf(
  'passport|travel|visa|immigration|citizenship|i 9|school|student|enrollment|diploma|transcript',
  'minor|parental|child|custody|adoption|guardianship|paternity|birth|marriage|name|signature|identity',
  'medical|health ?care|hipaa|physical|drug|employment|background|pension|retirement|401 ?k|insurance',
  'last will|codicil|oath|deposition|compliance|errors (and )?omissions|e o|occupancy|patriot act|w 9',
);

/** What the notary has said of titles that the app did not know, by `plainWords` of the title. */
export type KindAnswers = Record<string, DocumentKind>;

/** Undefined for a title that could be anything: where the kind matters, ask. */
export function knownKind(title: string, answers: KindAnswers = {}): DocumentKind | undefined {
  const words = plainWords(title);
  const has = (sign: RegExp) => sign.test(words);
  if (Object.hasOwn(answers, words)) return answers[words];
  if (has(POWER_OF_ATTORNEY)) return 'power_of_attorney';
  if (has(CONVEYANCE) || has(AFFECTS_LAND)) return 'real_property';
  if (has(VEHICLE) && !has(HINT_OF_LAND)) return 'other';
  if (has(LIEN)) return 'real_property';

  // Calling a deed "other" would skip its thumbprint unasked, so any doubt leaves a title unknown.
  const mayBeLand = has(HINT_OF_LAND) || has(CHANGES_HANDS);
  if (has(NEITHER) || commonDocumentCalled(words)) return mayBeLand ? undefined : 'other';

  const standsAlone = !/\p{L}/u.test(words.replace(SHORT_FOR_A_DEED, ''));
  return has(SHORT_FOR_A_DEED) && (standsAlone || has(ABOUT_A_LOAN)) ? 'real_property' : undefined;
}

/** A guess from the title, which the notary can change. It decides when a thumbprint is asked for. */
export const suggestKind = (title: string): DocumentKind => knownKind(title) ?? 'other';

const ONLY_ABOUT_ONE = anyOf('affidavit|notice|subordination|substitution|reconveyance|release|satisfaction');

/** Whether a document conveys or charges land. A real property document does, unless its title says otherwise. */
export function conveysLand({ title, kind }: { title: string; kind: DocumentKind }): boolean {
  const words = plainWords(title);
  if (kind !== 'real_property' || ONLY_ABOUT_ONE.test(words)) return false;
  return CONVEYANCE.test(words) || !AFFECTS_LAND.test(words);
}
