import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {StyleSheet} from 'react-native';
import {MAX_TEXT_SCALE} from '../../../styles/typography';
import {useServices} from '../../App/servicesContext';
import {useBannerStyle} from '../../App/useBannerStyle';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';
import {useAnnouncement} from '../../Controls/useAnnouncement';

/** Shows the most severe warning in little room, and leads to the details in the options. */
const TallyWarningStrip = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const bannerStyle = useBannerStyle('warningSurface');
  const {callReceiver, tallyWarnings} = useServices();
  const [warning] = useStore(tallyWarnings);
  const hasIncomingCall = useStore(callReceiver.store, state => state.incomingCall !== null);
  const title = warning && t(`tallyWarnings.${warning}.title`);
  useAnnouncement(title);
  // On a small screen, both banners together would displace the tally state.
  if (!title || hasIncomingCall) {
    return null;
  }
  return (
    <Touchable style={bannerStyle} onPress={() => navigate('TallyOptions')}>
      <Icon icon={faTriangleExclamation} color="warning" />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        style={styles.title}>
        {title}
      </AppText>
      <Icon icon={faChevronRight} color="warning" size={14} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  title: {flex: 1},
});

export default TallyWarningStrip;
