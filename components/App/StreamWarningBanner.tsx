import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import AppText from '../Controls/AppText';
import Icon from '../Controls/Icon';
import {useAnnouncement} from '../Controls/useAnnouncement';
import {useBroadcastMismatch} from '../Screens/Home/useBroadcastStatus';
import {useServices} from './servicesContext';

const StreamWarningBanner = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isEnding = useStore(useServices().broadcastEnding.store, state => state.isEnding);
  const hasStopped = useBroadcastMismatch('encoderStopped') !== null;
  const hasNoVideo = useBroadcastMismatch('noVideo') !== null;
  const message =
    (hasStopped || hasNoVideo) && !isEnding
      ? t(hasStopped ? 'broadcast.encoderStopped' : 'broadcast.noVideo')
      : null;
  useAnnouncement(message);
  if (!message || !isFocused) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[styles.banner, {paddingLeft: left + SPACING.lg, paddingRight: right + SPACING.lg}]}>
      <Icon icon={faTriangleExclamation} color="warning" size={22} />
      <AppText variant="label" color="warning" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningSurface,
  },
  message: {flex: 1},
}));

export default StreamWarningBanner;
