import type {ReactNode} from 'react';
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
  return (
    <View collapsable={false} style={[style, press && styles.pressedArea]}>
      <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
        <View
          {...getGestureAccessibilityProps(label, onLongPress)}
          accessibilityHint={hint}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {children}
      {press && <LongPressRing {...press} size={ringSize} durationMs={LONG_PRESS_DURATION_MS} />}
    </View>
  );
};

const styles = StyleSheet.create({
  pressedArea: {zIndex: 1},
});

export default LongPressArea;
