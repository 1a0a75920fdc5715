import { parseLine } from './text';
import { readCommission } from '../../account/typed-commission';
import { formOf, readForm, withPending } from '../packages/package-form';
import { parseFieldName } from '../template/editing';

const READERS = {
  'an entry’s field': (typed) => parseLine(typed).value,
  'a notary’s name': (fullName) => readCommission({ fullName, state: 'CA' }).commission?.fullName,
  'a document’s title': (typed) => readForm(withPending(formOf(), typed), []).content.documents[0].title,
  'a package’s name': (name) => readForm({ name, rows: [], pending: '' }, []).content.name,
  'a field’s name': (typed) => parseFieldName(typed, []).value,
};

describe.each(Object.entries(READERS))('%s', (_name, read) => {
  test('keeps what the notary meant', () => {
    expect(read('Mª José, 12½ Oak™')).toBe('Mª José, 12½ Oak™');
  });

  test('loses what a paste brought along', () => {
    expect(read('\u200E Ｏａｋ\u00A0 O\uFB03ce\u200B ')).toBe('Oak Office');
  });
});
