export const SUNDAY_MORNING = new Date(2030, 2, 3, 9);

const TIMER_STEP_MS = 250;

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({now: SUNDAY_MORNING}));
  // The timers stay fake, because a real one set by the app's last promises would keep Jest running.
  afterEach(() => jest.clearAllTimers());
}

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances the fake timers until `promise` settles. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceTime(0);
  while (!isSettled) {
    await advanceTime(TIMER_STEP_MS);
  }
  return promise;
}

/** Resolves with `'resolved'` or with the code of the rejection. */
export function getOutcome(promise) {
  return promise.then(
    () => 'resolved',
    error => error.code ?? error,
  );
}

/** Advances the fake timers by `durationMs`, and returns the outcome by then or `'pending'`. */
export async function runForDuration(promise, durationMs = 3000) {
  let outcome = 'pending';
  getOutcome(promise).then(value => (outcome = value));
  await advanceTime(durationMs);
  return outcome;
}
