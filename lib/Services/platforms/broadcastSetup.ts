import type {i18n} from 'i18next';
import type {Broadcast, BroadcastSummary, RequestContext} from '../../../types/platforms';
import {requireIngest, type YouTubeApi} from '../../Apis/youtube/youtubeApi';
import type {RemoteBroadcast} from '../../Apis/youtube/youtubeResources';
import {AppError, ignoreError} from '../../Helpers/appError';
import {findAccountDestination, isBroadcastOpen} from '../../Helpers/broadcasts';
import {normalizeLine} from '../../Helpers/textInput';
import type {Preferences, PreferenceService} from '../preferences';
import type {RecordService} from '../records';
import {parseFormStartTime, parseFormTitle, type BroadcastFormValues} from './broadcastForm';
import {createBroadcastInsertion} from './broadcastInsertion';
import {summarizeBroadcast, type BoundStream, type BroadcastRows} from './broadcastRows';
import {isIngestStored} from './platformDestination';
import type {TokenService} from './tokens';

export interface BroadcastSetup {
  /**
   * Creates and binds one broadcast, also across retries and repeated calls after a failure. It
   * becomes the current broadcast of the active destination. Resolves with its row id.
   */
  createBroadcast(
    accountId: string,
    values: BroadcastFormValues,
    signal?: AbortSignal,
  ): Promise<string>;
  /** The channel's live broadcasts, then its upcoming ones, each by start time. */
  listChannelBroadcasts(accountId: string, signal?: AbortSignal): Promise<BroadcastSummary[]>;
  /** Like `createBroadcast`, for an existing broadcast, which keeps its own stream. */
  chooseBroadcast(
    accountId: string,
    remoteBroadcastId: string,
    signal?: AbortSignal,
  ): Promise<string>;
  /** Stores the broadcast's present state and key. Resolves false if it is no longer open. */
  refreshBroadcastKey(broadcast: Broadcast, signal?: AbortSignal): Promise<boolean>;
}

/** Broadcasts without a start time come last. */
function compareStartTimes(first: RemoteBroadcast, second: RemoteBroadcast): number {
  const getSortKey = ({scheduledAt}: RemoteBroadcast): number =>
    scheduledAt ? Date.parse(scheduledAt) : Number.MAX_SAFE_INTEGER;
  return getSortKey(first) - getSortKey(second);
}

export function createBroadcastSetup({
  youtube,
  tokens,
  rows,
  records,
  preferences,
  localization,
}: {
  youtube: YouTubeApi;
  tokens: TokenService;
  rows: BroadcastRows;
  records: RecordService;
  preferences: PreferenceService;
  localization: i18n;
}): BroadcastSetup {
  const insertion = createBroadcastInsertion(records, preferences, youtube);
  const creationByRequestKey = new Map<string, Promise<string>>();

  /** Binds the app's stream unless `remote` has one. A closed broadcast gets no `stream`. */
  async function resolveStream(
    context: RequestContext,
    remote: RemoteBroadcast | null,
  ): Promise<{remote: RemoteBroadcast | null; stream?: BoundStream}> {
    if (!remote || !isBroadcastOpen(summarizeBroadcast(remote))) {
      return {remote};
    }
    const boundStream = remote.streamId ? await youtube.getStream(context, remote.streamId) : null;
    const stream = boundStream ?? (await youtube.getAppStream(context));
    return {
      remote: boundStream ? remote : await youtube.bindBroadcast(context, remote.id, stream.id),
      stream: {streamId: stream.id, ingest: requireIngest(stream)},
    };
  }

  const fetchBoundBroadcast = (
    accountId: string,
    remoteBroadcastId: string,
    signal?: AbortSignal,
  ): ReturnType<typeof resolveStream> =>
    tokens.runAuthorized(
      accountId,
      async context =>
        resolveStream(context, await youtube.getBroadcast(context, remoteBroadcastId)),
      signal,
    );

  function activateDestination(accountId: string, changes?: Partial<Preferences>): Promise<void> {
    const destination = findAccountDestination(records.store.getState().destinations, accountId);
    return preferences.updatePreferences({
      ...changes,
      activeDestinationId: destination?.id ?? null,
    });
  }

  const runCreation: BroadcastSetup['createBroadcast'] = async (accountId, values, signal) => {
    const request = {
      accountId,
      title: parseFormTitle(values, localization.language),
      visibility: values.visibility,
      scheduledAt: parseFormStartTime(values),
    };
    const inserted = await tokens.runAuthorized(
      accountId,
      context => insertion.insertOnce(context, request),
      signal,
    );
    const {id} = await rows.addBroadcast(accountId, inserted);
    await insertion.clearAttempts();
    const {remote, stream} = await tokens.runAuthorized(
      accountId,
      context => resolveStream(context, inserted),
      signal,
    );
    await rows.updateBroadcast({id, accountId}, remote, stream);
    // A rejection here would make the user create the broadcast a second time.
    await activateDestination(accountId, {
      lastBroadcastTitle: normalizeLine(values.title),
      lastBroadcastVisibility: values.visibility,
    }).catch(ignoreError);
    return id;
  };

  return {
    createBroadcast(accountId, values, signal) {
      const requestKey = JSON.stringify([accountId, values]);
      const creation =
        creationByRequestKey.get(requestKey) ??
        runCreation(accountId, values, signal).finally(() =>
          creationByRequestKey.delete(requestKey),
        );
      creationByRequestKey.set(requestKey, creation);
      return creation;
    },

    async listChannelBroadcasts(accountId, signal) {
      const lists = await Promise.all(
        (['active', 'upcoming'] as const).map(status =>
          tokens.runAuthorized(
            accountId,
            context => youtube.listBroadcasts(context, status),
            signal,
          ),
        ),
      );
      // A broadcast that goes live between the two requests is in both lists.
      return lists
        .flatMap(list => list.sort(compareStartTimes))
        .filter((remote, index, all) => all.findIndex(({id}) => id === remote.id) === index)
        .map(summarizeBroadcast);
    },

    async chooseBroadcast(accountId, remoteBroadcastId, signal) {
      const {remote, stream} = await fetchBoundBroadcast(accountId, remoteBroadcastId, signal);
      if (!remote || !stream) {
        throw new AppError('broadcastClosed', `broadcast ${remoteBroadcastId} is not open`);
      }
      const {id} = await rows.addBroadcast(accountId, remote, stream);
      await activateDestination(accountId);
      return id;
    },

    async refreshBroadcastKey({id, accountId, remoteBroadcastId, remoteStreamId}, signal) {
      const {remote, stream} = await fetchBoundBroadcast(accountId, remoteBroadcastId, signal);
      const isStored =
        stream?.streamId === remoteStreamId &&
        (await isIngestStored(records, accountId, stream.ingest));
      await rows.updateBroadcast({id, accountId}, remote, isStored ? undefined : stream);
      return stream !== undefined;
    },
  };
}
