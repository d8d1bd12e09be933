import type {Adapters} from '../../../types/adapters';
import type {ReadonlyStore} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {findRow} from '../../Helpers/rows';
import {combineUnsubscribes} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import {createActiveDeviceStore, type ActiveDevice} from './activeDevice';
import {createConnectionPool, type ConnectionPool} from './connectionPool';
import {getDevicesByRole, type DeviceRole} from './deviceRoles';
import {createSavedSwitcherService, type SavedSwitcherService} from './savedSwitchers';
import {createSwitcherControlService, type SwitcherControlService} from './switcherControl';
import {trackAddresses, trackLastSeen, watchForOnlySwitcher} from './switcherTracking';

export interface DeviceServices {
  connectionPool: ConnectionPool;
  /** The device that switches and reports tally. */
  activeSwitcher: ReadonlyStore<ActiveDevice>;
  /** The device that streams. */
  activeEncoder: ReadonlyStore<ActiveDevice>;
  switchers: SavedSwitcherService;
  switcherControl: SwitcherControlService;
}

export function createDeviceServices({network}: Adapters, core: CoreServices): DeviceServices {
  const connectionPool = createConnectionPool(network.transport, core);

  const followRole = (role: DeviceRole): ReadonlyStore<ActiveDevice> =>
    createActiveDeviceStore([core.records.store, core.preferences.store, connectionPool], () => {
      const switcher = getDevicesByRole(core)[role];
      const entry = findRow(connectionPool.getState().entries, switcher?.id);
      return {switcher, connection: entry?.connection ?? null};
    });
  const activeSwitcher = followRole('switcher');
  const activeEncoder = followRole('encoder');
  const switchers = createSavedSwitcherService(
    network.transport,
    core,
    connectionPool,
    activeEncoder,
  );

  core.lifecycle.registerTask(() =>
    combineUnsubscribes([
      trackAddresses(core, connectionPool),
      trackLastSeen(core, connectionPool),
      // After a failed write the switcher stays in the picker's list of discovered ones.
      watchForOnlySwitcher(core, device =>
        switchers.addDiscoveredSwitcher(device, false).catch(ignoreError),
      ),
    ]),
  );

  const switcherControl = createSwitcherControlService(activeSwitcher);
  return {connectionPool, activeSwitcher, activeEncoder, switchers, switcherControl};
}
