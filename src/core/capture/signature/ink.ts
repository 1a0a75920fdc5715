import { createStore } from 'zustand/vanilla';

import { extended, fittedTo, type Point, type Size, type Stroke } from './strokes';

interface Ink {
  strokes: Stroke[];
  /** The stroke under the finger. Kept apart, so that a move redraws nothing else. */
  wet: Stroke;
  byMark: boolean;
}

const within = (value: number, most: number) => Math.min(Math.max(value, 0), most);

/** What one person has drawn. Each hand-over makes its own, so nothing carries over to the next signer. */
export function createInkStore() {
  const store = createStore<Ink>(() => ({ strokes: [], wet: [], byMark: false }));
  let pad: Size = { width: Infinity, height: Infinity };
  const beforeFitting = new WeakMap<Stroke[], Stroke[]>();
  /** The strokes at their own size, where turning the phone has shrunk them since. */
  const asDrawn = () => beforeFitting.get(store.getState().strokes) ?? store.getState().strokes;
  const lift = () =>
    store.setState(({ strokes, wet }) => (wet.length > 0 ? { strokes: [...strokes, wet], wet: [] } : {}));

  return {
    ...store,
    asDrawn,
    lift,
    touch({ x, y }: Point) {
      const point = { x: within(x, pad.width), y: within(y, pad.height) };
      store.setState(({ wet }) => ({ wet: extended(wet, point) }));
    },
    resize(size: Size) {
      // The pad has no size while the lock covers it.
      if (size.width === 0 || size.height === 0) return;
      pad = size;
      lift();
      const strokes = fittedTo(size, asDrawn());
      beforeFitting.set(strokes, asDrawn());
      store.setState({ strokes });
    },
  };
}

export type InkStore = ReturnType<typeof createInkStore>;
