import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {useServices} from '../../App/servicesContext';
import FlashOverlay from '../../Controls/FlashOverlay';

/** Makes a call visible from a distance, in the margin around the tally. */
const IncomingCallFrame = () => {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const hasCall = useStore(useServices().callReceiver.store, state => state.incomingCall !== null);
  return (
    hasCall &&
    isFocused && (
      <>
        <View style={[StyleSheet.absoluteFill, styles.frame]} />
        <FlashOverlay style={[styles.frame, styles.flash]} />
      </>
    )
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {borderWidth: SPACING.sm, borderTopWidth: 0, borderColor: colors.call},
  flash: {borderColor: colors.callFlash},
}));

export default IncomingCallFrame;
