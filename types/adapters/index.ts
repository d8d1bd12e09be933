import type {FeedbackAdapters} from './feedback';
import type {NetworkAdapters} from './network';
import type {StorageAdapters} from './storage';
import type {SystemAdapters} from './system';
import type {ViewAdapters} from './views';

/** Everything that exists only on a phone. The entry point supplies it. */
export interface Adapters {
  network: NetworkAdapters;
  storage: StorageAdapters;
  feedback: FeedbackAdapters;
  system: SystemAdapters;
  views: ViewAdapters;
}
