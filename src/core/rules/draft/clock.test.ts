import { drafted, JANE, sign, TODAY, walkIn } from './__tests__/drafts';
import { warningsAboutClock, warningsAboutSessionTime, warningsAboutSigningTimes } from './clock';
import { settableClock } from '../../../../dev/node/clock';

const at = (time) => `${TODAY}T${time}:00.000Z`;
function clockAt(moment) {
  const clock = settableClock();
  clock.set(moment, -480, 'America/Los_Angeles');
  return clock;
}
const replied = (serverTime, checkedAt) => ({
  lastReply: { serverTime: at(serverTime), checkedAt: at(checkedAt) },
});

test.each([
  [
    'right',
    at('15:00'),
    { ...replied('14:00', '14:01'), lastEntry: { seq: 4, submittedAt: at('15:02') } },
    undefined,
  ],
  ['never compared', at('15:00'), {}, undefined],
  [
    'reset by a dead battery',
    new Date(0),
    replied('14:00', '14:00'),
    /Dec 31, 1969.*already past Jan 7, 2027/,
  ],
  ['ahead of the server', at('19:00'), replied('14:00', '18:00'), /4 hours ahead/],
  ['behind the server', at('19:00'), replied('14:00', '13:00'), /1 hour behind/],
  ['put right since it ran ahead', at('14:30'), replied('14:00', '18:00'), undefined],
  [
    'behind the last entry',
    at('15:00'),
    { lastEntry: { seq: 4, submittedAt: at('16:00') } },
    /Entry 4 was recorded later/,
  ],
])('a clock that is %s', (_, now, others, expected) => {
  const messages = warningsAboutClock(clockAt(now), others).map(({ message }) => message);
  expect(messages).toEqual(expected ? [expect.stringMatching(expected)] : []);
});

test.each([
  ['2027-01-08T17:00:00Z', 0],
  ['2027-03-01T17:00:00Z', 1],
  ['2027-01-06T17:00:00Z', 1],
])('a signature of January 7, submitted at %s, raises %d questions', (now, count) => {
  expect(warningsAboutSigningTimes(walkIn(sign(JANE)), clockAt(now))).toHaveLength(count);
});

test('a remote act that is submitted later is asked when it took place', () => {
  const remote = { ...drafted(), mode: 'remote' };
  const asked = (draft, begunAt?) =>
    warningsAboutSessionTime(draft, clockAt(at('15:00')), begunAt && new Date(at(begunAt))).length;
  expect([asked(remote), asked(remote, '03:00'), asked(remote, '14:50')]).toEqual([1, 1, 0]);
  expect([
    asked({ ...remote, session: { at: at('03:00') } }),
    asked({ ...walkIn(), mode: 'electronic' }),
  ]).toEqual([0, 0]);
});
