import { boundsOf, PEN_WIDTH, type Point, type Stroke } from './strokes';

const INK = '#111827';
/** Not every renderer draws a line of no length. */
const DOT = 'l0.1 0';

/** Points snap to fifths, so every midpoint is a whole tenth and relative steps add up without drift. */
const inFifths = ({ x, y }: Point, origin: Point) => ({
  x: Math.round((x - origin.x) * 5),
  y: Math.round((y - origin.y) * 5),
});
const halfway = (from: Point, to: Point) => `${(to.x - from.x) / 10} ${(to.y - from.y) / 10}`;

interface PathOptions {
  origin?: Point;
  /** Only the part that the points from this index up to `to` bend. Such parts join without a seam. */
  from?: number;
  to?: number;
}

/** A smooth line: curves run from midpoint to midpoint, each bent by the point between them. */
export function strokePath(
  stroke: Stroke,
  { origin = { x: 0, y: 0 }, from = 0, to }: PathOptions = {},
): string {
  return stroke
    .slice(from, to)
    .map((exact, index) => {
      const point = inFifths(exact, origin);
      const previous = inFifths(stroke[from + index - 1] ?? exact, origin);
      const next = inFifths(stroke[from + index + 1] ?? exact, origin);
      const start = index === 0 ? `M${(previous.x + point.x) / 10} ${(previous.y + point.y) / 10}` : '';
      return start + (stroke.length === 1 ? DOT : `q${halfway(previous, point)} ${halfway(previous, next)}`);
    })
    .join('');
}

/** The signature as one path, cropped to its ink. */
export function signatureSvg(strokes: Stroke[]): string {
  const ink = boundsOf(strokes);
  const origin = { x: ink.x - PEN_WIDTH, y: ink.y - PEN_WIDTH };
  const width = Math.ceil(ink.width) + 2 * PEN_WIDTH;
  const height = Math.ceil(ink.height) + 2 * PEN_WIDTH;
  const path = strokes.map((stroke) => strokePath(stroke, { origin })).join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">` +
    `<path d="${path}" fill="none" stroke="${INK}" stroke-width="${PEN_WIDTH}" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>'
  );
}
