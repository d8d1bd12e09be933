import {useRef, useState} from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

export const LONG_PRESS_DURATION_MS = 600;

const MAX_MOVEMENT_DP = 20;
const UNREACHABLE_DISTANCE_DP = 10000;

interface Press {
  x: number;
  y: number;
  isComplete: boolean;
}

/** Runs `onLongPress` once when exactly one finger has rested on the gesture's view. */
export function useLongPress(onLongPress: () => void) {
  const [press, setPress] = useState<Press | null>(null);
  const isMultiTouchRef = useRef(false);
  const [isMultiTouch, setIsMultiTouch] = useState(false);

  // The long press handler forgets its pointers when it fails, so a third finger would restart it.
  // This pan never activates, and so counts the pointers until the last one lifts.
  const pointerCounter = usePanGesture({
    minDistance: UNREACHABLE_DISTANCE_DP,
    onTouchesDown: ({numberOfTouches}) => {
      isMultiTouchRef.current = numberOfTouches > 1;
      setIsMultiTouch(isMultiTouchRef.current);
    },
  });

  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: MAX_MOVEMENT_DP,
    shouldCancelWhenOutside: false,
    // By default, activation cancels the press of another finger, such as one on Cut.
    cancelsJSResponder: false,
    onBegin: ({x, y}) => setPress({x, y, isComplete: false}),
    onActivate: () => {
      if (!isMultiTouchRef.current) {
        onLongPress();
        setPress(current => current && {...current, isComplete: true});
      }
    },
    onFinalize: () => setPress(null),
  });

  const gesture = useSimultaneousGestures(pointerCounter, longPress);
  return {gesture, press: isMultiTouch ? null : press};
}
