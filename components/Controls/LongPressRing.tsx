import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../styles/theme';

const FADE_DURATION_MS = 350;
const CIRCLE = {cx: 50, cy: 50, r: 42, fill: 'none'};
const LEFT_HALF_CIRCLE = 'M50 8A42 42 0 0 0 50 92';
const ARC_WIDTH = 9;

/** A half circle rotates into each clipped half, since the native driver animates only transforms. */
const HALVES = [
  {side: 'right' as const, inputRange: [0, 0.5], outputRange: ['0deg', '180deg']},
  {side: 'left' as const, inputRange: [0.5, 1], outputRange: ['180deg', '360deg']},
];

interface LongPressRingProps {
  x: number;
  y: number;
  size: number;
  durationMs: number;
  isComplete: boolean;
}

/** Fills clockwise from the time it mounts, and fades once `isComplete`. */
const LongPressRing = ({x, y, size, durationMs, isComplete}: LongPressRingProps) => {
  const colors = useColors();
  const [progress] = useState(() => new Animated.Value(0));
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const options = {easing: Easing.linear, useNativeDriver: true};
    const animation = isComplete
      ? Animated.timing(opacity, {...options, toValue: 0, duration: FADE_DURATION_MS})
      : Animated.timing(progress, {...options, toValue: 1, duration: durationMs});
    animation.start();
    return () => animation.stop();
  }, [isComplete, durationMs, opacity, progress]);

  const square = {width: size, height: size};
  return (
    <Animated.View
      aria-hidden
      testID="long-press-ring"
      style={[styles.ring, square, {left: x - size / 2, top: y - size / 2, opacity}]}>
      <Svg {...square} viewBox="0 0 100 100">
        <Circle {...CIRCLE} stroke={colors.scrim} strokeWidth={16} />
        <Circle {...CIRCLE} stroke={colors.callFlash} strokeOpacity={0.3} strokeWidth={ARC_WIDTH} />
        {isComplete && <Circle {...CIRCLE} fill={colors.call} />}
      </Svg>
      {HALVES.map(({side, ...range}) => (
        <View key={side} style={[styles.half, styles[side]]}>
          <Animated.View
            style={[
              styles[side],
              square,
              {
                transform: [{rotate: progress.interpolate({...range, extrapolate: 'clamp'})}],
              },
            ]}>
            <Svg {...square} viewBox="0 0 100 100">
              <Path d={LEFT_HALF_CIRCLE} fill="none" stroke={colors.call} strokeWidth={ARC_WIDTH} />
            </Svg>
          </Animated.View>
        </View>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  ring: {position: 'absolute', zIndex: 1, pointerEvents: 'none'},
  half: {width: '50%', height: '100%', overflow: 'hidden'},
  left: {position: 'absolute', left: 0},
  right: {position: 'absolute', right: 0},
});

export default LongPressRing;
