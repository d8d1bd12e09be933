import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../../types/records';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Notice from '../../Controls/Notice';
import {useMaskedKey} from './useDestinationText';

interface KeyNoticeProps {
  destination: Destination;
}

/** Leads to a usable key for a custom destination. */
const KeyNotice = ({destination}: KeyNoticeProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {keyCapture} = useServices();
  const hasKey = useMaskedKey(destination) !== null;

  if (destination.kind === 'perSession') {
    const action = {
      label: t(hasKey ? 'capture.startAgain' : 'capture.start'),
      onPress: () => keyCapture.startCapture(destination),
    };
    if (!hasKey) {
      return <Notice tone="info" message={t('capture.needed')} actions={[action]} />;
    }
    return destination.isKeyUsed ? (
      <Notice tone="warning" message={t('capture.keyUsed')} actions={[action]} />
    ) : (
      <Button variant="secondary" {...action} />
    );
  }

  const enterKey = () => navigate('DestinationForm', {destinationId: destination.id});
  return destination.kind === 'fixed' && !hasKey ? (
    <Notice
      tone="warning"
      message={t('errors.streamKeyMissing')}
      actions={[{label: t('destinations.enterKey'), onPress: enterKey}]}
    />
  ) : null;
};

export default KeyNotice;
