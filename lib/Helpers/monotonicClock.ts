/**
 * Returns a clock in milliseconds that follows the wall clock but ignores its backward steps.
 * `performance.now` is unsuitable, because it can stop while the phone sleeps.
 */
export function createMonotonicClock(): () => number {
  let lastWallTimeMs = Date.now();
  let elapsedMs = 0;
  return () => {
    const wallTimeMs = Date.now();
    elapsedMs += Math.max(0, wallTimeMs - lastWallTimeMs);
    lastWallTimeMs = wallTimeMs;
    return elapsedMs;
  };
}
