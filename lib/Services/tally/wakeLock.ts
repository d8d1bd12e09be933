import type {KeepAwakeAdapter} from '../../../types/adapters/system';
import type {Unsubscribe} from '../../../types/store';

/** Counts its holders, because a screen can gain the focus before the previous one loses it. */
export function createWakeLock(keepAwake: KeepAwakeAdapter): () => Unsubscribe {
  let holderCount = 0;
  return function acquireWakeLock() {
    holderCount++;
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(--holderCount > 0);
  };
}
