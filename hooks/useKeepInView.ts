import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const MARGIN = 8;

interface KeepInView {
  scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Scrolls just enough to show the span, its top first, now and whenever the area is resized. */
  show: (top: number, bottom: number) => void;
  /** Like `show`, but leaves the area as it is until it is resized, as when the keyboard opens. */
  showOnResize: (top: number, bottom: number) => void;
}

export function useKeepInView(): KeepInView {
  const ref = useRef<ScrollView>(null);
  const area = useRef({ offset: 0, height: 0 });
  const wanted = useRef<{ top: number; bottom: number; eager: boolean }>(undefined);

  const scroll = (): void => {
    const { offset, height } = area.current;
    if (!wanted.current || height === 0) return;
    const { top, bottom } = wanted.current;
    const y = Math.max(0, Math.min(top - MARGIN, Math.max(offset, bottom + MARGIN - height)));
    if (y === offset) return;
    area.current.offset = y;
    ref.current?.scrollTo({ y, animated: false });
  };

  return {
    scroller: {
      ref,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => (area.current.offset = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => {
        const resized = area.current.height > 0;
        area.current.height = nativeEvent.layout.height;
        if (resized || wanted.current?.eager) scroll();
      },
    },
    show: (top, bottom) => {
      wanted.current = { top, bottom, eager: true };
      scroll();
    },
    showOnResize: (top, bottom) => {
      wanted.current = { top, bottom, eager: false };
    },
  };
}
