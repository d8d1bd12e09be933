import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Logo from '../../Controls/Logo';

const IntroPanel = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Logo size={88} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" color="onHeader" style={styles.text}>
          {t('onboarding.title')}
        </AppText>
        <AppText color="onHeader" style={styles.text}>
          {t('onboarding.summary')}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.brand,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: SPACING.xs, paddingVertical: SPACING.sm},
  text: {textAlign: 'center'},
}));

export default IntroPanel;
