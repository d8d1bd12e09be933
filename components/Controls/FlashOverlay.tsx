import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {ignoreError} from '../../lib/Helpers/appError';

/** Two flashes per second; WCAG 2.3.1 allows three. */
const FLASH_PERIOD_MS = 500;
const OPACITY_BY_PHASE = {inputRange: [0, 0.1, 0.5, 0.6, 1], outputRange: [0, 1, 1, 0, 0]};

interface FlashOverlayProps {
  style: StyleProp<ViewStyle>;
}

/** Flashes over its parent while it is mounted. It stays invisible with reduced motion. */
const FlashOverlay = ({style}: FlashOverlayProps) => {
  const [phase] = useState(() => new Animated.Value(0));
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, ignoreError);
  }, []);

  useEffect(() => {
    if (!isMotionReduced) {
      const animation = Animated.loop(
        Animated.timing(phase, {
          toValue: 1,
          duration: FLASH_PERIOD_MS,
          easing: Easing.linear,
          useNativeDriver: true,
        }),
      );
      animation.start();
      return () => animation.stop();
    }
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      testID="flash-overlay"
      style={[StyleSheet.absoluteFill, style, {opacity: phase.interpolate(OPACITY_BY_PHASE)}]}
    />
  );
};

export default FlashOverlay;
