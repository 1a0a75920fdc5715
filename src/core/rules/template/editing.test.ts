import { templateFor } from '../states';
import { hasRoomForField, parseFieldName, withFieldChanged } from './editing';
import { ruleBrokenByChange } from '../states/field-rules';

const changed = (key, change) =>
  withFieldChanged(templateFor('UT'), key, change).find((field) => field.key === key);

test.each(['signerName', 'documentTitle'])('%s stays on and required', (key) => {
  expect(changed(key, { enabled: false, required: false })).toMatchObject({ enabled: true, required: true });
});

test('a field that is off is not required, and one recorded whole has no partial mark', () => {
  expect(changed('idNumber', { enabled: false })).toMatchObject({ required: false, partial: true });
  expect(changed('idNumber', { partial: false })).not.toHaveProperty('partial');
});

test.each([
  ['TX', 'idNumber', { enabled: true }, 'Texas does not allow a signer’s ID number in a journal.'],
  ['UT', 'idPhoto', { enabled: true }, 'Utah does not allow some of what an ID photo shows in a journal.'],
  ['PA', 'idNumber', { partial: false }, 'Pennsylvania allows only the last four digits of an ID number.'],
  ['IL', 'address', { partial: false }, 'Illinois allows only the city and state of an address.'],
  ['CA', 'fees', { enabled: false }, 'California requires a journal to record the fees.'],
  [
    'CA',
    'fees',
    { required: false },
    'California requires the fees, and an optional field can be left blank.',
  ],
  ['AZ', 'thumbprint', { enabled: false }, 'Arizona requires a thumbprint for deeds and powers of attorney.'],
  ['NY', 'thumbprint', { enabled: false }, undefined],
  ['CA', 'idNumber', { partial: true }, 'California asks for the ID number, not just a part of it.'],
  ['CA', 'idPhoto', { enabled: true }, undefined],
  ['PA', 'idNumber', { enabled: false }, undefined],
  ['MS', 'idNumber', { enabled: true }, undefined],
])('in %s, changing %s to %j goes against: %s', (code, key, change, rule) => {
  const preset = templateFor(code);
  expect(ruleBrokenByChange(code, preset, withFieldChanged(preset, key, change))).toBe(rule);
});

test('a rule that the notary has overruled is not raised again', () => {
  const overruled = withFieldChanged(templateFor('TX'), 'idNumber', { enabled: true });
  const required = withFieldChanged(overruled, 'idNumber', { required: true });
  expect(ruleBrokenByChange('TX', overruled, required)).toBeUndefined();
});

test.each([
  ['  Loan   number ', { value: 'Loan number' }],
  [' ', { error: 'Give the field a name.' }],
  ['PHONE', { error: 'There is already a field named Phone.' }],
  ['n'.repeat(201), { error: 'Use at most 200 characters.' }],
])('a field’s name is tidied or refused (%#)', (typed, reading) => {
  expect(parseFieldName(typed, templateFor('CA'))).toEqual(reading);
});

test('there is room for thirty fields of the notary’s own', () => {
  const withOwn = (count) =>
    templateFor(
      'CA',
      Array.from({ length: count }, (_, index) => ({ key: `own ${index}` })),
    );
  expect([29, 30].map(withOwn).map(hasRoomForField)).toEqual([true, false]);
});
