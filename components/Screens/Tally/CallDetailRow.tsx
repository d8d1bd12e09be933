import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {findRow} from '../../../lib/Helpers/rows';
import {SPACING} from '../../../styles/metrics';
import {TYPOGRAPHY} from '../../../styles/typography';
import {useRecords, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import {useCallProgressText} from '../Lights/useCallProgressText';
import RetryKey from './RetryKey';
import {useCallLight} from './useLightCall';

const RESERVED_LINE_COUNT = 3;

/** The latest call's result in full. Its height is reserved, so that the keys below stay still. */
const CallDetailRow = () => {
  const {t} = useTranslation();
  const callLight = useCallLight();
  const {progressByLightId} = useStore(useServices().lightCalls.store);
  const [lightId, progress] = Object.entries(progressByLightId).pop() ?? [];
  const light = useRecords(records => findRow(records.lights, lightId));
  const {title, detail} = useCallProgressText(progress);
  const hasFailed = light && progress?.status === 'unreachable';
  return (
    <View style={styles.row}>
      <AppText variant="caption" color={hasFailed ? 'danger' : 'textMuted'} style={styles.text}>
        {light ? `${light.name}: ${detail ?? title}` : t('call.chipsHint')}
      </AppText>
      {hasFailed && <RetryKey color="danger" onPress={() => callLight(light.id)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    minHeight: RESERVED_LINE_COUNT * TYPOGRAPHY.caption.lineHeight,
  },
  text: {flex: 1},
});

export default CallDetailRow;
