import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';
import {useAnnouncement} from '../../Controls/useAnnouncement';

/** Shows the most severe warning in little room, and leads to the details in the options. */
const TallyWarningStrip = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {navigate} = useNavigation();
  const {left, right} = useSafeAreaInsets();
  const [warning] = useStore(useServices().tallyWarnings);
  const title = warning && t(`tallyWarnings.${warning}.title`);
  useAnnouncement(title);
  if (!title) {
    return null;
  }
  return (
    <Touchable
      style={[styles.strip, {paddingLeft: left + SPACING.lg, paddingRight: right + SPACING.lg}]}
      onPress={() => navigate('TallyOptions')}>
      <Icon icon={faTriangleExclamation} color="warning" />
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      <Icon icon={faChevronRight} color="warning" size={14} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.warningSurface,
  },
  title: {flex: 1},
}));

export default TallyWarningStrip;
