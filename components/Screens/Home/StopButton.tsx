import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import {useBroadcastStatuses} from './useBroadcastStatus';

interface StopButtonProps {
  isLarge?: boolean;
}

const StopButton = ({isLarge}: StopButtonProps) => {
  const {t} = useTranslation();
  const {streamControl} = useServices();
  const operation = useStore(streamControl.store, state => state.operation);
  const broadcast = useBroadcastStatuses().find(
    status => status.isLive && status.isKeyHeld,
  )?.broadcast;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isLarge={isLarge}
        variant="danger"
        icon={faStop}
        label={t('stream.stop')}
        detail={operation ? t(`stream.operations.${operation}`) : undefined}
        isBusy={operation === 'stopping'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('stream.stopTitle')}
          message={
            broadcast
              ? t('broadcast.endMessage', {title: broadcast.title})
              : t('stream.stopMessage')
          }
          confirmLabel={t('stream.stopConfirm')}
          cancelLabel={t('stream.keepStreaming')}
          onConfirm={() => {
            streamControl.stopStream();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default StopButton;
