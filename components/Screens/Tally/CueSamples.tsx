import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {CUE_NAMES} from '../../../types/adapters/feedback';
import {usePreference, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Section from '../../Controls/Section';

const CueSamples = () => {
  const {t} = useTranslation();
  const {alerts} = useServices();
  const isSoundEnabled = usePreference('isSoundEnabled');
  const isVibrationEnabled = usePreference('isVibrationEnabled');
  const isMuted = !isSoundEnabled && !isVibrationEnabled;
  return (
    <Section
      layout="plain"
      title={t('tallyOptions.cuesTitle')}
      hint={t(isMuted ? 'tallyOptions.cuesMuted' : 'tallyOptions.cuesHint')}>
      <View style={styles.buttons}>
        {CUE_NAMES.map(cueName => (
          <Button
            key={cueName}
            label={t(`tallyOptions.cues.${cueName}`)}
            variant="secondary"
            disabled={isMuted}
            style={styles.button}
            onPress={() => alerts.playCue(cueName)}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  button: {flexGrow: 1, maxWidth: '100%'},
});

export default CueSamples;
