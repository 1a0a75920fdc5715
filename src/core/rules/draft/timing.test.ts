import { drafted, TODAY } from './__tests__/drafts';
import { performedOf, tookPlace } from './timing';
import { settableClock } from '../../../../dev/node/clock';

const clock = settableClock();
clock.set(`${TODAY}T15:00:00Z`, -360, 'America/Chicago');
const remote = { ...drafted(), mode: 'remote' };

test('a remote act takes the time of its session, for as long as it is remote', () => {
  const at = `${TODAY}T13:30:00.000Z`;
  const draft = tookPlace('session', new Date(at), clock)(remote);
  expect(performedOf(draft)).toMatchObject({ at, timeZone: 'America/Chicago' });
  expect(performedOf({ ...draft, mode: 'in_person' })).toBeUndefined();
});

test('no act is dated ahead, or more than a day back without being marked late', () => {
  expect(() => tookPlace('late', new Date(`${TODAY}T15:01:00Z`), clock)(remote)).toThrow('not come yet');
  expect(() => tookPlace('session', new Date('2027-01-05'), clock)(remote)).toThrow('Late entry');
});
