import {StyleSheet, View} from 'react-native';
import {formatDuration} from '../../../lib/Helpers/formatting';
import AppText from '../../Controls/AppText';
import Chip from '../../Controls/Chip';
import type {Tone} from '../../Controls/tones';
import {useAnnouncement} from '../../Controls/useAnnouncement';

interface OutputStatusProps {
  label: string;
  tone: Tone;
  durationSeconds: number | null;
}

const OutputStatus = ({label, tone, durationSeconds}: OutputStatusProps) => {
  useAnnouncement(label);
  return (
    <View style={styles.status}>
      <Chip label={label} tone={tone} />
      {durationSeconds !== null && (
        <AppText role="timer" variant="label">
          {formatDuration(durationSeconds)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default OutputStatus;
