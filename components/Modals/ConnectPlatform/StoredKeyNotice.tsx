import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';

interface StoredKeyNoticeProps {
  destinationId: string;
}

/** Shown when the destination's key was sent without being fetched. */
const StoredKeyNotice = ({destinationId}: StoredKeyNoticeProps) => {
  const {t} = useTranslation();
  const {fallbackDestinationId} = useStore(useServices().platformKeys.store);
  return fallbackDestinationId === destinationId ? (
    <Notice
      tone="warning"
      title={t('platforms.storedKey')}
      message={t('platforms.storedKeyMessage')}
    />
  ) : null;
};

export default StoredKeyNotice;
