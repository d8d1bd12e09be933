import {useEffect, useState} from 'react';

/** Follows `isSet`, but turns from false to true only after `delayMs`. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(isSet);
  useEffect(() => {
    if (isSet) {
      const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
      return () => clearTimeout(timer);
    }
    setHasDelayElapsed(false);
  }, [delayMs, isSet]);
  return isSet && hasDelayElapsed;
}
