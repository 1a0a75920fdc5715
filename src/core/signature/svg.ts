import { boundsOf, PEN_WIDTH, type Point, type Stroke } from './strokes';

const INK = '#111827';

/** Points snap to fifths, so every midpoint is a whole tenth and relative steps add up without drift. */
const inFifths = ({ x, y }: Point, origin: Point) => ({
  x: Math.round((x - origin.x) * 5),
  y: Math.round((y - origin.y) * 5),
});
const halfway = (from: Point, to: Point) => `${(to.x - from.x) / 10} ${(to.y - from.y) / 10}`;

/** A smooth line: curves run from midpoint to midpoint, each bent by the point between them. */
export function strokePath(stroke: Stroke, origin: Point = { x: 0, y: 0 }): string {
  return stroke
    .map((point) => inFifths(point, origin))
    .map((point, index, points) => {
      const previous = points[index - 1];
      const next = points[index + 1];
      if (!previous) return `M${point.x / 5} ${point.y / 5}l${next ? halfway(point, next) : '0.1 0'}`;
      return next
        ? `q${halfway(previous, point)} ${halfway(previous, next)}`
        : `l${halfway(previous, point)}`;
    })
    .join('');
}

/** The signature as one path, cropped to its ink. */
export function signatureSvg(strokes: Stroke[]): string {
  const ink = boundsOf(strokes);
  const origin = { x: ink.x - PEN_WIDTH, y: ink.y - PEN_WIDTH };
  const width = Math.ceil(ink.width) + 2 * PEN_WIDTH;
  const height = Math.ceil(ink.height) + 2 * PEN_WIDTH;
  const path = strokes.map((stroke) => strokePath(stroke, origin)).join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">` +
    `<path d="${path}" fill="none" stroke="${INK}" stroke-width="${PEN_WIDTH}" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>'
  );
}
