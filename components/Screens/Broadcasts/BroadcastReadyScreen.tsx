import {useTranslation} from 'react-i18next';
import {findRow} from '../../../lib/Helpers/rows';
import type {ScreenProps} from '../../App/routes';
import {useRecords} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ErrorNotice from '../../Controls/ErrorNotice';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import BroadcastDetails from './BroadcastDetails';

const BroadcastReadyScreen = ({navigation, route}: ScreenProps<'BroadcastReady'>) => {
  const {t} = useTranslation();
  const broadcast = useRecords(({broadcasts}) => findRow(broadcasts, route.params.broadcastId));
  const destinationId = useRecords(
    ({destinations}) => destinations.find(({accountId}) => accountId === broadcast?.accountId)?.id,
  );
  if (!broadcast || !destinationId) {
    return (
      <Screen>
        <ErrorNotice errorCode="broadcastReplaced" />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          label={t('screens.SendToDevice')}
          onPress={() => navigation.navigate('SendToDevice', {destinationId})}
        />
      }>
      <Section>
        <BroadcastDetails broadcast={broadcast} />
      </Section>
    </Screen>
  );
};

export default BroadcastReadyScreen;
