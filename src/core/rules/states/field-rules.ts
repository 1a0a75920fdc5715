import { rulesOf } from './table';
import { fieldInWords, listInWords, partInWords, sentences } from './wording';
import { isBuiltIn, type BuiltInKey, type Template, type TemplateField } from '../../model/template';

const PRINTED_ON_AN_ID: BuiltInKey[] = ['address', 'dob', 'idNumber'];

/** What a state says about one field of the template. */
export function fieldRule(code: string, key: string) {
  const {
    requires = [],
    wantsIfAny = [],
    bars = [],
    partial = [],
    unconfirmed = [],
    needsThumbprint,
  } = rulesOf(code) ?? {};
  const among = (keys: BuiltInKey[]) => keys.some((listed) => listed === key);
  const pictures = (keys: BuiltInKey[]) =>
    key === 'idPhoto' && keys.some((listed) => PRINTED_ON_AN_ID.includes(listed));
  const barred = among(bars) || pictures([...bars, ...partial]);
  return {
    required: among(requires),
    wanted: among([...requires, ...wantsIfAny]),
    requiredForDeeds: key === 'thumbprint' && !!needsThumbprint,
    barred,
    partial: among(partial),
    unconfirmed: !barred && (among(unconfirmed) || pictures(unconfirmed)),
  };
}

export function recordsTooMuch(code: string, { key, enabled, partial }: TemplateField): boolean {
  const rule = fieldRule(code, key);
  return enabled && (rule.barred || (rule.partial && !partial));
}

/** Each confirmed rule that a field, set this way, goes against. */
export function rulesBrokenBy(code: string, { key, enabled, required, partial }: TemplateField): string[] {
  const state = rulesOf(code)?.name;
  if (!state || !isBuiltIn(key)) return [];

  const rule = fieldRule(code, key);
  const field = fieldInWords(key);
  const barredDetail = key === 'idPhoto' ? 'some of what an ID photo shows' : `a signer’s ${field}`;
  return [
    rule.barred && enabled && `${state} does not allow ${barredDetail} in a journal.`,
    rule.partial && enabled && !partial && `${state} allows only ${partInWords(key)}.`,
    rule.requiredForDeeds && !enabled && `${state} requires a thumbprint for deeds and powers of attorney.`,
    rule.wanted && !enabled && `${state} requires a journal to record the ${field}.`,
    rule.required && !required && `${state} requires the ${field}, and an optional field can be left blank.`,
    rule.required && !rule.partial && partial && `${state} asks for the ${field}, not just a part of it.`,
  ].filter((broken) => typeof broken === 'string');
}

/** The first rule that a change to the template newly goes against. */
export function ruleBrokenByChange(code: string, before: Template, after: Template): string | undefined {
  const brokenBy = (template: Template) => template.flatMap((field) => rulesBrokenBy(code, field));
  const accepted = brokenBy(before);
  return brokenBy(after).find((rule) => !accepted.includes(rule));
}

/** How a template differs from the state's rules, with what is forbidden first. */
export function conflictInWords(code: string, template: Template): string | undefined {
  const rules = rulesOf(code);
  const atOdds = template.filter((field) => rulesBrokenBy(code, field).length > 0);
  if (!rules || atOdds.length === 0) return undefined;

  const named = (fields: TemplateField[]) =>
    listInWords(fields.flatMap(({ key }) => (isBuiltIn(key) ? fieldInWords(key) : [])));
  const excess = named(atOdds.filter((field) => recordsTooMuch(code, field)));
  const lacking = named(atOdds.filter((field) => !recordsTooMuch(code, field)));
  return sentences(
    excess && `Your template records more than ${rules.name} allows: the ${excess}.`,
    lacking &&
      `${excess ? 'It' : 'Your template'} asks for less than ${rules.name} requires: the ${lacking}.`,
  );
}
