import {useTranslation} from 'react-i18next';
import type {ActiveDevice} from '../../../lib/Services/devices/activeDevice';
import type {Switcher} from '../../../types/records';
import type {ConnectionFault} from '../../../types/switcher';
import LocalNetworkNotice from '../../App/LocalNetworkNotice';
import {useActiveEncoder, useActiveSwitcher} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';
import OtherDeviceNotice from './OtherDeviceNotice';

function useSwitcherWithFault(fault: ConnectionFault): Switcher | null {
  const selectSwitcher = ({switcher, snapshot}: ActiveDevice) =>
    snapshot.connectionFault === fault ? switcher : null;
  const switcher = useActiveSwitcher(selectSwitcher);
  return useActiveEncoder(selectSwitcher) ?? switcher;
}

/** The known causes of a missing connection. */
const DeviceNotices = () => {
  const {t} = useTranslation();
  const switcherWithoutSlot = useSwitcherWithFault('noFreeSlot');
  const replacedSwitcher = useSwitcherWithFault('otherDevice');
  return (
    <>
      <LocalNetworkNotice />
      {switcherWithoutSlot && (
        <Notice
          tone="warning"
          title={t('devices.noFreeSlot', {name: switcherWithoutSlot.name})}
          message={t('devices.noFreeSlotHint')}
        />
      )}
      {replacedSwitcher && <OtherDeviceNotice switcher={replacedSwitcher} />}
    </>
  );
};

export default DeviceNotices;
