import {useTranslation} from 'react-i18next';
import type {ActiveDevice} from '../../../lib/Services/devices/activeDevice';
import LocalNetworkNotice from '../../App/LocalNetworkNotice';
import {useActiveEncoder, useActiveSwitcher} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';

function selectNameWithoutFreeSlot({switcher, snapshot}: ActiveDevice): string | undefined {
  return snapshot.connectionFault === 'noFreeSlot' ? switcher?.name : undefined;
}

/** The known causes of a missing connection. */
const DeviceNotices = () => {
  const {t} = useTranslation();
  const switcherName = useActiveSwitcher(selectNameWithoutFreeSlot);
  const name = useActiveEncoder(selectNameWithoutFreeSlot) ?? switcherName;
  return (
    <>
      <LocalNetworkNotice />
      {name !== undefined && (
        <Notice
          tone="warning"
          title={t('devices.noFreeSlot', {name})}
          message={t('devices.noFreeSlotHint')}
        />
      )}
    </>
  );
};

export default DeviceNotices;
