import {createStore} from 'zustand/vanilla';
import type {LiveActivityAdapter, LiveActivityContent} from '../../../types/adapters/feedback';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import type {LockedTallyService} from './lockedTally';
import {EXPIRY_MS, observeThrottledValue, startRefreshing} from './lockScreenUpdates';
import type {TallyStatus} from './tallyStatus';
import {getTallyInputName} from './tallyTexts';

/** Shows the tally as a Live Activity while locked tally runs. */
export interface TallyActivityService {
  store: ReadonlyStore<{isRefused: boolean}>;
}

export function createTallyActivityService({
  liveActivity,
  lifecycle,
  localization: {t},
  lockedTally,
  phoneStatus,
  tallyStatus,
}: Pick<CoreServices, 'lifecycle' | 'localization' | 'phoneStatus'> & {
  liveActivity: LiveActivityAdapter | null;
  lockedTally: LockedTallyService;
  tallyStatus: ReadonlyStore<TallyStatus>;
}): TallyActivityService {
  const store = createStore(() => ({isRefused: false}));

  function getContent(): LiveActivityContent {
    const status = tallyStatus.getState();
    return {
      tallyState: status.tallyState,
      inputName: getTallyInputName(status, t) ?? '',
      stateLabel: t(`tally.state.${status.tallyState}`),
      staleLabel: t('tally.state.unknown'),
      staleAfterMs: EXPIRY_MS,
    };
  }

  function showActivity(adapter: LiveActivityAdapter): Unsubscribe {
    return combineUnsubscribes([
      // iOS ends an activity after 8 hours and lets the user dismiss it, so each return restarts it.
      observeValue(
        [phoneStatus.store],
        () => phoneStatus.store.getState().isForeground,
        isForeground => {
          if (isForeground) {
            adapter.startActivity(getContent()).then(
              () => store.setState({isRefused: false}),
              () => store.setState({isRefused: true}),
            );
          }
        },
      ),
      // `phoneStatus` applies a changed language before the activity becomes visible.
      observeThrottledValue([tallyStatus, phoneStatus.store], getContent, content =>
        startRefreshing(() => adapter.updateActivity(content)),
      ),
      () => adapter.endActivity().catch(ignoreError),
      () => store.setState({isRefused: false}),
    ]);
  }

  if (liveActivity) {
    lifecycle.registerTask(() => {
      // Ends the activity of a terminated process.
      liveActivity.endActivity().catch(ignoreError);
      return observeValue(
        [lockedTally.store, tallyStatus],
        () =>
          lockedTally.store.getState().status === 'running' &&
          tallyStatus.getState().inputId !== null,
        isShown => (isShown ? showActivity(liveActivity) : undefined),
      );
    });
  }

  return {store};
}
