import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useActiveDestination, useActiveEncoder, useActiveSwitcher} from '../../App/servicesContext';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import ConnectionChip from '../Devices/ConnectionChip';

const DeviceSection = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const switcher = useActiveSwitcher(device => device.switcher);
  const encoder = useActiveEncoder(device => device.switcher);
  const destinationId = useActiveDestination()?.id;
  return (
    <Section title={t('home.device')}>
      <Row
        icon={faTableCellsLarge}
        title={switcher?.name ?? t('devices.choose')}
        onPress={() => navigate('Devices')}>
        <ConnectionChip switcherId={switcher?.id} />
      </Row>
      {encoder && encoder.id !== switcher?.id && (
        <Row
          icon={faTowerBroadcast}
          title={t('home.encoder', {name: encoder.name})}
          onPress={() =>
            destinationId ? navigate('SendToDevice', {destinationId}) : navigate('Devices')
          }>
          <ConnectionChip switcherId={encoder.id} />
        </Row>
      )}
    </Section>
  );
};

export default DeviceSection;
