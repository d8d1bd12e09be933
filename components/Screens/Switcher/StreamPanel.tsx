import {useTranslation} from 'react-i18next';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import {useActiveEncoder} from '../../App/servicesContext';
import Section from '../../Controls/Section';
import EncoderWarnings from '../Home/EncoderWarnings';
import StreamButton from '../Home/StreamButton';
import {TONE_BY_STREAM_STATE} from '../Home/StreamStatusPanel';
import {useStreamDisplayState} from '../Home/useStreamState';
import OutputStatus from './OutputStatus';

const StreamPanel = () => {
  const {t} = useTranslation();
  const state = useStreamDisplayState();
  const durationSeconds = useActiveEncoder(({snapshot}) =>
    isEncoderRunning(snapshot) ? snapshot.stream?.durationSeconds : null,
  );
  return (
    <Section title={t('tabs.stream')} layout="padded">
      <OutputStatus
        label={t(`stream.states.${state}`)}
        tone={TONE_BY_STREAM_STATE[state]}
        durationSeconds={durationSeconds ?? null}
      />
      <EncoderWarnings />
      <StreamButton />
    </Section>
  );
};

export default StreamPanel;
