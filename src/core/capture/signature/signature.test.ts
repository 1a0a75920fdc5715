import fc from 'fast-check';

import { boundsOf, extended, fittedTo, isSignature } from './strokes';
import { signatureSvg, strokePath } from './svg';

/** Strokes written as "x,y x,y; x,y …". */
const drawn = (text) =>
  text.split('; ').map((stroke) =>
    stroke.split(' ').map((point) => {
      const [x, y] = point.split(',').map(Number);
      return { x, y };
    }),
  );

const coordinate = fc.integer({ min: 0, max: 90_000 }).map((hundredths) => hundredths / 100);
const anyStroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2, maxLength: 60 });

test.each([
  ['an empty pad', [], false],
  ['a dot', drawn('50,50'), false],
  ['dots far apart', drawn('10,10; 200,90; 300,20'), false],
  ['a slip of the finger', drawn('50,50 70,55'), false],
  ['the smudge of a resting finger', drawn('50,50 60,55 50,58 61,50 49,52 60,60'), false],
  ['a small X', drawn('50,50 72,72; 72,50 50,72'), true],
  ['a single flourish', drawn('20,80 90,20 160,70'), true],
])('%s as a signature', (_, strokes, accepted) => expect(isSignature(strokes)).toBe(accepted));

test('a tremor adds no point', () => {
  const [stroke] = drawn('50,50');
  expect(extended(stroke, { x: 51, y: 50 })).toBe(stroke);
  expect(extended(stroke, { x: 53, y: 50 })).toHaveLength(2);
});

describe('on a pad of another size', () => {
  const pad = { width: 312, height: 200 };

  test('ink that fits stays where it is', () => {
    const strokes = drawn('20,80 300,190');
    expect(fittedTo(pad, strokes)).toBe(strokes);
  });

  test('wider ink shrinks to the middle and keeps its shape', () => {
    expect(fittedTo(pad, drawn('100,0 400,200; 712,100'))).toEqual(drawn('3,50 153,150; 309,100'));
  });

  test('no ink is left outside', () => {
    fc.assert(
      fc.property(anyStroke, (stroke) => {
        const { x, y, width, height } = boundsOf(fittedTo(pad, [stroke]));
        expect(Math.min(x, y, pad.width - x - width, pad.height - y - height)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 417 },
    );
  });
});

test('a line of relative steps ends where the finger did', () => {
  fc.assert(
    fc.property(anyStroke, (stroke) => {
      const ends = strokePath(stroke)
        .split(/[Mlq]/)
        .slice(1)
        .map((step) => step.split(' ').slice(-2));
      const reached = (axis) => ends.reduce((sum, end) => sum + Number(end[axis]), 0);
      expect(Math.hypot(reached(0) - stroke.at(-1).x, reached(1) - stroke.at(-1).y)).toBeLessThan(0.15);
    }),
    { seed: 417 },
  );
});

test('a line drawn in parts has no seam', () => {
  const [stroke] = drawn('0,40 20,0 60,40 80,0');
  expect(strokePath(stroke, { to: 2 })).toBe('M0 40q0 0 10 -20q10 -20 30 0');
  expect(strokePath(stroke, { from: 2 })).toBe('M40 20q20 20 30 0q10 -20 10 -20');
});

test('the stored image is cropped to the ink, curves through corners and keeps the dot of an i', () => {
  const svg = signatureSvg(drawn('100,90 120,50 160,90; 140,40'));
  expect(svg).toContain('viewBox="0 0 66 56"');
  expect(svg).toContain('d="M3 53q0 0 10 -20q10 -20 30 0q20 20 20 20M43 3l0.1 0"');
});
