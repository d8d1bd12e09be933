import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {useActiveSwitcher, useServices} from '../../App/servicesContext';
import Section from '../../Controls/Section';
import PanelKey from './PanelKey';

const KeyerKeys = () => {
  const {t} = useTranslation();
  const {runCommand} = useServices().switcherControl;
  const keyers = useActiveSwitcher(({snapshot}) => snapshot.keyers);
  return (
    keyers.length > 0 && (
      <Section title={t('switcher.keyers')} layout="plain">
        <View style={styles.keys}>
          {keyers.map(({isOnAir}, keyerIndex) => (
            <PanelKey
              key={keyerIndex}
              role="switch"
              aria-checked={isOnAir}
              label={t('switcher.keyer', {number: keyerIndex + 1})}
              legend={t(isOnAir ? 'switcher.keyerOnAir' : 'switcher.keyerOff')}
              lamp={isOnAir ? 'program' : 'unlit'}
              onPress={() => runCommand({type: 'setKeyerOnAir', keyerIndex, isOnAir: !isOnAir})}
            />
          ))}
        </View>
      </Section>
    )
  );
};

const styles = StyleSheet.create({
  keys: {flexDirection: 'row', gap: SPACING.xs},
});

export default KeyerKeys;
