import { dueDate, dutiesInWords, dutiesOf, STATES } from '.';

const statesWith = (duty) => Object.keys(STATES).filter((code) => dutiesOf(code)[duty]);

test.each([
  ['loss', 'MO', 'Tell the Secretary of State within 10 days. If it was stolen, tell the police too.'],
  ['loss', 'NV', 'Tell the Secretary of State and the police.'],
  ['loss', 'DC', 'Tell the Mayor promptly.'],
  [
    'loss',
    'FL',
    'Tell the Department of State and the police within 7 days. This rule is for a journal of online acts.',
  ],
  ['leaving', 'PA', 'Deliver the journal to the recorder of deeds within 30 days.'],
  // Missouri's ten years are not the notary's to serve once the journal is handed in.
  ['leaving', 'MO', 'Deliver the journal to the Secretary of State within 30 days.'],
  [
    'leaving',
    'HI',
    'Keep the journal for at least 10 years. Tell the Attorney General within 90 days where it is.',
  ],
  ['leaving', 'NV', 'Keep the journal for at least 7 years after you leave office.'],
  ['death', 'IL', 'Deliver the journal to the Secretary of State.'],
  ['death', 'MS', 'Deliver the journal to the circuit clerk.'],
  [
    'copies',
    'TX',
    'Anyone may have a certified copy, with barred details removed. Answer within 10 business days of being paid. You may charge $1.00 a page.',
  ],
])('the duty on %s in %s', (duty, code, words) => expect(dutiesInWords(code)[duty]).toBe(words));

test.each(['AL', 'constructor'])('no duty is claimed for %s', (code) => {
  expect(Object.values(dutiesInWords(code)).join('')).toBe('');
});

test('three states want a title page, and three a receipt', () => {
  expect(statesWith('titlePage')).toEqual(['IL', 'MS', 'PA']);
  expect(statesWith('receipt')).toEqual(['CO', 'IL', 'PA']);
});

test.each([
  [dutiesOf('CA').copies.within, '2027-01-29'],
  [dutiesOf('PA').copies.within, '2027-01-23'],
  [dutiesOf('AZ').leaving.deliver.within, '2027-04-08'],
  [dutiesOf('CA').loss.tell.within, '2027-01-08'],
])('%j from a Friday ends on %s', (deadline, date) => expect(dueDate(deadline, '2027-01-08')).toBe(date));
