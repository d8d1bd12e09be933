import {faAnglesRight} from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {RADIUS, SIZES, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {MAX_TEXT_SCALE} from '../../../styles/typography';
import AppText from '../../Controls/AppText';
import {getGestureAccessibilityProps} from '../../Controls/gestureAccessibility';
import Icon from '../../Controls/Icon';

const THUMB_WIDTH = 56;
const MIN_TRAVEL_RATIO = 0.85;

/** The only way out of its screen: every other removal, such as Android's back button, is refused. */
const LeaveFullScreenSlider = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [translateX] = useState(() => new Animated.Value(0));
  const [maxTravel, setMaxTravel] = useState(Infinity);
  const isLeavingRef = useRef(false);

  usePreventRemove(true, ({data}) => isLeavingRef.current && navigation.dispatch(data.action));
  const leaveFullScreen = () => {
    isLeavingRef.current = true;
    navigation.goBack();
  };

  const slide = usePanGesture({
    maxPointers: 1,
    onUpdate: event => translateX.setValue(Math.max(0, Math.min(event.translationX, maxTravel))),
    onDeactivate: event => {
      translateX.setValue(0);
      if (!event.canceled && event.translationX >= maxTravel * MIN_TRAVEL_RATIO) {
        leaveFullScreen();
      }
    },
  });

  return (
    <View
      {...getGestureAccessibilityProps(t('tally.leaveFullScreen'), leaveFullScreen)}
      style={styles.track}
      onLayout={event => setMaxTravel(event.nativeEvent.layout.width - THUMB_WIDTH)}>
      <AppText
        variant="caption"
        color="onHeader"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        style={styles.label}>
        {t('tally.slideToLeave')}
      </AppText>
      <GestureDetector gesture={slide}>
        <Animated.View style={[styles.thumb, {transform: [{translateX}]}]}>
          <Icon icon={faAnglesRight} color="brand" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.control,
    backgroundColor: colors.scrim,
  },
  label: {marginLeft: THUMB_WIDTH, paddingHorizontal: SPACING.sm, textAlign: 'center'},
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_WIDTH,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onHeader,
  },
}));

export default LeaveFullScreenSlider;
