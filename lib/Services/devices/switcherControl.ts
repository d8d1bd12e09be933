import {createStore} from 'zustand/vanilla';
import type {ErrorCode} from '../../../types/errors';
import type {ReadonlyStore} from '../../../types/store';
import type {SwitcherCommand, TransitionStyle} from '../../../types/switcher';
import {getErrorCode} from '../../Helpers/appError';
import {observeValue} from '../../Helpers/subscriptions';
import type {ActiveDevice} from './activeDevice';
import {sendConfirmedCommand} from './confirmedCommand';

const MIN_FRAME_COUNT = 1;
const MAX_FRAME_COUNT = 250;

export interface SwitcherControlService {
  /** The last failure stands until the next command, a change of switcher or `dismissError`. */
  store: ReadonlyStore<{errorCode: ErrorCode | null}>;
  /** Never waits for an earlier command, and never rejects. */
  runCommand(command: SwitcherCommand): Promise<void>;
  /** Adds `frameDelta` to the rate of the selected style, within the device's range. */
  adjustTransitionRate(frameDelta: number): Promise<void>;
  dismissError(): void;
}

export function createSwitcherControlService(
  activeSwitcher: ReadonlyStore<ActiveDevice>,
): SwitcherControlService {
  const store = createStore<{errorCode: ErrorCode | null}>(() => ({errorCode: null}));
  const dismissError = (): void => store.setState({errorCode: null});
  let lastStyleCommand: SwitcherCommand | null = null;
  /** The base of a further tap until the device has answered. */
  let pendingRate: {style: TransitionStyle; frameCount: number} | null = null;

  async function runCommand(command: SwitcherCommand): Promise<void> {
    dismissError();
    if (command.type === 'setTransitionStyle') {
      lastStyleCommand = command;
    }
    try {
      await sendConfirmedCommand(activeSwitcher.getState().connection, command);
    } catch (error) {
      const errorCode = getErrorCode(error);
      // A style that a later tap replaced may never have been reported.
      if (errorCode !== 'styleUnavailable' || command === lastStyleCommand) {
        store.setState({errorCode});
      }
    }
  }

  observeValue([activeSwitcher], () => activeSwitcher.getState().switcher?.id, dismissError);

  return {
    store,
    runCommand,
    dismissError,
    async adjustTransitionRate(frameDelta) {
      const {style, frameCountByStyle} = activeSwitcher.getState().snapshot.transition ?? {};
      const currentCount =
        style &&
        (pendingRate?.style === style ? pendingRate.frameCount : frameCountByStyle?.[style]);
      if (style && currentCount) {
        const frameCount = Math.min(
          Math.max(currentCount + frameDelta, MIN_FRAME_COUNT),
          MAX_FRAME_COUNT,
        );
        const rate = (pendingRate = {style, frameCount});
        await runCommand({type: 'setTransitionRate', ...rate});
        if (pendingRate === rate) {
          pendingRate = null;
        }
      }
    },
  };
}
