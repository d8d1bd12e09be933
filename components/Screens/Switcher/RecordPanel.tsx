import {faCircle} from '@fortawesome/free-solid-svg-icons/faCircle';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../../lib/Helpers/formatting';
import {useActiveSwitcher, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import Notice from '../../Controls/Notice';
import Section from '../../Controls/Section';
import OutputStatus from './OutputStatus';
import {useIsSwitcherConnected} from './useIsSwitcherConnected';

const RecordPanel = () => {
  const {t} = useTranslation();
  const {runCommand} = useServices().switcherControl;
  const recording = useActiveSwitcher(({snapshot}) => snapshot.recording);
  const isConnected = useIsSwitcherConnected();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isRecording = recording?.state === 'recording';

  return (
    <Section title={t('record.title')} layout="padded">
      {recording ? (
        <OutputStatus
          label={t(`record.states.${recording.state}`)}
          tone={isRecording ? 'onAir' : 'neutral'}
          durationSeconds={isRecording ? recording.durationSeconds : null}
        />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t(isConnected ? 'record.noRecorder' : 'record.unknown')}
        </AppText>
      )}
      {recording && recording.diskState !== 'ready' && (
        <Notice tone="warning" message={t(`record.disk.${recording.diskState}`)} />
      )}
      {recording?.diskState === 'ready' && recording.remainingSeconds !== null && (
        <AppText variant="caption" color="textMuted">
          {t('record.remaining', {time: formatDuration(recording.remainingSeconds)})}
        </AppText>
      )}
      {isRecording ? (
        <Button
          variant="danger"
          icon={faStop}
          label={t('record.stop')}
          onPress={() => setIsConfirmingStop(true)}
        />
      ) : (
        <Button
          variant="secondary"
          icon={faCircle}
          label={t('record.start')}
          disabled={recording?.state !== 'idle'}
          onPress={() => runCommand({type: 'startRecording'})}
        />
      )}
      {isConfirmingStop && (
        <ConfirmDialog
          title={t('record.stopTitle')}
          message={t('record.stopMessage')}
          confirmLabel={t('record.stop')}
          onConfirm={() => runCommand({type: 'stopRecording'})}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Section>
  );
};

export default RecordPanel;
