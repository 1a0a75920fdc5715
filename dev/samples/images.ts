import { encode } from 'fast-png';

import { seededRandom, type Random } from './random';
import { concatBytes, toUtf8 } from '../../src/core/bytes';

type Point = [x: number, y: number];

const BASELINE = 120;
/** In levels of gray. */
const NOISE = 6;

/** Where the pen goes for one letter, from the baseline upward, in letter heights. */
function letterPath(letter: string, isFirst: boolean, random: Random): Point[] {
  // prettier-ignore
  const capitals: Point[][] = [
    [[0, -0.4], [0.7, 4], [1, 0.4], [1.9, 3.8], [2.1, -0.3]],
    [[1.9, 2.8], [1.2, 4.2], [-0.5, 1.6], [0.3, -0.7], [1.9, 0.5]],
    [[0, 0], [1.9, 3.4], [0.8, 4], [0.6, 2], [2, 0.4], [0.2, -0.6], [-0.2, 0.9], [2, 0.3]],
    [[0.5, 3.4], [0.2, -0.9], [0, 3.6], [2.4, 3.4], [0.1, 1.4], [1.9, -0.2]],
  ];
  // prettier-ignore
  const small: [letters: string, path: Point[]][] = [
    ['bdfhklt', [[0.9, 1.8], [0.7, 3.5], [0.1, 2], [0.5, -0.4]]],
    ['gjpqyz', [[0.6, 1.4], [0.9, -1], [0.3, -2.6], [0, -1.2], [1, 0.2]]],
    ['aceo', [[0.9, 0.8], [0.6, 1.5], [0.1, 0.5], [0.8, -0.3]]],
    ['mnuvw', [[0.4, 1.5], [0.6, -0.4], [1, 1.5], [1.3, -0.3]]],
  ];
  if (isFirst) return random.pick(capitals);
  // prettier-ignore
  return small.find(([letters]) => letters.includes(letter))?.[1] ?? [[0.5, 1.5], [0.8, -0.3]];
}

function curveThrough(points: Point[]): string {
  const write = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return points
    .map((point, at) => {
      const [x, y] = points[at + 1] ?? point;
      return at === 0
        ? `M${write(point)}`
        : `Q${write(point)} ${write([(point[0] + x) / 2, (point[1] + y) / 2])}`;
    })
    .join('');
}

/** A name in a hurried, joined-up hand. */
export function signatureSvg(name: string, random: Random): Uint8Array {
  const [size, slant, climb] = [random.between(16, 21), random.between(0.15, 0.5), random.between(0, 0.04)];
  let pen = 30;
  const strokes = name.split(' ').map((word) => {
    const points = Array.from(word.slice(0, 9)).flatMap((letter, at) => {
      const path = letterPath(letter, at === 0, random);
      const [left, haste] = [pen, 1 - at * 0.06];
      pen += size * ((path.at(-1)?.[0] ?? 1) + 0.3);
      return path.map(([across, up]): Point => {
        const height = size * (up * haste + random.between(-0.2, 0.2));
        return [
          left + size * (across + random.between(-0.1, 0.1)) + height * slant,
          BASELINE - height - left * climb,
        ];
      });
    });
    points.push([pen + size, BASELINE - size * random.between(0.3, 1.2) - pen * climb]);
    pen += 2 * size;
    return curveThrough(points);
  });
  if (random.chance(0.4)) strokes.push(`M50 158Q${Math.round(pen / 2)} 132 ${Math.round(pen - 20)} 140`);

  const width = Math.round(pen + 30);
  return toUtf8(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 180" width="${width}" height="180">` +
      `<path d="${strokes.join('')}" fill="none" stroke="#111827" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
  );
}

function whorlPng(random: Random, scale: number, grayOf: (ink: number) => number): Uint8Array {
  const [width, height] = [150 * scale, 200 * scale];
  const [coreX, coreY, twist] = [random.between(62, 88), random.between(85, 115), random.between(0, 6)];
  const { atan2, sin, sqrt, min, max } = Math;
  const data = new Uint8Array(width * height).map((_, at) => {
    const [x, y] = [(at % width) / scale, at / width / scale];
    const angle = atan2(y - coreY, x - coreX);
    const radius = sqrt((x - coreX) ** 2 + 0.6 * (y - coreY) ** 2) * (1 + 0.07 * sin(3 * angle + twist));
    const ridge = 0.5 + sin(1.25 * radius + angle + 1.3 * sin(x / 11 + twist) * sin(y / 13));
    const pressure = 5 * (1 - ((x - 75) / 68) ** 2 - ((y - 100) / 94) ** 2);
    return grayOf(min(1, max(0, ridge)) * min(1, max(0, pressure)));
  });
  return encode({ width, height, data, channels: 1 });
}

/** A whorl of ridges at half a reader's resolution, in eight grays. */
export const thumbprintPng = (random: Random): Uint8Array =>
  whorlPng(random, 1, (ink) => 255 - 32 * Math.round(7 * ink));

/** Whatever follows a picture's end is ignored, but makes it unlike any other. */
const madeUnique = (image: Uint8Array, random: Random) => concatBytes(image, toUtf8(random.id()));

let noisyPrint: Uint8Array | undefined;

/** 300 × 400 with a sensor's noise: about 76 KB. It is slow to draw, so one serves for all. */
export function fullSizeThumbprintPng(random: Random): Uint8Array {
  const { between } = seededRandom(1);
  noisyPrint ??= whorlPng(seededRandom(1), 2, (ink) => 235 - 200 * ink + between(0, NOISE));
  return madeUnique(noisyPrint, random);
}

let photo: Uint8Array | undefined;

/** As large as an ID photo, and as little compressible. It cannot be drawn. */
export function photoSizedBytes(random: Random): Uint8Array {
  const { int } = seededRandom(1);
  photo ??= new Uint8Array(300_000).map(() => int(0, 255));
  return madeUnique(photo, random);
}
