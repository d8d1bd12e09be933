import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Broadcast} from '../../../types/platforms';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';

interface EndBroadcastButtonProps {
  broadcast: Broadcast;
}

const EndBroadcastButton = ({broadcast}: EndBroadcastButtonProps) => {
  const {t} = useTranslation();
  const {broadcastEnding} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" label={t('broadcast.end')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('broadcast.endTitle')}
          message={t('broadcast.endMessage', {title: broadcast.title})}
          confirmLabel={t('broadcast.end')}
          onConfirm={() => {
            broadcastEnding.endBroadcast(broadcast);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default EndBroadcastButton;
