import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {CAPTURE_SCRIPT} from '../../../lib/Services/capture/captureScript';
import type {CapturePage} from '../../../lib/Services/capture/keyCapture';
import {getHttpsHost} from '../../../lib/Services/capture/pageMessage';
import Header from '../../App/Header';
import IncomingCallBanner from '../../App/IncomingCallBanner';
import {useServices} from '../../App/servicesContext';
import IconButton from '../../Controls/IconButton';
import KeyboardSafeView from '../../Controls/KeyboardSafeView';
import Screen from '../../Controls/Screen';
import CaptureStatus from './CaptureStatus';

interface CaptureBrowserProps {
  page: CapturePage;
}

const isUrlAllowed = (url: string) => getHttpsHost(url) !== null;

const CaptureBrowser = ({page}: CaptureBrowserProps) => {
  const {t} = useTranslation();
  const {keyCapture, views} = useServices();
  const {isVisible} = page;

  useEffect(() => {
    if (isVisible && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        keyCapture.setPageVisible(false);
        return true;
      });
      return () => subscription.remove();
    }
  }, [isVisible, keyCapture]);

  return (
    <>
      {isVisible && (
        <>
          <Header
            title={t('capture.title')}
            subtitle={page.pageHost ?? undefined}
            leading={
              <IconButton
                icon={faXmark}
                label={t('common.close')}
                color="onHeader"
                onPress={() => keyCapture.setPageVisible(false)}
              />
            }
            trailing={
              page.progress.status !== 'saved' && (
                <IconButton
                  icon={faRotateRight}
                  label={t('capture.reload')}
                  color="onHeader"
                  onPress={keyCapture.reloadPage}
                />
              )
            }
          />
          <IncomingCallBanner />
        </>
      )}
      <KeyboardSafeView>
        <Screen isScrollable={false} footer={isVisible && <CaptureStatus page={page} />}>
          <views.WebPageView
            key={page.loadCount}
            url={page.startUrl}
            injectedScript={CAPTURE_SCRIPT}
            isUrlAllowed={isUrlAllowed}
            onMessage={keyCapture.handleMessage}
            onPageLoad={keyCapture.handlePageLoad}
            onLoadError={keyCapture.handleLoadError}
          />
        </Screen>
      </KeyboardSafeView>
    </>
  );
};

export default CaptureBrowser;
