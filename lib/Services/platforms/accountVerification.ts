import type {PlatformAccount} from '../../../types/platforms';
import type {Unsubscribe} from '../../../types/store';
import type {TwitchApi} from '../../Apis/twitch/twitchApi';
import {observeValue} from '../../Helpers/subscriptions';
import type {PhoneStatusService} from '../phoneStatus';
import type {RecordService} from '../records';
import type {TokenService} from './tokens';

const TIMER_INTERVAL_MS = 5 * 60000;
/** Twitch requires a validation at start and at least once an hour. */
const MAX_VERIFICATION_AGE_MS = 60 * 60000 - TIMER_INTERVAL_MS;

/** Verifies each account at launch and hourly, so that a revoked grant shows before the show. */
export function startAccountVerification({
  twitch,
  tokens,
  records,
  phoneStatus,
}: {
  twitch: TwitchApi;
  tokens: TokenService;
  records: RecordService;
  phoneStatus: PhoneStatusService;
}): Unsubscribe {
  const controller = new AbortController();
  const dueTimeByAccountId = new Map<string, number>();

  function verifyAccount({id, platform}: PlatformAccount): Promise<unknown> {
    return platform === 'twitch'
      ? tokens.runAuthorized(id, twitch.validateToken, controller.signal)
      : tokens.forceRefresh(id, controller.signal);
  }

  function verifyDueAccounts(): void {
    for (const account of records.store.getState().accounts) {
      if (Date.now() >= (dueTimeByAccountId.get(account.id) ?? 0)) {
        dueTimeByAccountId.set(account.id, Date.now() + MAX_VERIFICATION_AGE_MS);
        verifyAccount(account).catch(() => dueTimeByAccountId.delete(account.id));
      }
    }
  }

  const unsubscribe = observeValue(
    [records.store, phoneStatus.store],
    () => {
      const {hasInternet, isForeground} = phoneStatus.store.getState();
      // `isForeground` reruns the effect, because timers do not run in a suspended app.
      return {isForeground, canVerify: hasInternet && records.store.getState().accounts.length > 0};
    },
    ({canVerify}) => {
      if (canVerify) {
        verifyDueAccounts();
        const timer = setInterval(verifyDueAccounts, TIMER_INTERVAL_MS);
        return () => clearInterval(timer);
      }
    },
  );
  return () => {
    unsubscribe();
    controller.abort();
  };
}
