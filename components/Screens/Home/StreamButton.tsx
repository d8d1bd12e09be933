import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import {needsYouTubeToStart} from '../../../lib/Services/stream/broadcastSteps';
import {getEncoderErrorCode} from '../../../lib/Services/stream/encoderSteps';
import {
  useActiveDestination,
  useActiveEncoder,
  useRecords,
  useServices,
} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import ErrorNotice from '../../Controls/ErrorNotice';
import {useHasInternet} from '../../Modals/ConnectPlatform/useHasInternet';
import BroadcastEndNotice from './BroadcastEndNotice';
import EndBroadcastButton from './EndBroadcastButton';
import StopButton from './StopButton';
import {useBroadcastMismatch, useIsStreamChanging} from './useBroadcastStatus';
import {useDelayedFlag} from './useDelayedFlag';
import {useGoLive} from './useGoLive';

/** Go Live replaces Stop and asks nothing, so it ignores a tap that was aimed at Stop. */
const GO_LIVE_ENABLE_DELAY_MS = 1000;

interface StreamButtonProps {
  isLarge?: boolean;
}

/** Go Live, Resume, Stop and End broadcast, with their questions and failures. */
const StreamButton = ({isLarge}: StreamButtonProps) => {
  const {t} = useTranslation();
  const {streamControl} = useServices();
  const {operation, errorCode} = useStore(streamControl.store);
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  const isChanging = useIsStreamChanging();
  const sendingStatus = useBroadcastMismatch('notLive', 'unconfirmed');
  const notLiveStatus = sendingStatus?.isLive ? null : sendingStatus;
  const noVideoStatus = useBroadcastMismatch('encoderStopped', 'noVideo', 'encoderUnknown');
  const activeDestination = useActiveDestination();
  const heldStatus = noVideoStatus?.isKeyHeld ? noVideoStatus : notLiveStatus;
  const destination = heldStatus?.destination ?? activeDestination;
  const {goLive, promptElement} = useGoLive(destination?.id);

  const hasInternet = useHasInternet();
  const needsInternet = useRecords(records => needsYouTubeToStart(records, destination));
  const encoderErrorCode = useActiveEncoder(getEncoderErrorCode);
  const unavailableCode = encoderErrorCode ?? (needsInternet && !hasInternet ? 'noInternet' : null);

  // With the link lost, Stop can still end the broadcast.
  const isLostOnAir = encoderErrorCode !== null && noVideoStatus?.isKeyHeld;
  const hasStop = isRunning || operation !== null || isLostOnAir;
  const hasGoLive = !hasStop || (notLiveStatus !== null && !operation);
  const isGoLiveEnabled = useDelayedFlag(hasGoLive, GO_LIVE_ENABLE_DELAY_MS);
  const hasEnd = !isChanging && !(hasStop && noVideoStatus?.isKeyHeld);

  return (
    <>
      <BroadcastEndNotice />
      <ErrorNotice errorCode={errorCode} onDismiss={streamControl.dismissError} />
      {hasGoLive && unavailableCode && unavailableCode !== errorCode && (
        <AppText variant="caption" color="textMuted">
          {t(`errors.${unavailableCode}`)}
        </AppText>
      )}
      {hasEnd && noVideoStatus?.broadcast && (
        <EndBroadcastButton broadcast={noVideoStatus.broadcast} />
      )}
      {hasStop && <StopButton isLarge={isLarge && !hasGoLive} />}
      {hasGoLive && (
        <Button
          isLarge={isLarge}
          icon={faTowerBroadcast}
          label={t(
            noVideoStatus?.destination === destination ? 'broadcast.resume' : 'stream.goLive',
          )}
          detail={destination ? t('stream.toDestination', {name: destination.label}) : undefined}
          disabled={unavailableCode !== null || !isGoLiveEnabled}
          onPress={goLive}
        />
      )}
      {promptElement}
    </>
  );
};

export default StreamButton;
