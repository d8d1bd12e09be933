import type {ReadonlyStore} from '../../../types/store';
import {createDerivedStore} from '../../Helpers/derivedStore';
import type {CallReceiverService} from '../lights/callReceiver';
import type {PreferenceService} from '../preferences';
import {needsLockedTally, type LockedTallyService} from './lockedTally';
import type {PermissionService} from './permissions';
import type {TallyActivityService} from './tallyActivity';

/** In descending order of severity. */
const WARNINGS = [
  'startFailed',
  'receiverFailed',
  'lockedTallyOff',
  'notificationsDenied',
  'activityRefused',
] as const;

export type TallyWarning = (typeof WARNINGS)[number];

export function createTallyWarningStore({
  callReceiver,
  lockedTally,
  permissions,
  preferences,
  tallyActivity,
}: {
  callReceiver: CallReceiverService;
  lockedTally: LockedTallyService;
  permissions: PermissionService;
  preferences: PreferenceService;
  tallyActivity: TallyActivityService;
}): ReadonlyStore<TallyWarning[]> {
  function getWarnings(): TallyWarning[] {
    const {isLockedTallyEnabled} = preferences.store.getState();
    const isActiveByWarning = {
      startFailed: lockedTally.store.getState().status === 'failed',
      receiverFailed: callReceiver.store.getState().status === 'failed',
      lockedTallyOff: !isLockedTallyEnabled && needsLockedTally(preferences.store.getState()),
      notificationsDenied:
        permissions.store.getState().notifications === 'denied' && isLockedTallyEnabled,
      activityRefused: tallyActivity.store.getState().isRefused,
    };
    return WARNINGS.filter(warning => isActiveByWarning[warning]);
  }

  return createDerivedStore(
    [callReceiver, lockedTally, permissions, preferences, tallyActivity].map(({store}) => store),
    getWarnings,
  );
}
