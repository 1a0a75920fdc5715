import { trackLocation } from './location';

const clock = {
  now: () => new Date(),
  utcOffsetMinutes: () => 0,
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};
const fix = (lat, age = 0) => Promise.resolve({ lat, lng: -73, accuracyM: 8, takenAt: Date.now() - age });
const silence = () => new Promise(() => {});

/** The device gives each answer in turn, and then keeps to the last. */
function track(...answers) {
  const locate = vi.fn(() => (answers.length > 1 ? answers.shift() : answers[0])());
  const tracker = trackLocation({ locate }, clock);
  const stop = tracker.start();
  async function submitAfter(milliseconds) {
    await vi.advanceTimersByTimeAsync(milliseconds);
    const start = Date.now();
    const result = tracker.current().then((location) => ({ ...location, waited: Date.now() - start }));
    await vi.advanceTimersByTimeAsync(10_000);
    return result;
  }
  return { locate, stop, submitAfter };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a fix found while the entry was filled in is used without a wait', async () => {
  const location = await track(() => fix(42), silence).submitAfter(30_000);
  expect(location).toEqual({ status: 'ok', lat: 42, lng: -73, accuracyM: 8, waited: 0 });
});

test('a long signing ends with a newer fix', async () => {
  expect(
    await track(
      () => fix(42),
      () => fix(43),
    ).submitAfter(3_600_000),
  ).toMatchObject({ lat: 43, waited: 0 });
});

test('a fix that has grown old is not used, and the wait ends after ten seconds', async () => {
  expect(await track(() => fix(42), silence).submitAfter(600_000)).toEqual({
    status: 'unavailable',
    waited: 10_000,
  });
});

test('an old fix from the device is passed over for the next fresh one', async () => {
  const old = () => fix(1, 3_600_000);
  expect(await track(old).submitAfter(0)).toEqual({ status: 'unavailable', waited: 10_000 });
  expect(await track(old, old, () => fix(42)).submitAfter(0)).toMatchObject({ lat: 42, waited: 1_000 });
});

test.each([
  ['a denial', () => Promise.resolve(null)],
  ['a fault', () => Promise.reject(new Error('Location is off'))],
])('%s costs no wait, and is not asked again until Submit', async (_, answer) => {
  const { locate, submitAfter } = track(answer);
  expect(await submitAfter(600_000)).toEqual({ status: 'unavailable', waited: 0 });
  expect(locate).toHaveBeenCalledTimes(2);
});

test('nothing is asked once the editor has closed', async () => {
  const { locate, stop } = track(() => fix(42));
  stop();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(locate).toHaveBeenCalledTimes(1);
});
