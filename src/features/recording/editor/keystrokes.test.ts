import { createStore } from 'zustand/vanilla';

import { keystrokesFirst } from './keystrokes';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('keystrokes are in the draft at once and reach the rest of the screen together, while a tap does not wait', () => {
  const draft = createStore(() => ({ text: '' }));
  const { follow, asKeystroke } = keystrokesFirst(draft);
  const drawn: string[] = [];
  follow(() => drawn.push(draft.getState().text));

  for (const text of ['D', 'De']) asKeystroke(() => draft.setState({ text }));
  expect(draft.getState().text).toBe('De');
  expect(drawn).toEqual([]);
  vi.runAllTimers();
  expect(drawn).toEqual(['De']);

  draft.setState({ text: 'Deed' });
  expect(drawn).toEqual(['De', 'Deed']);
});
