import type {Broadcast, Ingest} from '../../../types/platforms';
import type {YouTubeApi} from '../../Apis/youtube/youtubeApi';
import {findOpenBroadcast, isBroadcastOpen} from '../../Helpers/broadcasts';
import type {RecordService} from '../records';
import type {BroadcastReports} from './broadcastReports';
import type {BoundStream, BroadcastRows} from './broadcastRows';
import type {TokenService} from './tokens';

/** Reads from YouTube and changes nothing there. */
export interface BroadcastSync {
  refreshBroadcast(broadcast: Broadcast, signal: AbortSignal): Promise<void>;
  /** Makes the live broadcast whose key satisfies `isEncoderKey` the account's current one. */
  adoptLiveBroadcast(
    accountId: string,
    isEncoderKey: (ingest: Ingest) => boolean,
    signal: AbortSignal,
  ): Promise<Broadcast | null>;
  /** True when another broadcast is live on the stream of `broadcast`. */
  isStreamInUse(broadcast: Broadcast, signal: AbortSignal): Promise<boolean>;
}

export function createBroadcastSync({
  youtube,
  tokens,
  rows,
  reports,
  records,
}: {
  youtube: YouTubeApi;
  tokens: TokenService;
  rows: BroadcastRows;
  reports: BroadcastReports;
  records: RecordService;
}): BroadcastSync {
  async function fetchStream(
    accountId: string,
    streamId: string | null,
    signal: AbortSignal,
  ): Promise<BoundStream | undefined> {
    const stream = streamId
      ? await tokens.runAuthorized(
          accountId,
          context => youtube.getStream(context, streamId),
          signal,
        )
      : null;
    return stream?.ingest ? {streamId: stream.id, ingest: stream.ingest} : undefined;
  }

  return {
    async refreshBroadcast({id, accountId, remoteBroadcastId, remoteStreamId}, signal) {
      const remote = await tokens.runAuthorized(
        accountId,
        context => youtube.getBroadcast(context, remoteBroadcastId),
        signal,
      );
      const newStreamId = remote && remote.streamId !== remoteStreamId ? remote.streamId : null;
      await rows.updateBroadcast(
        {id, accountId},
        remote,
        await fetchStream(accountId, newStreamId, signal),
      );
    },

    async adoptLiveBroadcast(accountId, isEncoderKey, signal) {
      const liveBroadcasts = await tokens.runAuthorized(
        accountId,
        context => youtube.listBroadcasts(context, 'active'),
        signal,
      );
      // The list can lag behind a broadcast's own status.
      const closedIds = records.store
        .getState()
        .broadcasts.filter(row => !isBroadcastOpen(row))
        .map(row => row.remoteBroadcastId);
      for (const remote of liveBroadcasts.filter(({id}) => !closedIds.includes(id))) {
        const stream = await fetchStream(accountId, remote.streamId, signal);
        if (stream && isEncoderKey(stream.ingest)) {
          const current = findOpenBroadcast(records.store.getState().broadcasts, accountId);
          if (current?.remoteBroadcastId === remote.id) {
            await rows.updateBroadcast(current, remote, stream);
          } else {
            await rows.addBroadcast(accountId, remote, stream);
          }
          return findOpenBroadcast(records.store.getState().broadcasts, accountId);
        }
      }
      reports.recordReport(accountId);
      return null;
    },

    isStreamInUse: ({accountId, remoteBroadcastId, remoteStreamId}, signal) =>
      tokens.runAuthorized(
        accountId,
        async context => {
          const other = (await youtube.listBroadcasts(context, 'active')).find(
            ({id, streamId}) => id !== remoteBroadcastId && streamId === remoteStreamId,
          );
          return !!other && (await youtube.getBroadcast(context, other.id))?.status === 'live';
        },
        signal,
      ),
  };
}
