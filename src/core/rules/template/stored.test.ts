import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { splitTemplate, wholeTemplate } from './stored';
import contents from '../../../../dev/fixtures/1.0/contents.json';
import { templateFor } from '../states';

const { template: released } = contents.journal.settings;
const own = (scope) => ({ key: randomUUID(), label: scope, scope, enabled: true, required: false });
const keysOf = (fields) => fields.map(({ key }) => key);

test('a template from release 1.0 gains the new fields as its state has them, and keeps its own', () => {
  const whole = wholeTemplate({ template: released, templateAdditions: [] }, 'TX');
  expect(whole).toContainEqual(expect.objectContaining({ key: 'grantee', enabled: true, required: true }));
  expect(whole).toContainEqual(expect.objectContaining({ key: 'oathGiven', enabled: false }));
  expect(splitTemplate(whole).template).toEqual(released);
});

test('in any order, a template is stored with nothing that release 1.0 lacks, and comes back the same', () => {
  const perSigner = own('signer');
  const fields = [...templateFor('NV'), own('document'), perSigner];
  const property = fc.property(fc.shuffledSubarray(fields, { minLength: fields.length }), (whole) => {
    const stored = splitTemplate(whole);
    expect(keysOf(stored.template).filter((key) => !keysOf(released).includes(key))).toEqual([perSigner.key]);
    expect(wholeTemplate(stored, 'TX')).toEqual(whole);
  });
  fc.assert(property, { seed: 3, numRuns: 50 });
});

test('a field stays when a phone on release 1.0 removes the one before it', () => {
  const [removed, kept] = [own('entry'), own('document')];
  const { template, templateAdditions } = splitTemplate([...templateFor('CA'), removed, kept]);
  expect(wholeTemplate({ template: template.slice(0, -1), templateAdditions }, 'CA')).toEqual([
    ...templateFor('CA'),
    kept,
  ]);
});

test('a later release’s field is not taken for one of the notary’s own', () => {
  const { template, templateAdditions } = splitTemplate(templateFor('CA'));
  const later = { ...own('signer'), key: 'pronouns', after: 'signerName' };
  expect(wholeTemplate({ template, templateAdditions: [...templateAdditions, later] }, 'CA')).toEqual(
    templateFor('CA'),
  );
});
