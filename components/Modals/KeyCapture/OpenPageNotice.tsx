import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import {useActiveEncoder, useServices} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';

const OpenPageNotice = () => {
  const {t} = useTranslation();
  const {keyCapture} = useServices();
  const page = useStore(keyCapture.store, state => state.page);
  // Some services end the stream when their page is closed.
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  return (
    page && (
      <Notice
        tone="info"
        title={t('capture.pageOpen', {host: page.pageHost})}
        message={t(
          page.progress.status === 'saved' ? 'capture.pageOpenHint' : 'capture.unfinished',
        )}
        actions={[
          {label: t('capture.showPage'), onPress: () => keyCapture.setPageVisible(true)},
          ...(isRunning ? [] : [{label: t('capture.closePage'), onPress: keyCapture.closePage}]),
        ]}
      />
    )
  );
};

export default OpenPageNotice;
