import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {useRecords} from '../../App/servicesContext';
import Section from '../../Controls/Section';
import {useIncrementalList} from '../../Controls/useIncrementalList';
import CallDetailRow from '../Tally/CallDetailRow';
import LightCallChip from '../Tally/LightCallChip';

const LightCallChips = () => {
  const {t} = useTranslation();
  const lights = useIncrementalList(useRecords(records => records.lights));
  if (lights.length === 0) {
    return null;
  }
  return (
    <Section title={t('call.chipsTitle')} layout="plain">
      <View style={styles.chips}>
        {lights.map(light => (
          <LightCallChip key={light.id} light={light} />
        ))}
      </View>
      <CallDetailRow />
    </Section>
  );
};

const styles = StyleSheet.create({
  chips: {zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});

export default memo(LightCallChips);
