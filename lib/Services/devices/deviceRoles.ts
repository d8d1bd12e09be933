import type {Switcher} from '../../../types/records';
import {findRow} from '../../Helpers/rows';
import type {CoreServices} from '../coreServices';

export type DeviceRole = 'switcher' | 'encoder';

/** The encoder is the device chosen in Send, or else the active switcher. */
export function getDevicesByRole({
  records,
  preferences,
}: Pick<CoreServices, 'records' | 'preferences'>): Record<DeviceRole, Switcher | null> {
  const {switchers} = records.store.getState();
  const {activeSwitcherId, activeEncoderId} = preferences.store.getState();
  const switcher = findRow(switchers, activeSwitcherId);
  return {switcher, encoder: findRow(switchers, activeEncoderId) ?? switcher};
}
