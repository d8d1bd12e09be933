import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {getGestureAccessibilityProps} from './gestureAccessibility';
import LongPressRing from './LongPressRing';
import {LONG_PRESS_DURATION_MS, useLongPress} from './useLongPress';

interface LongPressAreaProps {
  /** The name of the action for screen readers. */
  label: string;
  hint?: string;
  ringSize: number;
  isInScrollView?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn above the area. A press passes through children with `pointerEvents: 'none'` only. */
  children: ReactNode;
  onLongPress(): void;
}

const LongPressArea = ({
  label,
  hint,
  ringSize,
  isInScrollView,
  style,
  children,
  onLongPress,
}: LongPressAreaProps) => {
  const {gesture, press} = useLongPress(onLongPress);
  const [origin, setOrigin] = useState({x: 0, y: 0});
  // The ring is a sibling, so that it can cover neighbouring areas. Raising the area's own `zIndex`
  // would remount its native view and cancel the touch.
  return (
    <>
      <View style={style} onLayout={event => setOrigin(event.nativeEvent.layout)}>
        <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
          <View
            {...getGestureAccessibilityProps(label, onLongPress)}
            accessibilityHint={hint}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
        {children}
      </View>
      {press && (
        <LongPressRing
          x={origin.x + press.x}
          y={origin.y + press.y}
          size={ringSize}
          durationMs={LONG_PRESS_DURATION_MS}
          isComplete={press.isComplete}
        />
      )}
    </>
  );
};

export default LongPressArea;
