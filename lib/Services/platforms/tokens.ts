import {z} from 'zod';
import type {
  Platform,
  PlatformAccount,
  PlatformApi,
  RequestContext,
  TokenSet,
} from '../../../types/platforms';
import {REQUEST_TIMEOUT_MS} from '../../Apis/platformHttp';
import {AppError, ignoreError} from '../../Helpers/appError';
import {parseJson} from '../../Helpers/json';
import {findRow, patchRow} from '../../Helpers/rows';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {runWithTimeout} from '../../Helpers/timing';
import type {PhoneStatusService} from '../phoneStatus';
import type {RecordService} from '../records';
import {recoverFrom, runWithRetries} from './retries';

const EXPIRY_MARGIN_MS = 60000;

const tokenSetSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
});

type TokenPredicate = (tokens: TokenSet) => boolean;

export interface TokenService {
  /** Runs `operation` with a valid access token, with retries. It must be safe to repeat. */
  runAuthorized<Result>(
    accountId: string,
    operation: (context: RequestContext) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
  /** Refreshes even an unexpired access token, which reveals a revoked grant. */
  forceRefresh(accountId: string, signal?: AbortSignal): Promise<unknown>;
}

const isExpiring: TokenPredicate = tokens => tokens.expiresAt - Date.now() < EXPIRY_MARGIN_MS;

export function createTokenService({
  apis,
  records,
  phoneStatus,
}: {
  apis: Record<Platform, PlatformApi>;
  records: RecordService;
  phoneStatus: PhoneStatusService;
}): TokenService {
  const queues = {youtube: createSerialQueue(), twitch: createSerialQueue()};
  /** Refreshed tokens whose keychain write failed, by the `tokenRef` that they replace. */
  const unsavedTokens = new Map<string, TokenSet>();

  function requireAccount(accountId: string): PlatformAccount {
    const account = findRow(records.store.getState().accounts, accountId);
    if (account?.status !== 'connected') {
      throw new AppError('needsReauth', `account ${accountId} has status ${account?.status}`);
    }
    return account;
  }

  /** Has no effect once the user has signed out or signed in again. */
  function patchAccount(
    {id, tokenRef}: PlatformAccount,
    getChanges: (addSecret: (secret: string) => string) => Partial<PlatformAccount>,
  ): Promise<void> {
    return records.updateRecords(({accounts}, addSecret) =>
      findRow(accounts, id)?.tokenRef === tokenRef
        ? {accounts: patchRow(accounts, id, getChanges(addSecret))}
        : {},
    );
  }

  async function saveTokens(account: PlatformAccount, tokens: TokenSet): Promise<void> {
    unsavedTokens.set(account.tokenRef, tokens);
    await patchAccount(account, addSecret => ({tokenRef: addSecret(JSON.stringify(tokens))}));
    unsavedTokens.delete(account.tokenRef);
  }

  async function loadTokens(accountId: string, needsRefresh: TokenPredicate): Promise<TokenSet> {
    const account = requireAccount(accountId);
    const storedTokens = parseJson(
      (await records.getSecret(account.tokenRef)) ?? '',
      tokenSetSchema,
    );
    let tokens = unsavedTokens.get(account.tokenRef) ?? storedTokens;
    if (tokens && needsRefresh(tokens)) {
      tokens = await apis[account.platform]
        .refreshTokens(tokens.refreshToken)
        .catch(recoverFrom('needsReauth', () => null));
    }
    if (!tokens) {
      await patchAccount(account, () => ({status: 'needsReauth'}));
      throw new AppError('needsReauth', `account ${accountId} has no valid refresh token`);
    }
    if (tokens !== storedTokens) {
      await saveTokens(account, tokens).catch(ignoreError);
    }
    return tokens;
  }

  /** A started refresh runs on after a timeout or a cancellation, so that its tokens are saved. */
  function getTokens(
    accountId: string,
    needsRefresh: TokenPredicate,
    parentSignal?: AbortSignal,
  ): Promise<TokenSet> {
    const enqueueTask = queues[requireAccount(accountId).platform];
    return runWithTimeout(
      REQUEST_TIMEOUT_MS,
      signal =>
        enqueueTask(() => loadTokens(accountId, tokens => !signal.aborted && needsRefresh(tokens))),
      parentSignal,
    ).catch(
      recoverFrom('timeout', () => {
        throw new AppError('platformUnavailable', `refresh exceeded ${REQUEST_TIMEOUT_MS} ms`);
      }),
    );
  }

  return {
    runAuthorized(accountId, operation, signal) {
      const runAttempt = async (): ReturnType<typeof operation> => {
        const {accessToken} = await getTokens(accountId, isExpiring, signal);
        return operation({accessToken, signal}).catch(
          recoverFrom('accessTokenRejected', async () => {
            const isRejected: TokenPredicate = tokens => tokens.accessToken === accessToken;
            const tokens = await getTokens(accountId, isRejected, signal);
            return operation({accessToken: tokens.accessToken, signal});
          }),
        );
      };
      return runWithRetries(phoneStatus, runAttempt, signal);
    },
    forceRefresh: (accountId, signal) =>
      runWithRetries(phoneStatus, () => getTokens(accountId, () => true, signal), signal),
  };
}
