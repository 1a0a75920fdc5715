export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** From touching the pad to lifting off. */
export type Stroke = Point[];

export const PEN_WIDTH = 3;

/** Closer points add a finger's tremor and nothing else. */
const LEAST_STEP = 2;
/** Both low enough for a small X. */
const LEAST_INK = 40;
const LEAST_SPAN = 20;

const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

export function extended(stroke: Stroke, point: Point): Stroke {
  const last = stroke.at(-1);
  return last && distance(last, point) < LEAST_STEP ? stroke : [...stroke, point];
}

export function boundsOf(strokes: Stroke[]): Point & Size {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of strokes.flat()) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

const lengthOf = (stroke: Stroke) =>
  stroke.reduce((length, point, index) => length + distance(stroke[index - 1] ?? point, point), 0);

/** False for an empty pad, stray dots, or the smudge of a resting finger. */
export function isSignature(strokes: Stroke[]): boolean {
  const ink = strokes.reduce((length, stroke) => length + lengthOf(stroke), 0);
  const { width, height } = boundsOf(strokes);
  return ink >= LEAST_INK && Math.max(width, height) >= LEAST_SPAN;
}

/** Where the ink would run off a pad of this size, centers it and shrinks it without changing its shape. */
export function fittedTo(pad: Size, strokes: Stroke[]): Stroke[] {
  const { x, y, width, height } = boundsOf(strokes);
  if (strokes.length === 0 || (x + width <= pad.width && y + height <= pad.height)) return strokes;

  const margin = 4 * PEN_WIDTH;
  const scale = Math.min(1, pad.width / (width + margin), pad.height / (height + margin));
  const left = (pad.width - width * scale) / 2;
  const top = (pad.height - height * scale) / 2;
  return strokes.map((stroke) =>
    stroke.map((point) => ({ x: left + (point.x - x) * scale, y: top + (point.y - y) * scale })),
  );
}
