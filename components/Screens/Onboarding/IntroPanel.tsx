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
      <Logo size={96} />
      <AppText role="heading" variant="title" color="onHeader" style={styles.text}>
        {t('onboarding.title')}
      </AppText>
      <AppText color="onHeader" style={styles.text}>
        {t('onboarding.summary')}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.brand,
  },
  text: {textAlign: 'center'},
}));

export default IntroPanel;
