import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findAccountDestination} from '../../../lib/Helpers/broadcasts';
import {findRow} from '../../../lib/Helpers/rows';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import type {ScreenProps} from '../../App/routes';
import {useActiveEncoder, useRecords} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Notice from '../../Controls/Notice';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import StreamButton from '../Home/StreamButton';
import BroadcastDetails from './BroadcastDetails';

const BroadcastReadyScreen = ({navigation, route}: ScreenProps<'BroadcastReady'>) => {
  const {t} = useTranslation();
  const broadcast = useRecords(({broadcasts}) => findRow(broadcasts, route.params.broadcastId));
  const destinationId = useRecords(
    ({destinations}) => findAccountDestination(destinations, broadcast?.accountId)?.id,
  );
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  const isLive = broadcast?.state === 'live';
  const [initial] = useState({isRunning, isLive});
  const hasStarted = (isRunning && !initial.isRunning) || (isLive && !initial.isLive);

  // Home shows the progress of Go Live.
  useEffect(() => {
    if (hasStarted && navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Stream'});
    }
  }, [hasStarted, navigation]);

  if (!broadcast || !destinationId) {
    return (
      <Screen>
        <Notice tone="info" message={t('broadcast.replaced')} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <StreamButton isLarge />
          {/* Last, so that a late second tap on Create cannot go live. */}
          <Button
            label={t('screens.SendToDevice')}
            icon={faPaperPlane}
            variant="secondary"
            onPress={() => navigation.navigate('SendToDevice', {destinationId})}
          />
        </>
      }>
      <Section>
        <BroadcastDetails broadcast={broadcast} />
      </Section>
    </Screen>
  );
};

export default BroadcastReadyScreen;
