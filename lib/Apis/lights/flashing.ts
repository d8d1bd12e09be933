import {ignoreError} from '../../Helpers/appError';
import {waitForDelay} from '../../Helpers/timing';

export const CALL_DURATION_MS = 3000;

/** Two flashes per second, below the photosensitivity limit of three. */
const PHASE_DURATION_MS = 250;
const PHASE_COUNT = CALL_DURATION_MS / PHASE_DURATION_MS;
const MIN_JOINABLE_DURATION_MS = 1000;

export interface Flashing {
  /** Resolves after the restore. Never rejects. */
  finished: Promise<void>;
  /** Makes this sequence serve a further call. Returns false when it is too close to its end. */
  joinFlashing(): boolean;
}

interface FlashSteps {
  /** The next step waits for it. A rejection ends the sequence early. */
  showPhase?(isLit: boolean): Promise<unknown> | void;
  restoreLight(): Promise<unknown> | void;
}

/** Times the flashes from the phone, starting synchronously. Joining restarts the duration. */
export function startFlashing({
  showPhase,
  restoreLight,
}: FlashSteps): Flashing & {stopFlashing(): void} {
  const controller = new AbortController();
  let remainingPhaseCount = PHASE_COUNT;

  async function runPhases(): Promise<void> {
    for (let isLit = true; remainingPhaseCount > 0; remainingPhaseCount--, isLit = !isLit) {
      await Promise.all([showPhase?.(isLit), waitForDelay(PHASE_DURATION_MS, controller.signal)]);
    }
  }

  async function runSequence(): Promise<void> {
    await runPhases().catch(() => (remainingPhaseCount = 0));
    await restoreLight();
  }

  return {
    finished: runSequence().catch(ignoreError),
    joinFlashing() {
      const isRunning = remainingPhaseCount > 0;
      remainingPhaseCount = isRunning ? PHASE_COUNT : 0;
      return isRunning;
    },
    stopFlashing: () => controller.abort(),
  };
}

/** Tracks a sequence that the light times and ends by itself. */
export function trackFlashing(durationMs: number): Flashing {
  const endTime = Date.now() + durationMs;
  return {
    finished: waitForDelay(durationMs),
    joinFlashing: () => endTime - Date.now() >= MIN_JOINABLE_DURATION_MS,
  };
}
