import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {MAX_TEXT_SCALE} from '../../styles/typography';
import AppText from '../Controls/AppText';
import Icon from '../Controls/Icon';
import {useAnnouncement} from '../Controls/useAnnouncement';
import {useBroadcastMismatch} from '../Screens/Home/useBroadcastStatus';
import {useServices} from './servicesContext';
import {useBannerStyle} from './useBannerStyle';

const StreamWarningBanner = () => {
  const {t} = useTranslation();
  const bannerStyle = useBannerStyle('warningSurface');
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
    <View role="alert" style={bannerStyle}>
      <Icon icon={faTriangleExclamation} color="warning" size={22} />
      <AppText
        variant="label"
        color="warning"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: {flex: 1},
});

export default StreamWarningBanner;
