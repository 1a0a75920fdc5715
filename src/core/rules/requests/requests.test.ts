import { readAnswer } from './answer';
import { newRequest, parsePeriod, requestReaders, toTypedRequest } from './form';
import { deadlineInWords, dueOn, feeInWords, standingOf } from './terms';

const TODAY = '2026-03-02';
const asked = (state, more = {}) => ({ ...newRequest('id', state, TODAY), requester: 'Pat Reed', ...more });

test.each([
  [asked('CA'), '2026-03-23', 'Answer within 15 business days of the request'],
  [asked('PA'), '2026-03-17', 'Answer within 15 days of the request'],
  [asked('TX'), undefined, 'Answer within 10 business days of being paid'],
  [asked('TX', { paidOn: '2026-03-09' }), '2026-03-23', 'being paid'],
  [asked('CA', { kind: 'subpoena' }), undefined, 'The date on the subpoena'],
  [asked('CA', { kind: 'subpoena', dueOn: '2026-03-05' }), '2026-03-05', 'subpoena'],
  [asked('OH'), undefined, 'There may still be one'],
])('the deadline follows the state or the subpoena: %#', (request, due, words) => {
  expect(dueOn(request)).toBe(due);
  expect(deadlineInWords(request)).toContain(words);
});

test('the fee is by the page or by the copy', () => {
  expect(['CA', 'NV', 'OH'].map((state) => [feeInWords(state), feeInWords(state, 3)])).toEqual([
    ['$0.30 a page', '$0.90'],
    ['$7.50 a certified copy', '$7.50'],
    [undefined, undefined],
  ]);
});

test('a request comes due until something is given, not merely printed', () => {
  const request = asked('CA', { answers: [{ what: 'A copy' }] });
  expect([TODAY, '2026-03-22', '2026-03-23', '2026-03-24'].map((day) => standingOf(request, day))).toEqual([
    { stage: 'open', label: 'Due Mar 23, 2026' },
    { stage: 'soon', label: 'Due tomorrow' },
    { stage: 'soon', label: 'Due today' },
    { stage: 'overdue', label: 'Overdue' },
  ]);
  expect(standingOf(asked('CA', { answers: [{ givenOn: TODAY }] }), '2026-04-01').stage).toBe('answered');
});

test.each([
  ['February 2024', '2024-02-01', '2024-02-29'],
  ['Sept. 2025', '2025-09-01', '2025-09-30'],
  ['11/2025', '2025-11-01', '2025-11-30'],
  ['2025', '2025-01-01', '2025-12-31'],
  ['2023-2024', '2023-01-01', '2024-12-31'],
  ['3/7/25', '2025-03-07', '2025-03-07'],
  ['from 2024 through June of 2025', '2024-01-01', '2025-06-30'],
])('“%s” is a period, and reads back the same', (typed, from, to) => {
  expect(parsePeriod(typed, TODAY)).toEqual({ value: { from, to } });
  expect(parsePeriod(toTypedRequest(asked('CA', { from, to })).period, TODAY)).toEqual({
    value: { from, to },
  });
});

test('a request or an answer with anything wrong is not saved, and each fault is named', () => {
  const { requester, paidOn, period, signer } = requestReaders(TODAY);
  expect([
    requester(' '),
    paidOn('tomorrow'),
    period('last spring'),
    period('2025 to 2024'),
    signer('x'.repeat(201)),
  ]).toEqual([
    { error: 'Enter who asked.' },
    { error: 'That date is still to come.' },
    { error: expect.stringContaining('such as March 2026') },
    { error: 'It ends before it starts.' },
    { error: 'Use at most 200 characters.' },
  ]);
  expect(readAnswer({ what: ' ', givenOn: 'yesterday', requester: '' }, asked('CA'), TODAY)).toMatchObject({
    given: undefined,
    errors: { what: 'Say how you answered.', givenOn: 'This is before you received the request.' },
  });
});
