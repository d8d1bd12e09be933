import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import PermissionNotice from '../../App/PermissionNotice';
import {useServices} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';

const TallyWarningNotices = () => {
  const {t} = useTranslation();
  const {lockedTally, tallyWarnings} = useServices();
  return useStore(tallyWarnings).map(warning => {
    const texts = {
      title: t(`tallyWarnings.${warning}.title`),
      message: t(`tallyWarnings.${warning}.message`),
    };
    if (warning === 'notificationsDenied' || warning === 'activityRefused') {
      return <PermissionNotice key={warning} {...texts} />;
    }
    const actions =
      warning === 'startFailed'
        ? [{label: t('common.retry'), onPress: lockedTally.retryStart}]
        : [];
    return <Notice key={warning} tone="warning" actions={actions} {...texts} />;
  });
};

export default TallyWarningNotices;
