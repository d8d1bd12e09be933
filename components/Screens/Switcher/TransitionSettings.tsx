import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../../styles/metrics';
import {TRANSITION_STYLES} from '../../../types/switcher';
import {useActiveSwitcher, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import ChoiceGroup from '../../Controls/ChoiceGroup';
import PanelKey from './PanelKey';

const TransitionSettings = () => {
  const {t} = useTranslation();
  const {runCommand, adjustTransitionRate} = useServices().switcherControl;
  const transition = useActiveSwitcher(({snapshot}) => snapshot.transition);
  const frameCount = transition?.style ? transition.frameCountByStyle[transition.style] : undefined;
  const availableStyles = TRANSITION_STYLES.filter(
    style => !transition || style in transition.frameCountByStyle,
  );

  const renderRateKey = (frameDelta: number) => (
    <PanelKey
      key={frameDelta}
      lamp="unlit"
      label={frameDelta < 0 ? `−${-frameDelta}` : `+${frameDelta}`}
      aria-label={t(frameDelta < 0 ? 'switcher.shorter' : 'switcher.longer', {
        count: Math.abs(frameDelta),
      })}
      style={styles.rateKey}
      disabled={frameCount === undefined}
      onPress={() => adjustTransitionRate(frameDelta)}
    />
  );

  return (
    <View style={styles.settings}>
      <ChoiceGroup
        label={t('switcher.transition')}
        options={availableStyles.map(value => ({value, label: t(`switcher.styles.${value}`)}))}
        value={transition?.style ?? null}
        disabled={!transition}
        onChange={style => runCommand({type: 'setTransitionStyle', style})}
      />
      <View style={styles.rate}>
        {[-5, -1].map(renderRateKey)}
        <View accessible aria-live="polite" style={styles.rateValue}>
          <AppText variant="tab" color="textMuted">
            {t('switcher.rate')}
          </AppText>
          <AppText variant="key">
            {frameCount === undefined ? '–' : t('switcher.frames', {count: frameCount})}
          </AppText>
        </View>
        {[1, 5].map(renderRateKey)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  settings: {gap: SPACING.xs},
  rate: {flexDirection: 'row', gap: SPACING.xs},
  rateKey: {maxWidth: SIZES.primaryTarget},
  rateValue: {
    flex: 2,
    minWidth: SIZES.primaryTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default TransitionSettings;
