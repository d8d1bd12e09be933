import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useFocusEffect} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LocalNetworkNotice from '../../App/LocalNetworkNotice';
import type {ScreenProps} from '../../App/routes';
import {useRecords, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import {useIncrementalList} from '../../Controls/useIncrementalList';
import DiscoveredLights from './DiscoveredLights';
import SavedLightRow from './SavedLightRow';

const LightsScreen = ({navigation, route}: ScreenProps<'Lights'>) => {
  const {t} = useTranslation();
  const {inputId} = route.params;
  const lights = useIncrementalList(useRecords(records => records.lights));
  useFocusEffect(useServices().lightReachability.startProbing);
  return (
    <Screen
      footer={
        <Button
          icon={faPlus}
          label={t('devices.addByAddress')}
          onPress={() => navigation.navigate('LightForm', {inputId})}
        />
      }>
      <LocalNetworkNotice />
      {lights.length > 0 ? (
        <Section title={t('lights.saved')}>
          {lights.map(light => (
            <SavedLightRow key={light.id} light={light} />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon={faLightbulb}
          title={t('lights.emptyTitle')}
          message={t('lights.emptyMessage')}
        />
      )}
      <DiscoveredLights inputId={inputId} />
    </Screen>
  );
};

export default LightsScreen;
