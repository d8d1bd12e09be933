import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {useTranslation} from 'react-i18next';
import Header from '../../App/Header';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ErrorNotice from '../../Controls/ErrorNotice';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import IntroPanel from './IntroPanel';

const TOPICS = [
  ['localNetwork', faWifi],
  ['notifications', faBell],
  ['privacy', faShieldHalved],
] as const;

const OnboardingScreen = () => {
  const {t} = useTranslation();
  const {lifecycle, permissions} = useServices();
  const {runAction, isPending, errorCode} = useAsyncAction();
  const handleContinue = () =>
    runAction(async () => {
      await permissions.requestPermissions();
      await lifecycle.completeOnboarding();
    });
  return (
    <>
      <Header title={t('common.appName')} />
      <Screen
        footer={
          <>
            <ErrorNotice errorCode={errorCode} />
            <Button label={t('onboarding.continue')} isBusy={isPending} onPress={handleContinue} />
          </>
        }>
        <IntroPanel />
        <Section title={t('onboarding.topicsTitle')} hint={t('onboarding.promptHint')}>
          {TOPICS.map(([topic, icon]) => (
            <Row
              key={topic}
              icon={icon}
              title={t(`onboarding.topics.${topic}.title`)}
              subtitle={t(`onboarding.topics.${topic}.text`)}
            />
          ))}
        </Section>
      </Screen>
    </>
  );
};

export default OnboardingScreen;
