import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import {getEncoderErrorCode} from '../../../lib/Services/stream/encoderSteps';
import type {GoLiveConsent} from '../../../lib/Services/stream/streamControl';
import {useActiveDestination, useActiveEncoder, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import ErrorNotice from '../../Controls/ErrorNotice';
import GoLivePrompt, {type PromptedQuestion} from './GoLivePrompt';

interface StreamButtonProps {
  isLarge?: boolean;
}

/** Go Live or Stop, with their questions and failures. Home and Switcher share it. */
const StreamButton = ({isLarge}: StreamButtonProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {streamControl, keyCapture} = useServices();
  const {operation, errorCode} = useStore(streamControl.store);
  const destination = useActiveDestination();
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  const unavailableCode = useActiveEncoder(getEncoderErrorCode);
  const [prompt, setPrompt] = useState<{question: PromptedQuestion; consents: GoLiveConsent[]}>();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  const goLive = async (consents: GoLiveConsent[]) => {
    setPrompt(undefined);
    const question = await streamControl.startStream(consents);
    if (question?.type === 'chooseDestination') {
      navigate('Destinations');
    } else if (question?.type === 'captureKey') {
      keyCapture.startCapture(question.destination);
    } else if (question) {
      setPrompt({question, consents: [...consents, question.type]});
    }
  };

  return (
    <>
      <ErrorNotice errorCode={errorCode} onDismiss={streamControl.dismissError} />
      {unavailableCode && unavailableCode !== errorCode && (
        <AppText variant="caption" color="textMuted">
          {t(`errors.${unavailableCode}`)}
        </AppText>
      )}
      {isRunning || operation ? (
        <Button
          isLarge={isLarge}
          variant="danger"
          icon={faStop}
          label={t('stream.stop')}
          detail={operation ? t(`stream.operations.${operation}`) : undefined}
          isBusy={operation === 'stopping'}
          onPress={() => setIsConfirmingStop(true)}
        />
      ) : (
        <Button
          isLarge={isLarge}
          icon={faTowerBroadcast}
          label={t('stream.goLive')}
          detail={destination ? t('stream.toDestination', {name: destination.label}) : undefined}
          disabled={unavailableCode !== null}
          onPress={() => goLive([])}
        />
      )}
      {prompt && (
        <GoLivePrompt
          question={prompt.question}
          onConsent={() => goLive(prompt.consents)}
          onClose={() => setPrompt(undefined)}
        />
      )}
      {isConfirmingStop && (
        <ConfirmDialog
          title={t('stream.stopTitle')}
          message={t('stream.stopMessage')}
          confirmLabel={t('stream.stopConfirm')}
          cancelLabel={t('stream.keepStreaming')}
          onConfirm={() => {
            streamControl.stopStream();
          }}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </>
  );
};

export default StreamButton;
