import type {Adapters} from '../../../types/adapters';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {LightServices} from '../lights/lightServices';
import {createAlertService, type AlertService} from './alerts';
import {createLocalNetworkProblemStore, type LocalNetworkProblem} from './localNetworkProblem';
import {createLockedTallyService, type LockedTallyService} from './lockedTally';
import {registerLockScreenNotifications} from './lockScreenNotifications';
import {createPermissionService, type PermissionService} from './permissions';
import {createTallyActivityService} from './tallyActivity';
import {createTallyStatusStore, type TallyStatus} from './tallyStatus';
import {createTallyWarningStore, type TallyWarning} from './tallyWarnings';
import {createWakeLock} from './wakeLock';

export interface TallyServices {
  permissions: PermissionService;
  localNetworkProblem: ReadonlyStore<LocalNetworkProblem>;
  lockedTally: LockedTallyService;
  tallyStatus: ReadonlyStore<TallyStatus>;
  alerts: AlertService;
  tallyWarnings: ReadonlyStore<TallyWarning[]>;
  acquireWakeLock(): Unsubscribe;
}

export function createTallyServices(
  {feedback, system}: Adapters,
  services: CoreServices & DeviceServices & LightServices,
): TallyServices {
  const base = {...services, ...feedback};
  const permissions = createPermissionService(system.permissions, services);
  const lockedTally = createLockedTallyService({...base, backgroundTask: system.backgroundTask});
  const tallyStatus = createTallyStatusStore({...services, lockedTally});
  const alerts = createAlertService({...base, tallyStatus});
  const tallyActivity = createTallyActivityService({...base, lockedTally, tallyStatus});
  registerLockScreenNotifications({...base, alerts, tallyStatus});
  return {
    permissions,
    localNetworkProblem: createLocalNetworkProblemStore({...services, permissions}),
    lockedTally,
    tallyStatus,
    alerts,
    tallyWarnings: createTallyWarningStore({...services, permissions, lockedTally, tallyActivity}),
    acquireWakeLock: createWakeLock(system.keepAwake),
  };
}
