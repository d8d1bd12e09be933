import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import PhaseRouter from './components/App/PhaseRouter';
import {ServicesContext} from './components/App/servicesContext';
import ThemeProvider from './components/App/ThemeProvider';
import RenderErrorScreen from './components/Screens/RenderErrorScreen';
import type {AppServices} from './lib/Services/createAppServices';

interface AppProps {
  services: AppServices;
}

const App = ({services}: AppProps) => {
  // The services outlive this component: Android unmounts it when the activity is destroyed.
  useEffect(() => {
    services.lifecycle.startApp();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.localization}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                <PhaseRouter />
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
};

export default App;
