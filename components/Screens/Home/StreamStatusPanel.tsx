import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration, formatMegabits} from '../../../lib/Helpers/formatting';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {useActiveEncoder} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import {TONE_COLORS, type Tone} from '../../Controls/tones';
import {useAnnouncement} from '../../Controls/useAnnouncement';
import {useHeldDestination, useStreamDisplayState, type StreamDisplayState} from './useStreamState';

const NO_VALUE = '–';

export const TONE_BY_STREAM_STATE: Record<StreamDisplayState, Tone> = {
  noDevice: 'neutral',
  noEncoder: 'neutral',
  idle: 'neutral',
  unknown: 'warning',
  connecting: 'warning',
  interrupted: 'warning',
  stopping: 'warning',
  notLive: 'warning',
  streaming: 'onAir',
};

const StreamStatusPanel = () => {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const state = useStreamDisplayState();
  const stream = useActiveEncoder(({snapshot}) =>
    isEncoderRunning(snapshot) ? snapshot.stream : null,
  );
  const destination = useHeldDestination();
  const {content, surface} = TONE_COLORS[TONE_BY_STREAM_STATE[state]];
  const stateLabel = t(`stream.states.${state}`);
  useAnnouncement(stateLabel);

  const readings = {
    duration: stream && formatDuration(stream.durationSeconds),
    bitrate:
      stream && t('stream.megabits', {value: formatMegabits(stream.bitsPerSecond, i18n.language)}),
    cache: stream && t('stream.percent', {value: stream.cachePercent}),
  };

  return (
    <View style={styles.panel}>
      <View role="status" style={[styles.lamp, {backgroundColor: colors[surface]}]}>
        <AppText variant="title" color={content} style={styles.centered}>
          {stateLabel}
        </AppText>
        {stream && destination !== undefined && (
          <AppText color={content} style={styles.centered}>
            {destination
              ? t('stream.toDestination', {name: destination.label})
              : t('stream.toUnknownDestination')}
          </AppText>
        )}
      </View>
      <View style={styles.readings}>
        {(['duration', 'bitrate', 'cache'] as const).map(name => (
          <View key={name} accessible style={styles.reading}>
            <AppText variant="overline" color="textMuted">
              {t(`stream.readings.${name}`)}
            </AppText>
            <AppText variant="heading">{readings[name] ?? NO_VALUE}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {padding: SPACING.sm, borderRadius: RADIUS.panel, backgroundColor: colors.surface},
  lamp: {
    justifyContent: 'center',
    minHeight: 96,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  centered: {textAlign: 'center'},
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  reading: {flexGrow: 1, alignItems: 'center'},
}));

export default StreamStatusPanel;
