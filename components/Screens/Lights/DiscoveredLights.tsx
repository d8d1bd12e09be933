import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {listAddableLights} from '../../../lib/Services/lights/lightDiscovery';
import {usePreference, useRecords, useServices} from '../../App/servicesContext';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';

interface DiscoveredLightsProps {
  inputId?: number;
}

const DiscoveredLights = ({inputId}: DiscoveredLightsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const announcements = useStore(useServices().discovery.store, state => state.announcements);
  const savedLights = useRecords(records => records.lights);
  const lights = listAddableLights(announcements, savedLights, usePreference('phoneId'));
  return (
    <Section title={t('devices.discovered')} hint={t('lights.discoveredHint')}>
      {lights.map(({id, name, protocol, host}) => (
        <Row
          key={id}
          icon={faCirclePlus}
          title={name}
          subtitle={t('lights.summary', {kind: t(`lights.kinds.${protocol}`), host})}
          onPress={() => navigate('LightForm', {announcementId: id, inputId})}
        />
      ))}
      {lights.length === 0 && <Row icon={faMagnifyingGlass} title={t('lights.searching')} />}
    </Section>
  );
};

export default DiscoveredLights;
