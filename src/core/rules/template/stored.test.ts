import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { differencesOf, sharedPartOf, wholeTemplate } from './stored';
import contents from '../../../../dev/fixtures/1.0/contents.json';
import { templates } from '../../model/template';
import { templateFor } from '../states';

const { template: released } = contents.journal.settings;
const own = (scope) => ({ key: randomUUID(), label: scope, scope, enabled: true, required: false });
const keysOf = (fields) => fields.map(({ key }) => key);

test('a template from release 1.0 gains the new fields as its state has them, and keeps its own', () => {
  const whole = wholeTemplate('TX', [], released);
  expect(whole).toContainEqual(expect.objectContaining({ key: 'grantee', enabled: true, required: true }));
  expect(whole).toContainEqual(expect.objectContaining({ key: 'oathGiven', enabled: false }));
  expect(sharedPartOf(whole)).toEqual(released);
});

test('in any order and state, a template shares nothing that release 1.0 lacks, and comes back the same', () => {
  const perSigner = own('signer');
  const fields = [...templateFor('NV'), own('document'), perSigner];
  const orders = fc.shuffledSubarray(fields, { minLength: fields.length });
  const property = fc.property(orders, fc.constantFrom('NV', 'TX', 'PA', 'IL'), (whole, state) => {
    const shared = sharedPartOf(whole);
    expect(keysOf(shared).filter((key) => !keysOf(released).includes(key))).toEqual([perSigner.key]);
    expect(wholeTemplate(state, differencesOf(whole, state, shared), shared)).toEqual(whole);
    expect(wholeTemplate(state, differencesOf(whole, state))).toEqual(whole);
  });
  fc.assert(property, { seed: 3, numRuns: 50 });
});

test('a field stays when a phone on release 1.0 removes the one before it', () => {
  const [removed, kept] = [own('entry'), own('document')];
  const whole = [...templateFor('CA'), removed, kept];
  const shared = sharedPartOf(whole);
  expect(wholeTemplate('CA', differencesOf(whole, 'CA', shared), shared.slice(0, -1))).toEqual([
    ...templateFor('CA'),
    kept,
  ]);
});

test('a later release’s field is not taken for one of the notary’s own', () => {
  const { CA } = templates.parse({ CA: [{ ...own('signer'), key: 'pronouns' }] });
  expect(wholeTemplate('CA', CA)).toEqual(templateFor('CA'));
});
