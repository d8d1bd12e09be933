import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../lib/Helpers/rows';
import {maskServerUrl} from '../../lib/Helpers/streamSettings';
import type {Destination} from '../../types/records';
import type {ScreenProps} from '../App/routes';
import {
  useActiveEncoder,
  useIsHeldByEncoder,
  useRecords,
  useServices,
} from '../App/servicesContext';
import AppText from '../Controls/AppText';
import Button from '../Controls/Button';
import ErrorNotice from '../Controls/ErrorNotice';
import Notice from '../Controls/Notice';
import Row from '../Controls/Row';
import Screen from '../Controls/Screen';
import Section from '../Controls/Section';
import {useAsyncAction} from '../Controls/useAsyncAction';
import KeyNotice from '../Screens/Destinations/KeyNotice';
import {useDestinationSummary} from '../Screens/Destinations/useDestinationText';
import DeviceNotices from '../Screens/Devices/DeviceNotices';
import EncoderPicker from '../Screens/Devices/EncoderPicker';
import SignInNotice from './ConnectPlatform/SignInNotice';
import StoredKeyNotice from './ConnectPlatform/StoredKeyNotice';

interface SendPanelProps extends Pick<ScreenProps<'SendToDevice'>, 'navigation'> {
  destination: Destination;
}

const SendPanel = ({destination, navigation}: SendPanelProps) => {
  const {t} = useTranslation();
  const {streamControl, switchers} = useServices();
  const encoder = useActiveEncoder(device => device.switcher);
  const {runAction, cancelAction, isPending, errorCode} = useAsyncAction();
  const [hasSent, setHasSent] = useState(false);
  const isConfirmed = useIsHeldByEncoder(destination.id) && hasSent;
  const {kind, serverUrl, maskedKey} = destination;

  const handleSend = () =>
    runAction(async signal => {
      setHasSent(false);
      await streamControl.sendDestination(destination, signal);
      setHasSent(true);
    });

  const handleSelect = (switcherId: string) =>
    runAction(() => {
      setHasSent(false);
      return switchers.selectEncoder(switcherId);
    });

  const footer = isConfirmed ? (
    <>
      <Notice
        tone="success"
        title={t('send.confirmed')}
        message={t('send.confirmedDetail', {name: encoder?.name, maskedKey})}
      />
      <Button
        label={t('common.done')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Stream'})}
      />
    </>
  ) : (
    <>
      <ErrorNotice errorCode={errorCode} />
      {isPending && <Button variant="text" label={t('common.cancel')} onPress={cancelAction} />}
      <Button icon={faPaperPlane} label={t('send.send')} isBusy={isPending} onPress={handleSend} />
    </>
  );

  return (
    <Screen footer={footer}>
      <DeviceNotices />
      {isConfirmed && <StoredKeyNotice destinationId={destination.id} />}
      <SignInNotice accountId={destination.accountId} />
      <Section title={t('home.destination')}>
        <Row icon={faKey} title={destination.label} subtitle={useDestinationSummary(destination)}>
          {serverUrl !== '' && (
            <AppText variant="caption" color="textMuted">
              {kind === 'perSession' ? maskServerUrl(serverUrl) : serverUrl}
            </AppText>
          )}
        </Row>
      </Section>
      <KeyNotice destination={destination} />
      <EncoderPicker onSelect={handleSelect} />
    </Screen>
  );
};

const SendToDevice = ({route, navigation}: ScreenProps<'SendToDevice'>) => {
  const destination = useRecords(records =>
    findRow(records.destinations, route.params.destinationId),
  );
  return destination && <SendPanel destination={destination} navigation={navigation} />;
};

export default SendToDevice;
