import {useTranslation} from 'react-i18next';
import Notice from '../../Controls/Notice';
import {useHasInternet} from './useHasInternet';

/** The visible reason for platform actions that `useHasInternet` disables. */
const InternetNotice = () => {
  const {t} = useTranslation();
  return useHasInternet() ? null : (
    <Notice
      tone="warning"
      title={t('platforms.noInternet')}
      message={t('platforms.noInternetMessage')}
    />
  );
};

export default InternetNotice;
