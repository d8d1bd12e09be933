import type {ReadonlyStore} from '../../../types/store';
import type {ConnectionFault, SwitcherInput, TallyState} from '../../../types/switcher';
import {createDerivedStore} from '../../Helpers/derivedStore';
import {selectTallyState} from '../../Helpers/switcherSnapshot';
import type {CoreServices} from '../coreServices';
import type {ActiveDevice} from '../devices/activeDevice';
import type {LockedTallyService} from './lockedTally';

export type UnknownTallyCause =
  | 'noSwitcher'
  | 'encoderOnly'
  | ConnectionFault
  | 'searching'
  | 'lost'
  | 'noInput'
  | 'notReported';

/** The tally of the chosen input, for the screen, the alerts and the lock screen. */
export interface TallyStatus {
  switcherId: string | null;
  inputId: number | null;
  /** `null` until the switcher has named the input. */
  input: SwitcherInput | null;
  tallyState: TallyState;
  /** `null` while the switcher reports the input's tally. */
  unknownCause: UnknownTallyCause | null;
  /** The app is stopped, or is in the background without the task that prevents a suspension. */
  isPaused: boolean;
}

function getUnknownCause(
  {switcher, snapshot}: ActiveDevice,
  inputId: number | null,
): UnknownTallyCause | null {
  if (switcher?.protocol !== 'atem') {
    return switcher ? 'encoderOnly' : 'noSwitcher';
  }
  if (snapshot.connectionState !== 'connected') {
    return snapshot.connectionFault ?? (snapshot.connectionState === 'lost' ? 'lost' : 'searching');
  }
  if (inputId === null) {
    return 'noInput';
  }
  return selectTallyState(snapshot, inputId) === 'unknown' ? 'notReported' : null;
}

export function createTallyStatusStore({
  activeSwitcher,
  lifecycle,
  lockedTally,
  phoneStatus,
  preferences,
}: Pick<CoreServices, 'lifecycle' | 'phoneStatus' | 'preferences'> & {
  activeSwitcher: ReadonlyStore<ActiveDevice>;
  lockedTally: LockedTallyService;
}): ReadonlyStore<TallyStatus> {
  function getStatus(): TallyStatus {
    const device = activeSwitcher.getState();
    const inputId = preferences.store.getState().tallyInputId;
    const canBeSuspended =
      !phoneStatus.store.getState().isForeground &&
      lockedTally.store.getState().status !== 'running';
    const isPaused = canBeSuspended || lifecycle.store.getState().phase !== 'running';
    return {
      switcherId: device.switcher?.id ?? null,
      inputId,
      input: device.knownInputs.find(input => input.id === inputId) ?? null,
      tallyState: isPaused ? 'unknown' : selectTallyState(device.snapshot, inputId),
      unknownCause: getUnknownCause(device, inputId),
      isPaused,
    };
  }

  // Subscribed first, so that a session from before a suspension ends before `isPaused` does.
  phoneStatus.subscribeToNetworkResume(() =>
    activeSwitcher.getState().connection?.reconnectStaleSession(),
  );
  return createDerivedStore(
    [activeSwitcher, lifecycle.store, lockedTally.store, phoneStatus.store, preferences.store],
    getStatus,
  );
}
