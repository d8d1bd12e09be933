import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {CapturePage} from '../../../lib/Services/capture/keyCapture';
import {useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Notice from '../../Controls/Notice';
import {useAsyncAction} from '../../Controls/useAsyncAction';

interface CaptureStatusProps {
  page: CapturePage;
}

const CaptureStatus = ({page: {progress, destinationId}}: CaptureStatusProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {keyCapture} = useServices();
  const {runAction, errorCode} = useAsyncAction();

  const manualEntry = {
    label: t('capture.enterManually'),
    onPress() {
      keyCapture.setPageVisible(false);
      navigate('DestinationForm', {destinationId});
    },
  };

  switch (progress.status) {
    case 'searching':
      return <Notice isBusy tone="info" message={t('capture.searching')} />;
    case 'saved':
      return <Notice tone="success" message={t('capture.saved')} />;
    case 'timedOut':
      return (
        <Notice
          tone="warning"
          title={t('capture.timedOut')}
          actions={[
            manualEntry,
            {label: t('capture.keepLooking'), onPress: keyCapture.resumeSearch},
          ]}
        />
      );
    case 'loadFailed':
      return (
        <Notice
          tone="error"
          message={t('capture.loadFailed')}
          actions={[manualEntry, {label: t('common.retry'), onPress: keyCapture.reloadPage}]}
        />
      );
    case 'found':
      return (
        <>
          <ErrorNotice errorCode={errorCode} />
          <Notice
            tone="success"
            title={t('capture.found')}
            message={[t('capture.server', progress), t('capture.key', progress)].join('\n')}
            actions={[
              {label: t('common.cancel'), onPress: keyCapture.resumeSearch},
              {label: t('capture.use'), onPress: () => runAction(keyCapture.saveFoundValues)},
            ]}
          />
        </>
      );
  }
};

export default CaptureStatus;
