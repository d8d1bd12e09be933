import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {CACHE_WARNING_PERCENT} from '../../../lib/Services/stream/encoderMonitor';
import {useActiveEncoder, useServices} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';

const EncoderWarnings = () => {
  const {t} = useTranslation();
  const hasTimedOut = useStore(useServices().encoderMonitor, state => state.hasConnectingTimedOut);
  const warning = useActiveEncoder(({snapshot: {stream}}) => {
    if (stream?.state === 'interrupted') {
      return 'interrupted';
    }
    if (stream?.state === 'streaming' && stream.cachePercent >= CACHE_WARNING_PERCENT) {
      return 'cacheFilling';
    }
    return hasTimedOut ? 'stillConnecting' : null;
  });
  return (
    warning && (
      <Notice
        tone="warning"
        title={t(`stream.warnings.${warning}.title`)}
        message={t(`stream.warnings.${warning}.message`)}
      />
    )
  );
};

export default EncoderWarnings;
