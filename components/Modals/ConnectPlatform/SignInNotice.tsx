import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../../lib/Helpers/rows';
import {useRecords} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';

interface SignInNoticeProps {
  accountId: string | null;
}

/** Shown while the account has the status `needsReauth`. */
const SignInNotice = ({accountId}: SignInNoticeProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const account = useRecords(({accounts}) => findRow(accounts, accountId));
  if (account?.status !== 'needsReauth') {
    return null;
  }
  const {platform, channelName} = account;
  return (
    <Notice
      tone="warning"
      title={t('platforms.signInExpired', {platform: t(`platforms.names.${platform}`)})}
      message={channelName}
      actions={[
        {label: t('platforms.signInAgain'), onPress: () => navigate('ConnectPlatform', {platform})},
      ]}
    />
  );
};

export default SignInNotice;
