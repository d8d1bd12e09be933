import {createContext, useContext, useEffect, useRef, type RefObject} from 'react';
import type {View} from 'react-native';

/** Provided by `Screen`. Scrolls `view` to the top of the visible content. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Scrolls to the view that holds the returned ref each time `isActive` becomes true. */
export function useScrollIntoView(isActive: boolean): RefObject<View | null> {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isActive && viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  }, [isActive, scrollToView]);
  return viewRef;
}
