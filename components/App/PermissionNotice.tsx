import {useTranslation} from 'react-i18next';
import Notice from '../Controls/Notice';
import {useAsyncAction} from '../Controls/useAsyncAction';
import {useServices} from './servicesContext';

interface PermissionNoticeProps {
  title: string;
  message: string;
}

/** A warning with a link to the app's page in the system settings. */
const PermissionNotice = ({title, message}: PermissionNoticeProps) => {
  const {t} = useTranslation();
  const {links} = useServices();
  const {runAction, errorCode} = useAsyncAction();
  const openSettings = () => runAction(() => links.openAppSettings());
  return (
    <Notice
      tone="warning"
      title={title}
      message={errorCode ? t('permissions.settingsFailed') : message}
      actions={[{label: t('permissions.settings'), onPress: openSettings}]}
    />
  );
};

export default PermissionNotice;
