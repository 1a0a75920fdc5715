import fc from 'fast-check';

import { sum } from '../../lists';
import { actsOf } from '../../model/parts';
import { faultIn } from '../check-entry';
import {
  closing,
  drafted,
  edited,
  JANE,
  JANES_ID,
  locked,
  read,
  ROBERT,
  ROBERTS_ID,
  scan,
  sign,
  titled,
  typing,
} from './__tests__/drafts';
import { documentSlot, entrySlot } from './slots';

describe('the job’s fee', () => {
  const couple = (texts) =>
    drafted(
      scan(JANE, JANES_ID),
      scan(ROBERT, ROBERTS_ID),
      titled('Lease'),
      sign(JANE),
      sign(ROBERT),
      typing(entrySlot, texts),
    );

  test.each([
    ['CA', { jobFee: '125' }, [1500, 1500], 9500],
    ['TX', { jobFee: '20' }, [1000, 100], 900],
    ['CA', { jobFee: 'N/C' }, [0, 0], undefined],
    ['CA', { jobFee: '125', fee: '20' }, [1000, 1000], 10_500],
    ['CA', { jobFee: '125', otherFee: '100' }, [1250, 1250], 10_000],
    ['CA', { fee: '50' }, [2500, 2500], undefined],
  ])('in %s, %j gives the lines %j, and other services %s', (state, texts, lines, otherFeeCents) => {
    const entry = locked(couple(texts), { state });
    expect(actsOf(entry).map(({ feeCents }) => feeCents)).toEqual(lines);
    expect(entry.amounts).toEqual({ feeCents: sum(lines), otherFeeCents });
  });

  test('is not held to the caps on acts in person when it is remote', () => {
    const { content } = read({ ...couple({ jobFee: '50' }), mode: 'remote' }, { state: 'TX' });
    expect(content.amounts).toEqual({ feeCents: 5000 });
  });

  test('whatever is typed, it is refused or every figure agrees to the cent', () => {
    const cents = fc.option(fc.integer({ min: 0, max: 9_000 }), { nil: undefined, freq: 2 });
    const text = (amount) => (amount === undefined ? '' : (amount / 100).toFixed(2));
    let accepted = 0;
    const property = fc.property(
      fc.constantFrom('CA', 'TX', 'NJ', 'IA'),
      cents,
      cents,
      cents,
      cents,
      (state, job, fee, other, perAct) => {
        const draft = closing(
          typing(entrySlot, { jobFee: text(job), fee: text(fee), otherFee: text(other) }),
        );
        const { content, problems } = read(
          edited(draft, documentSlot(draft.documents[0].id, 'actFee').write(text(perAct))),
          { state },
        );
        if (problems.length > 0) return;
        accepted++;
        const { feeCents = 0, otherFeeCents = 0 } = content.amounts;
        expect(faultIn(content)).toBeUndefined();
        expect(sum(actsOf(content).map((act) => act.feeCents ?? 0))).toBe(feeCents);
        expect([feeCents + otherFeeCents, feeCents, otherFeeCents]).toEqual(
          [job, fee, other].map((typed) => typed ?? expect.any(Number)),
        );
        if (perAct !== undefined)
          expect(content.documents[0].acts).toMatchObject([{ feeCents: perAct }, { feeCents: perAct }]);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 300 });
    expect(accepted).toBeGreaterThan(100);
  });
});
