import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faNetworkWired} from '@fortawesome/free-solid-svg-icons/faNetworkWired';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import AccountsSection from './AccountsSection';
import AppearanceSettings from './AppearanceSettings';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {config, lifecycle} = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen>
      <AppearanceSettings />
      <AccountsSection />
      <Section title={t('settings.setup')}>
        <Row
          icon={faNetworkWired}
          title={t('screens.Devices')}
          onPress={() => navigate('Devices')}
        />
        <Row
          icon={faLightbulb}
          title={t('screens.Lights')}
          onPress={() => navigate('Lights', {})}
        />
        <Row
          icon={faFileLines}
          title={t('screens.Templates')}
          onPress={() => navigate('Templates')}
        />
      </Section>
      <Section title={t('settings.about')}>
        <Row
          icon={faShieldHalved}
          title={t('screens.Privacy')}
          onPress={() => navigate('Privacy')}
        />
        <Row
          icon={faScaleBalanced}
          title={t('screens.Attributions')}
          onPress={() => navigate('Attributions')}
        />
        <Row icon={faCircleInfo} title={t('settings.version', {version: config.appVersion})} />
      </Section>
      <Button
        label={t('settings.deleteAll')}
        variant="danger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          confirmLabel={t('settings.deleteAll')}
          onConfirm={lifecycle.deleteAllData}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
