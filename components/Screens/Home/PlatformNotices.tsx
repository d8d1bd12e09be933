import {useTranslation} from 'react-i18next';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import {useActiveDestination, useActiveEncoder, useRecords} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';
import InternetNotice from '../../Modals/ConnectPlatform/InternetNotice';
import SignInNotice from '../../Modals/ConnectPlatform/SignInNotice';
import StoredKeyNotice from '../../Modals/ConnectPlatform/StoredKeyNotice';
import {useBroadcastMismatch, useIsStreamChanging} from './useBroadcastStatus';

const PlatformNotices = () => {
  const {t} = useTranslation();
  const accounts = useRecords(records => records.accounts);
  const destination = useActiveDestination();
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  const isNotLive = useBroadcastMismatch('notLive') !== null;
  const isUnconfirmed = useBroadcastMismatch('unconfirmed') !== null;
  const isChanging = useIsStreamChanging();
  return (
    <>
      {isNotLive && !isChanging && <Notice tone="warning" title={t('broadcast.notLive')} />}
      {isUnconfirmed && !isChanging && <Notice tone="warning" title={t('broadcast.unconfirmed')} />}
      {destination?.kind === 'platform' && <InternetNotice />}
      {destination && isRunning && <StoredKeyNotice destinationId={destination.id} />}
      {accounts.map(({id}) => (
        <SignInNotice key={id} accountId={id} />
      ))}
    </>
  );
};

export default PlatformNotices;
