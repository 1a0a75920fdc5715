import { createInkStore } from './ink';

function inkWithWetStroke() {
  const ink = createInkStore();
  ink.resize({ width: 300, height: 200 });
  ink.touch({ x: 20, y: 30 });
  ink.touch({ x: 350, y: -40 });
  return ink;
}

const KEPT_ON_THE_PAD = [
  { x: 20, y: 30 },
  { x: 300, y: 0 },
];

test('a finger that leaves the pad draws no further than its edge', () => {
  const ink = inkWithWetStroke();
  ink.lift();
  ink.lift();
  expect(ink.getState()).toMatchObject({ strokes: [KEPT_ON_THE_PAD], wet: [] });
});

test('turning the phone in mid-stroke ends the stroke and keeps it', () => {
  const ink = inkWithWetStroke();
  ink.resize({ width: 500, height: 240 });
  expect(ink.getState()).toMatchObject({ strokes: [KEPT_ON_THE_PAD], wet: [] });
});

test('the lock covering the pad does not shrink the ink', () => {
  const ink = inkWithWetStroke();
  ink.lift();
  ink.resize({ width: 0, height: 0 });
  expect(ink.getState().strokes).toEqual([KEPT_ON_THE_PAD]);
});

test('ink that shrank on a narrower pad is saved, and shown again, as it was drawn', () => {
  const ink = inkWithWetStroke();
  ink.resize({ width: 150, height: 200 });
  expect(ink.getState().strokes[0][1].x).toBeLessThan(150);
  expect(ink.asDrawn()).toEqual([KEPT_ON_THE_PAD]);
  ink.resize({ width: 300, height: 200 });
  expect(ink.getState().strokes).toEqual([KEPT_ON_THE_PAD]);
});

test('a stroke added to shrunken ink is saved in its place beside it', () => {
  const ink = inkWithWetStroke();
  ink.resize({ width: 150, height: 200 });
  ink.touch({ x: 5, y: 5 });
  ink.lift();
  expect(ink.asDrawn()).toBe(ink.getState().strokes);
});
