import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { KEYBOARD_SCROLLABLE } from '../keyboard';
import { SPACE } from '../tokens';

/** An error stands beneath the field that it is about. */
const FIELD_HEIGHT = 96;

const edgesOf = (view: Pick<View, 'measureInWindow'>) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );

function watchErrors() {
  const errors = new Set<View>();
  let scroller: ScrollView | null = null;
  let offset = 0;
  let frame = 0;

  async function scrollToFirst(views: View[]) {
    const host = scroller?.getNativeScrollRef();
    if (!host || views.length === 0) return;
    const [area, places] = await Promise.all([edgesOf(host), Promise.all(views.map(edgesOf))]);
    const [first] = places.filter(({ top, bottom }) => bottom > top).sort((a, b) => a.top - b.top);
    if (!first || (first.top >= area.top && first.bottom <= area.bottom)) return;
    const shift = Math.min(first.top - area.top - FIELD_HEIGHT, first.bottom - area.bottom + SPACE.lg);
    scroller?.scrollTo({ y: Math.max(0, offset + shift), animated: false });
  }

  const wanted = new Set<View>();
  /** Waits a frame, so that of several errors that arrive together the topmost wins. */
  function reveal(view: View) {
    wanted.add(view);
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => {
      void scrollToFirst([...wanted].filter((error) => errors.has(error)));
      wanted.clear();
    });
  }

  return {
    attach: (view: ScrollView | null) => void (scroller = view),
    scroller: () => scroller,
    scrolledTo: (y: number) => void (offset = y),
    revealAgain: () => errors.forEach(reveal),
    add(view: View) {
      errors.add(view);
      reveal(view);
      return () => void errors.delete(view);
    },
  };
}

const AddError = createContext<((view: View) => () => void) | undefined>(undefined);

/** For a footer's button: pressing it again brings back an error that was scrolled away. */
export const RevealErrors = createContext<(() => void) | undefined>(undefined);

/** The view that takes this ref is scrolled into sight whenever it has a new error to show. */
export function useKeptInView(error: string | false | undefined): Ref<View> {
  const ref = useRef<View>(null);
  const add = use(AddError);
  useEffect(() => (error && ref.current ? add?.(ref.current) : undefined), [add, error]);
  return ref;
}

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Follows what scrolls, and stays where it is. */
  footer?: ReactNode;
}

/** The part of a screen or a sheet that scrolls. No error in it stays out of sight. */
export function ScrollArea({ ref, footer, children, ...rest }: ScrollAreaProps) {
  const [{ attach, scroller, scrolledTo, add, revealAgain }] = useState(watchErrors);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, scroller, [scroller]);
  return (
    <>
      <ScrollView
        ref={attach}
        {...KEYBOARD_SCROLLABLE}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrolledTo(nativeEvent.contentOffset.y)}
        {...rest}
      >
        <AddError value={add}>{children}</AddError>
      </ScrollView>
      <RevealErrors value={revealAgain}>{footer}</RevealErrors>
    </>
  );
}
