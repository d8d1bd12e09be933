import {useEffect, useState} from 'react';
import {Animated, Easing, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {RADIUS} from '../../styles/metrics';
import {createThemedStyles, useColors} from '../../styles/theme';

const FADE_DURATION_MS = 350;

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
  const styles = useStyles();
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
      style={[
        styles.ring,
        isComplete && styles.completeRing,
        square,
        {left: x - size / 2, top: y - size / 2, opacity},
      ]}>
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
              <Path d="M50 8A42 42 0 0 0 50 92" fill="none" stroke={colors.call} strokeWidth={9} />
            </Svg>
          </Animated.View>
        </View>
      ))}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: RADIUS.round,
    backgroundColor: colors.scrim,
  },
  completeRing: {backgroundColor: colors.call},
  half: {width: '50%', height: '100%', overflow: 'hidden'},
  left: {position: 'absolute', left: 0},
  right: {position: 'absolute', right: 0},
}));

export default LongPressRing;
