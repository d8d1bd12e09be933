import {createStore} from 'zustand/vanilla';
import type {ReadonlyStore} from '../../../types/store';
import type {LifecycleService} from '../lifecycle';

/** All installs share one daily quota, so a show in progress is polled rarely. */
export const POLL_INTERVAL_MS = 180000;
const MAX_REPORT_AGE_MS = POLL_INTERVAL_MS + 60000;

export interface BroadcastReportState {
  /** The accounts whose stored broadcast state YouTube has confirmed recently. */
  confirmedAccountIds: string[];
}

export interface BroadcastReports {
  store: ReadonlyStore<BroadcastReportState>;
  recordReport(accountId: string): void;
}

export function createBroadcastReports(lifecycle: LifecycleService): BroadcastReports {
  const store = createStore<BroadcastReportState>(() => ({confirmedAccountIds: []}));
  const timerByAccountId = new Map<string, ReturnType<typeof setTimeout>>();

  function expireReport(accountId: string): void {
    clearTimeout(timerByAccountId.get(accountId));
    timerByAccountId.delete(accountId);
    store.setState({confirmedAccountIds: [...timerByAccountId.keys()]});
  }

  lifecycle.registerTask(() => () => store.getState().confirmedAccountIds.forEach(expireReport));

  return {
    store,
    recordReport(accountId) {
      clearTimeout(timerByAccountId.get(accountId));
      timerByAccountId.set(
        accountId,
        setTimeout(() => expireReport(accountId), MAX_REPORT_AGE_MS),
      );
      store.setState({confirmedAccountIds: [...timerByAccountId.keys()]});
    },
  };
}
