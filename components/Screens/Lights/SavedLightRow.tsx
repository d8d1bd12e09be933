import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faVideo} from '@fortawesome/free-solid-svg-icons/faVideo';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import type {TallyLight} from '../../../types/lights';
import Chip from '../../Controls/Chip';
import Row from '../../Controls/Row';
import ReachabilityChip from './ReachabilityChip';
import {useInputOptions} from './useInputOptions';

interface SavedLightRowProps {
  light: TallyLight;
}

const SavedLightRow = ({light}: SavedLightRowProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const input = useInputOptions(light.input).find(option => option.value === light.input);
  return (
    <Row
      icon={faLightbulb}
      title={light.name}
      subtitle={t('lights.summary', {kind: t(`lights.kinds.${light.protocol}`), host: light.host})}
      onPress={() => navigate('LightForm', {lightId: light.id})}>
      <View style={styles.chips}>
        <ReachabilityChip lightId={light.id} />
        {input && <Chip tone="neutral" icon={faVideo} label={input.label} />}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs},
});

export default SavedLightRow;
