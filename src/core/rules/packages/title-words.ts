import { anyOf, plainWords } from '../typing/plain-words';

// No list of names is ever whole, so this lists what is not one: any other word may name somebody.

const WORDS = new Set(
  `a and as at by for from in non of on or the to under upon with
  absentee acceptance account acknowledgement acknowledgment addendum address adoption advance affidavit
  affirmation agent agreement amended amendment annuity apostille application appointment assignment attestation
  attorney authority authorization auto automobile background ballot bank beneficiary benefit birth boat borrower
  business buyer cancel cancellation care caregiver certificate certification certified change check citizenship
  claim closing codicil commencement completion compliance conditional consent conservatorship construction contract
  contractor conveyance copy corporate correction corrective custodian custody death debt declaration deed default
  deposition designation diploma directive disclosure distribution divorce dmv document domestic domicile dot dpoa
  driver duplicate durable easement employment enrollment equity error escrow estate estoppel exemption extension
  fact family final financial firpta forgery form fraud general gift guarantee guaranty guardian guardianship
  harmless health healthcare heirship heloc hipaa hold home homeowner homestead identification identity immigration
  income indemnity insurance interspousal invitation irrevocable joint landlord lease letter liability license lieu
  limited living loan loss lost marital marriage medical memorandum modification mortgage mortgagor motor name note
  notice oath occupancy odometer office omission operating owner ownership parent parental partial partnership
  passport paternity payment payoff pension permission permit personal petition poa postnuptial power prenuptial
  progress promissory proof property proving proxy purchase qcd quit quitclaim real receipt reconveyance record
  refinance registration release rental repossession request residence residency resolution retirement reverse
  revocable revocation right sale satisfaction school security self seller separation service settlement signature
  single small special sponsorship spousal spouse statement status statutory student subordination substitution
  successor support survey survivorship sworn tax temporary tenant title transcript transfer translation travel
  trust trustee unclaimed unconditional vehicle verification vessel visa waiver warranty withdrawal witness
  autorizacion carta de declaracion jurada notarial permiso poder viaje`.split(/\s+/),
);

/** Will, Grant, Bill, Lien and Minor are names except in these, and a number is somebody's unless it is a form's. */
const PHRASES = new RegExp(
  anyOf(
    'grant deed|bill of sale|(last|living|pour over) will( (and )?testament)?|^will$',
    '(release of|mechanics|vendors|no) lien|lien (release|waiver)|minor (travel|child)|a minor',
    'form ([a-z]{1,3} )?\\d{1,4}( [a-z])?|(i|n|w|ds|ps|ss) \\d{1,4}|\\d(st|nd|rd|th)',
  ),
  'g',
);

/** Whatever follows these is a person. */
const BEFORE_A_NAME =
  /\b((guardianship|conservatorship|adoption|custody|estate|will|testament|trust) of|(attorney|poa) (of|for|from|to)) (?!(a minor|health ?care|(real )?(property|estate))\b)(.*)/;

/** Takes words as `plainWords` leaves them. One in a `phrase` would be a name anywhere else. */
export function titleWordKinds(words: string[]): ('common' | 'phrase' | 'private')[] {
  const title = words.join(' ');
  const outsidePhrases = title.replace(PHRASES, (phrase) => phrase.replace(/\S/g, '')).split(' ');
  const nameStart = words.length - (BEFORE_A_NAME.exec(title)?.at(-1)?.split(' ').length ?? 0);
  return words.map((word, at) => {
    if (at >= nameStart) return 'private';
    if (!outsidePhrases[at]) return 'phrase';
    return WORDS.has(word) || WORDS.has(word.replace(/s$/, '')) ? 'common' : 'private';
  });
}

/** The words of a title that may name a person, a business or an address. */
export function privateWordsOf(title: string): string[] {
  const words = plainWords(title).split(' ').filter(Boolean);
  const kinds = titleWordKinds(words);
  return words.filter((_, at) => kinds[at] === 'private');
}
