import { dutiesInWords, parseState, rulesOf, stateNamed, STATES, templateFor } from '.';
import { conflictInWords, fieldRule } from './field-rules';
import { paperBookNotice, rulesInWords } from './summary';
import { template as templateSchema } from '../../model/template';

const presetOf = (code) => Object.fromEntries(templateFor(code).map((field) => [field.key, field]));
const statesWhere = (holds) => Object.keys(STATES).filter(holds).sort().join(' ');

test('the table has the 50 states and the District of Columbia, and nothing else answers', () => {
  expect(Object.keys(STATES)).toHaveLength(51);
  expect(rulesOf('constructor')).toBeUndefined();
});

describe.each(Object.entries(STATES))('%s', (code, rules) => {
  const { requires = [], bars = [], partial = [], unconfirmed = [] } = rules;

  test('has a citation, a date and a link', () => {
    expect(rules.citation).toMatch(/\d/);
    expect(rules.checked).toMatch(/^\d{4}-\d\d$/);
    expect(new URL(rules.link).hostname).toMatch(/\.(gov|us|org|com)$/);
  });

  test('has a preset that keeps every rule', () => {
    const preset = presetOf(code);
    for (const key of requires) expect(preset[key]).toMatchObject({ enabled: true, required: true });
    for (const key of [...bars, ...unconfirmed, 'idPhoto', 'dob'])
      expect(preset[key]).toMatchObject({ enabled: false, required: false });
    for (const key of partial) expect(preset[key].partial).toBe(true);
    // A signer may have no thumb.
    expect(preset.thumbprint.required).toBe(false);
    expect(conflictInWords(code, templateSchema.parse(templateFor(code)))).toBeUndefined();
  });

  test('is read from its code and its name', () => {
    expect(parseState(code.toLowerCase()).value).toBe(code);
    expect(parseState(` ${rules.name.toUpperCase()} `).value).toBe(code);
  });

  test('is summed up in whole sentences', () => {
    const lines = Object.values({ ...rulesInWords(rules), ...dutiesInWords(code) }).filter(Boolean);
    expect(lines.length).toBeGreaterThan(0);
    for (const line of lines) expect(line).toMatch(/^(?!.*(undefined|NaN| {2}))[A-Z].*\.$/);
  });
});

test('the presets leave out what is, or may be, forbidden', () => {
  expect(statesWhere((code) => !presetOf(code).idNumber.enabled)).toBe('CO IL MS MT OR TX');
  expect(statesWhere((code) => presetOf(code).idNumber.partial)).toBe('PA UT');
  expect(statesWhere((code) => presetOf(code).address.partial)).toBe('IL');
  expect(statesWhere((code) => !presetOf(code).thumbprint.enabled)).toBe('CO IL MT PA TX');
});

test('an ID photo is barred wherever something that it shows is', () => {
  expect(statesWhere((code) => fieldRule(code, 'idPhoto').barred)).toBe('IL MT PA TX UT');
  expect(statesWhere((code) => fieldRule(code, 'idPhoto').unconfirmed)).toBe('CO MS OR');
});

test('a new preset keeps the notary’s own fields, and nothing of the old state', () => {
  const own = { key: 'own', label: 'Loan number', scope: 'entry', enabled: true, required: true };
  expect(templateFor('TX', [own, ...templateFor('UT')])).toEqual([...templateFor('TX'), own]);
});

test('a template from another state is named as being at odds', () => {
  expect(conflictInWords('TX', templateFor('CA'))).toBe(
    'Your template records more than Texas allows: the ID number and thumbprint. It asks for less than Texas requires: the address, document date, grantee, original grantee and county of the land.',
  );
  expect(conflictInWords('CA', templateFor('MT'))).toBe(
    'Your template asks for less than California requires: the ID number, ID issuer and thumbprint.',
  );
});

test('the paper book is announced where it is required, and doubted where that is unsettled', () => {
  const noticed = (words) => statesWhere((code) => paperBookNotice(STATES[code])?.title.includes(words));
  expect(noticed('requires')).toBe('AZ HI MO NV UT WA');
  expect(noticed('may still')).toBe('CA KS RI');
});

test('what is unconfirmed is never summed up as a rule', () => {
  expect(rulesInWords(STATES.MS)).toMatchObject({
    barred: '',
    unconfirmed: expect.stringContaining('ID number'),
  });
  expect(rulesInWords(STATES.IL).barred).not.toMatch(/signature/);
  expect(rulesInWords(STATES.IL).unconfirmed).toMatch(/signing on a screen/);
  expect(rulesInWords(STATES.LA)).toMatchObject({
    journal: expect.stringContaining('could not confirm'),
    fees: '',
  });
});

test.each([
  ['OK', /^A journal is optional for paper/],
  ['GA', /^A journal is required when a customer files their own deed/],
  ['TN', /^A journal is required when you or your employer charge separately/],
  ['NV', /7 years after you leave office\.$/],
  ['UT', /at least 10 years\.$/],
])('%s says how far its duty to keep a journal reaches', (code, words) => {
  expect(rulesInWords(STATES[code])).toMatchObject({
    journal: expect.stringMatching(words),
    unconfirmed: '',
  });
});

test.each([
  ['D.C.', { value: 'DC' }],
  ['Washington, D.C.', { value: 'DC' }],
  ['washington', { value: 'WA' }],
  ['Calif.', { value: 'CA' }],
  ['W. Va.', { value: 'WV' }],
  ['N. Carolina', { value: 'NC' }],
  ['State of Texas', { value: 'TX' }],
  ['Washington State', { value: 'WA' }],
  ['TX - Texas', { value: 'TX' }],
  ['new  york (NY)', { value: 'NY' }],
  ['  ', { value: undefined }],
  ['Miss.', { error: 'That could be Mississippi or Missouri.' }],
  ['TE', { error: expect.stringContaining('two-letter code') }],
  ['...', { error: expect.stringContaining('two-letter code') }],
  ['Ontario', { error: expect.stringContaining('two-letter code') }],
])('the state typed as %j', (typed, reading) => expect(parseState(typed)).toEqual(reading));

test('a foreign place is not taken for a state that starts the same way', () => {
  expect(['India', 'indiana'].map(stateNamed)).toEqual([undefined, 'IN']);
});
