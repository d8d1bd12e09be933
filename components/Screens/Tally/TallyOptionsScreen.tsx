import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LocalNetworkNotice from '../../App/LocalNetworkNotice';
import {usePreference, useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import SwitchRow from '../../Controls/SwitchRow';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import CueSamples from './CueSamples';
import TallyWarningNotices from './TallyWarningNotices';

const TallyOptionsScreen = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {updatePreferences} = useServices().preferences;
  const phoneName = usePreference('phoneName');
  const {runAction, errorCode} = useAsyncAction();

  const setReceivingCalls = async (isReceivingCalls: boolean) => {
    await updatePreferences({isReceivingCalls});
    if (isReceivingCalls && !phoneName) {
      navigate('PhoneNameForm');
    }
  };

  return (
    <Screen>
      <ErrorNotice errorCode={errorCode} />
      <LocalNetworkNotice />
      <TallyWarningNotices />
      <Section title={t('tallyOptions.callsTitle')}>
        <Row
          icon={faLightbulb}
          title={t('screens.Lights')}
          onPress={() => navigate('Lights', {})}
        />
        <SwitchRow
          icon={faBell}
          title={t('tallyOptions.receiveCalls')}
          subtitle={t('tallyOptions.receiveCallsHint')}
          isOn={usePreference('isReceivingCalls')}
          onChange={isOn => runAction(() => setReceivingCalls(isOn))}
        />
        <Row
          icon={faTag}
          title={t('screens.PhoneNameForm')}
          subtitle={phoneName || t('tallyOptions.noPhoneName')}
          onPress={() => navigate('PhoneNameForm')}
        />
      </Section>
      <Section title={t('tallyOptions.lockScreenTitle')}>
        <SwitchRow
          icon={faLock}
          title={t('tallyOptions.lockedTally')}
          subtitle={t('tallyOptions.lockedTallyHint')}
          isOn={usePreference('isLockedTallyEnabled')}
          onChange={isOn => runAction(() => updatePreferences({isLockedTallyEnabled: isOn}))}
        />
      </Section>
      <CueSamples />
    </Screen>
  );
};

export default TallyOptionsScreen;
