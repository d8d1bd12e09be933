import type {Switcher} from '../../../types/records';
import type {SwitcherConnection, SwitcherSnapshot} from '../../../types/switcher';

/** With no device chosen, `switcher` and `connection` are `null` and the snapshot is empty. */
export interface ActiveDevice {
  switcher: Switcher | null;
  connection: SwitcherConnection | null;
  snapshot: SwitcherSnapshot;
}
