import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {getCallTitle} from '../../lib/Services/tally/tallyTexts';
import {createThemedStyles} from '../../styles/theme';
import {MAX_TEXT_SCALE} from '../../styles/typography';
import AppText from '../Controls/AppText';
import FlashOverlay from '../Controls/FlashOverlay';
import Icon from '../Controls/Icon';
import Touchable from '../Controls/Touchable';
import {useAnnouncement} from '../Controls/useAnnouncement';
import {useServices} from './servicesContext';
import {useBannerStyle} from './useBannerStyle';

const MAX_HEADING_LENGTH = 24;

const IncomingCallBanner = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const bannerStyle = useBannerStyle('call');
  const isFocused = useIsFocused();
  const {callReceiver} = useServices();
  const title = useStore(
    callReceiver.store,
    ({incomingCall}) => incomingCall && getCallTitle(incomingCall, t),
  );
  useAnnouncement(title);
  if (!title || !isFocused) {
    return null;
  }
  return (
    <Touchable style={bannerStyle} onPress={callReceiver.dismissCall}>
      <FlashOverlay style={styles.flash} />
      <Icon icon={faBell} color="onCall" size={26} />
      <View style={styles.texts}>
        <AppText
          variant={title.length > MAX_HEADING_LENGTH ? 'key' : 'heading'}
          color="onCall"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}>
          {title}
        </AppText>
        <AppText variant="caption" color="onCall" maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}>
          {t('incomingCall.dismissHint')}
        </AppText>
      </View>
      <Icon icon={faCheck} color="onCall" size={22} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  flash: {backgroundColor: colors.callFlash},
  texts: {flex: 1},
}));

export default IncomingCallBanner;
