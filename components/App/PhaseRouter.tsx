import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import FailureScreen from '../Screens/FailureScreen';
import LaunchScreen from '../Screens/LaunchScreen';
import OnboardingScreen from '../Screens/Onboarding/OnboardingScreen';
import RootNavigator from './RootNavigator';
import {useServices} from './servicesContext';

const PhaseRouter = () => {
  const {t} = useTranslation();
  const {lifecycle} = useServices();
  const {phase, errorCode} = useStore(lifecycle.store);
  switch (phase) {
    case 'stopped':
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return (
        <FailureScreen
          title={t('failure.storageTitle')}
          message={t(`errors.${errorCode ?? 'unexpected'}`)}
          actionLabel={t('common.retry')}
          onAction={lifecycle.startApp}
        />
      );
    case 'onboarding':
      return <OnboardingScreen />;
    case 'running':
    case 'deleting':
      return <RootNavigator />;
  }
};

export default PhaseRouter;
