import {v4 as createUuid} from 'uuid';
import type {Platform, PlatformAccount, PlatformApi} from '../../../types/platforms';
import type {Destination} from '../../../types/records';
import {ignoreError} from '../../Helpers/appError';
import {findAccountDestination, findOpenBroadcast} from '../../Helpers/broadcasts';
import {findRow, removeRow, upsertRow} from '../../Helpers/rows';
import {MAX_NAME_LENGTH} from '../../Helpers/textInput';
import type {PhoneStatusService} from '../phoneStatus';
import type {PreferenceService} from '../preferences';
import type {RecordService} from '../records';
import type {AuthorizationOptions, Authorizer} from './authorization';
import {applyIngest} from './platformDestination';
import {runWithRetries} from './retries';

export interface ConnectedAccount {
  accountId: string;
  destinationId: string;
  channelName: string;
}

export interface AccountService {
  /** Stores nothing unless consent, channel and key all arrive. A known channel is updated. */
  connectAccount(platform: Platform, options?: AuthorizationOptions): Promise<ConnectedAccount>;
  /**
   * Deletes the account with its tokens, destination, key and broadcasts. The grant is not revoked,
   * because Google would end it on the user's other phones too.
   */
  signOutAccount(accountId: string): Promise<void>;
}

function createDestination(destinations: Destination[], account: PlatformAccount): Destination {
  return {
    id: createUuid(),
    kind: 'platform',
    accountId: account.id,
    serverUrl: '',
    keyRef: null,
    maskedKey: null,
    isKeyUsed: false,
    captureUrl: null,
    order: Math.max(-1, ...destinations.map(({order}) => order)) + 1,
    ...findAccountDestination(destinations, account.id),
    label: Array.from(account.channelName).slice(0, MAX_NAME_LENGTH).join(''),
  };
}

export function createAccountService({
  apis,
  authorizers,
  records,
  preferences,
  phoneStatus,
}: {
  apis: Record<Platform, PlatformApi>;
  authorizers: Record<Platform, Authorizer>;
  records: RecordService;
  preferences: PreferenceService;
  phoneStatus: PhoneStatusService;
}): AccountService {
  /** Keeps an active destination that still exists. A failure leaves the choice to the user. */
  function setDefaultDestination(destinationId: string | null): Promise<void> {
    return preferences
      .updatePreferences(({activeDestinationId}) => ({
        activeDestinationId:
          findRow(records.store.getState().destinations, activeDestinationId)?.id ?? destinationId,
      }))
      .catch(ignoreError);
  }

  return {
    async connectAccount(platform, options = {}) {
      const {signal} = options;
      const api = apis[platform];
      const tokens = await authorizers[platform](options);
      const context = {accessToken: tokens.accessToken, signal};
      const channel = await runWithRetries(phoneStatus, () => api.getChannel(context), signal);
      const ingest = await runWithRetries(
        phoneStatus,
        () => api.getChannelIngest(context, channel.channelId),
        signal,
      );

      const result = {accountId: '', destinationId: '', channelName: channel.channelName};
      await records.updateRecords(({accounts, destinations, broadcasts}, addSecret) => {
        const account: PlatformAccount = {
          id: createUuid(),
          platform,
          createdAt: new Date().toISOString(),
          ...accounts.find(row => row.platform === platform && row.channelId === channel.channelId),
          ...channel,
          status: 'connected',
          tokenRef: addSecret(JSON.stringify(tokens)),
        };
        const destination = createDestination(destinations, account);
        result.accountId = account.id;
        result.destinationId = destination.id;
        const nextDestinations = upsertRow(destinations, destination);
        return {
          accounts: upsertRow(accounts, account),
          // An open broadcast can be bound to another stream, whose key the destination keeps.
          destinations: findOpenBroadcast(broadcasts, account.id)
            ? nextDestinations
            : applyIngest(nextDestinations, account.id, ingest, addSecret),
        };
      });
      await setDefaultDestination(result.destinationId);
      return result;
    },

    async signOutAccount(accountId) {
      await records.updateRecords(({accounts, destinations, broadcasts}) => ({
        accounts: removeRow(accounts, accountId),
        destinations: destinations.filter(row => row.accountId !== accountId),
        broadcasts: broadcasts.filter(row => row.accountId !== accountId),
      }));
      await setDefaultDestination(null);
    },
  };
}
