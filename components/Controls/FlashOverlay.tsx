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

interface FlashOverlayProps {
  style: StyleProp<ViewStyle>;
}

/** Flashes over its parent while it is mounted. It stays invisible with reduced motion. */
const FlashOverlay = ({style}: FlashOverlayProps) => {
  const [opacity] = useState(() => new Animated.Value(0));
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, ignoreError);
  }, []);

  useEffect(() => {
    if (!isMotionReduced) {
      const createFade = (toValue: number) =>
        Animated.timing(opacity, {
          toValue,
          duration: FLASH_PERIOD_MS / 2,
          easing: Easing.out(Easing.exp),
          useNativeDriver: true,
        });
      const animation = Animated.loop(Animated.sequence([createFade(1), createFade(0)]));
      animation.start();
      return () => animation.stop();
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View testID="flash-overlay" style={[StyleSheet.absoluteFill, style, {opacity}]} />
  );
};

export default FlashOverlay;
