import {faList} from '@fortawesome/free-solid-svg-icons/faList';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {findCurrentBroadcast} from '../../../lib/Helpers/broadcasts';
import {canReplaceBroadcast} from '../../../lib/Services/stream/broadcastStatus';
import {usePreference, useRecords} from '../../App/servicesContext';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import {useHasInternet} from '../../Modals/ConnectPlatform/useHasInternet';
import BroadcastDetails from '../Broadcasts/BroadcastDetails';
import {useBroadcastStatuses, useIsStreamChanging} from './useBroadcastStatus';

/** Shows a live broadcast, else the current one of the active YouTube destination. */
const BroadcastSection = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasInternet = useHasInternet();
  const isChanging = useIsStreamChanging();
  const activeId = usePreference('activeDestinationId');
  const statuses = useBroadcastStatuses();
  const status =
    statuses.find(({isLive}) => isLive) ??
    statuses.find(({destination}) => destination.id === activeId);
  const broadcast = useRecords(({broadcasts}) =>
    findCurrentBroadcast(broadcasts, status?.account.id),
  );
  if (!status) {
    return null;
  }
  const params = {accountId: status.account.id};
  const isReplaceable = !isChanging && canReplaceBroadcast(status);
  return (
    <Section title={t('screens.BroadcastReady')}>
      {broadcast && <BroadcastDetails broadcast={broadcast} />}
      {isReplaceable && (
        <Row
          icon={faPlus}
          title={t('screens.NewBroadcast')}
          disabled={!hasInternet}
          onPress={() => navigate('NewBroadcast', params)}
        />
      )}
      {isReplaceable && (
        <Row
          icon={faList}
          title={t('broadcast.chooseExisting')}
          disabled={!hasInternet}
          onPress={() => navigate('ChooseBroadcast', params)}
        />
      )}
    </Section>
  );
};

export default BroadcastSection;
