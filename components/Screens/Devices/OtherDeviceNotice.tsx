import {useTranslation} from 'react-i18next';
import type {Switcher} from '../../../types/records';
import {useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Notice from '../../Controls/Notice';
import {useAsyncAction} from '../../Controls/useAsyncAction';

interface OtherDeviceNoticeProps {
  switcher: Switcher;
}

const OtherDeviceNotice = ({switcher: {id, name, host}}: OtherDeviceNoticeProps) => {
  const {t} = useTranslation();
  const {acceptOtherDevice} = useServices().switchers;
  const {errorCode, runAction} = useAsyncAction();
  return (
    <>
      <Notice
        tone="warning"
        title={t('devices.otherDevice', {host})}
        message={t('devices.otherDeviceHint', {name})}
        actions={[
          {
            label: t('devices.useOtherDevice'),
            onPress: () => runAction(() => acceptOtherDevice(id)),
          },
        ]}
      />
      <ErrorNotice errorCode={errorCode} />
    </>
  );
};

export default OtherDeviceNotice;
