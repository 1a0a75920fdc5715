import { keepingPeriod } from './duties-in-words';
import { expiredIdRule } from './expired-id';
import type { StateRules } from './rules';
import { fieldInWords, listInWords, partInWords, sentences } from './wording';
import { groupBy } from '../../lists';
import { formatDate, formatMoney } from '../../model/display';
import type { Field } from '../../model/fields/shape';
import { BUILT_IN_FIELDS, type BuiltInKey } from '../../model/template';

const DUTIES = {
  required: 'A journal is required.',
  remote_only: 'A journal is optional for paper documents signed in person.',
  optional: 'A journal is recommended, but not required.',
  unconfirmed: 'We could not confirm whether a journal is required.',
};

const reach = ({ commissionsFrom }: StateRules) =>
  commissionsFrom && `This applies to commissions issued from ${formatDate(commissionsFrom)}.`;

/** Comes before all else, where an app cannot be the official journal, or may not be. */
export function paperBookNotice(rules: StateRules): { title: string; message: string } | undefined {
  if (rules.medium === 'paper') {
    const message = 'For paper documents, keep Sealbook beside your book, not in place of it.';
    return { title: `${rules.name} requires a paper journal`, message: sentences(reach(rules), message) };
  }
  if (rules.medium !== 'unsettled') return undefined;
  return {
    title: 'You may still need a paper journal',
    message: `It is not settled whether ${rules.name} accepts an app as your only journal. Ask before you put your book away.`,
  };
}

function recordingRule({ requires = [], wantsIfAny = [], others, proviso }: StateRules) {
  const named = (keys: BuiltInKey[]) => listInWords(keys.map(fieldInWords));
  const byOccasion = groupBy(requires, (key) => (BUILT_IN_FIELDS[key] as Field).only);
  return sentences(
    ...[...byOccasion].map(
      ([only, keys]) => `${only ? `For ${only}` : 'Besides the act itself'}, the ${named(keys)}.`,
    ),
    others && `Name ${others}.`,
    wantsIfAny.length && `Note the ${named(wantsIfAny)}, if there is one.`,
    proviso,
  );
}

function feeRule({ feeCap, furtherSignature, closingFee }: StateRules) {
  if (!feeCap) return '';
  const caps = Object.entries(typeof feeCap === 'number' ? { act: feeCap } : feeCap);
  return sentences(
    `At most ${listInWords(caps.map(([act, cap]) => `${formatMoney(cap)} per ${act}`))}.`,
    furtherSignature && `Each further signature on one acknowledgment adds ${formatMoney(furtherSignature)}.`,
    closingFee && 'Real estate transactions have caps of their own.',
  );
}

/** The state's rules in a few lines. Only the last topic holds anything unconfirmed. */
export function rulesInWords(rules: StateRules) {
  const { bars = [], partial = [], unconfirmed = [] } = rules;
  return {
    journal: sentences(
      rules.onlyWhen
        ? `A journal is required when ${rules.onlyWhen}.`
        : DUTIES[rules.journal ?? 'unconfirmed'],
      reach(rules),
      rules.medium === 'electronic' && 'It may be electronic.',
      rules.keepYears && `Keep it for ${keepingPeriod(rules)}.`,
    ),
    recorded: recordingRule(rules),
    barred: sentences(
      bars.length && `No ${listInWords(bars.map(fieldInWords), 'or')}.`,
      ...partial.map((key) => `Only ${partInWords(key)}.`),
    ),
    thumbprint: sentences(
      rules.needsThumbprint && 'Required for deeds, other real property documents and powers of attorney.',
    ),
    identity: sentences(
      rules.rejectsPersonalKnowledge && 'Knowing the signer personally is not enough.',
      rules.expiredId && expiredIdRule(rules.name, rules.expiredId),
    ),
    fees: feeRule(rules),
    unconfirmed: sentences(
      rules.unconfirmedNote,
      unconfirmed.length &&
        `As a precaution, the template starts without the ${listInWords(unconfirmed.map(fieldInWords))}.`,
    ),
  };
}
