import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {needsBroadcastLookup} from '../../../lib/Services/stream/broadcastStatus';
import {useActiveEncoder, useRecords, useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Notice from '../../Controls/Notice';
import {useBroadcastStatuses} from './useBroadcastStatus';

/** The progress and the failure of the YouTube half of Stop. */
const BroadcastEndNotice = () => {
  const {t} = useTranslation();
  const {store, endBroadcast, cancelEnding} = useServices().broadcastEnding;
  const {isEnding, errorCode} = useStore(store);
  const encoderState = useActiveEncoder(({snapshot}) => snapshot.stream?.state);
  const statuses = useBroadcastStatuses();
  const broadcast = useRecords(({broadcasts}) => broadcasts.find(row => row.isEndPending));

  if (isEnding && (broadcast || statuses.some(needsBroadcastLookup))) {
    const actions = [{label: t('common.cancel'), onPress: cancelEnding}];
    return (
      <Notice
        tone="info"
        isBusy
        title={t(broadcast ? 'broadcast.ending' : 'broadcast.lookingUp')}
        actions={actions}
      />
    );
  }
  if (!broadcast) {
    return errorCode === 'broadcastLookupFailed' ? (
      <ErrorNotice errorCode={errorCode} onDismiss={cancelEnding} />
    ) : null;
  }
  const hasStopped = encoderState === 'idle' || encoderState === 'stopping';
  return (
    <Notice
      tone="warning"
      title={t(hasStopped ? 'broadcast.stoppedButOpen' : 'broadcast.stillOpen')}
      message={errorCode ? t(`errors.${errorCode}`) : broadcast.title}
      actions={[{label: t('common.retry'), onPress: () => endBroadcast(broadcast)}]}
    />
  );
};

export default BroadcastEndNotice;
