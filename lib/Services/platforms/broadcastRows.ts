import {v4 as createUuid} from 'uuid';
import {shallow} from 'zustand/vanilla/shallow';
import type {Broadcast, BroadcastState, BroadcastSummary, Ingest} from '../../../types/platforms';
import type {YouTubeApi} from '../../Apis/youtube/youtubeApi';
import type {RemoteBroadcast} from '../../Apis/youtube/youtubeResources';
import {AppError} from '../../Helpers/appError';
import {findCurrentBroadcast, isBroadcastOpen} from '../../Helpers/broadcasts';
import {findRow, patchRow} from '../../Helpers/rows';
import type {RecordService} from '../records';
import type {BroadcastReports} from './broadcastReports';
import {applyIngest} from './platformDestination';

const STATE_BY_STATUS: Record<RemoteBroadcast['status'], BroadcastState> = {
  created: 'created',
  ready: 'ready',
  testStarting: 'ready',
  testing: 'ready',
  liveStarting: 'ready',
  live: 'live',
  complete: 'complete',
  revoked: 'failed',
};

export interface BoundStream {
  streamId: string;
  ingest: Ingest;
}

/** Writes a broadcast's `remoteStreamId` only together with that stream's key. */
export interface BroadcastRows {
  /** Makes `remote` the account's current broadcast. */
  addBroadcast(
    accountId: string,
    remote: RemoteBroadcast,
    stream?: BoundStream,
  ): Promise<Broadcast>;
  /** Stores YouTube's report; `remote` is `null` for a deleted broadcast. */
  updateBroadcast(
    broadcast: Pick<Broadcast, 'id' | 'accountId'>,
    remote: RemoteBroadcast | null,
    stream?: BoundStream,
  ): Promise<void>;
  setEndPending(broadcastId: string, isEndPending: boolean): Promise<void>;
}

export function summarizeBroadcast(remote: RemoteBroadcast): BroadcastSummary {
  const {id, title, visibility, scheduledAt, status} = remote;
  return {remoteBroadcastId: id, title, visibility, scheduledAt, state: STATE_BY_STATUS[status]};
}

export function createBroadcastRows(
  records: RecordService,
  youtube: YouTubeApi,
  reports: BroadcastReports,
): BroadcastRows {
  function patchBroadcast(
    id: string,
    changes: Partial<Broadcast>,
    stream?: BoundStream,
  ): Promise<void> {
    return records.updateRecords(({broadcasts, destinations}, addSecret) => {
      const row = findRow(broadcasts, id);
      // `complete` is final, so a late response must not reopen the row.
      if (!row || row.state === 'complete' || (!stream && shallow(row, {...row, ...changes}))) {
        return {};
      }
      const next = {...row, ...changes, remoteStreamId: stream?.streamId ?? row.remoteStreamId};
      next.isEndPending &&= isBroadcastOpen(next);
      return {
        broadcasts: patchRow(broadcasts, id, next),
        destinations:
          stream && findCurrentBroadcast(broadcasts, row.accountId) === row
            ? applyIngest(destinations, row.accountId, stream.ingest, addSecret)
            : destinations,
      };
    });
  }

  return {
    async addBroadcast(accountId, remote, stream) {
      const broadcast: Broadcast = {
        ...summarizeBroadcast(remote),
        id: createUuid(),
        accountId,
        remoteStreamId: stream?.streamId ?? null,
        viewerUrl: youtube.getViewerUrl(remote.id),
        isEndPending: false,
        createdAt: new Date().toISOString(),
      };
      const isKept = (row: Broadcast): boolean =>
        row.accountId !== accountId || (row.isEndPending && row.remoteBroadcastId !== remote.id);
      await records.updateRecords(({accounts, broadcasts, destinations}, addSecret) => {
        if (!findRow(accounts, accountId)) {
          throw new AppError('needsReauth', `account ${accountId} has been deleted`);
        }
        return {
          broadcasts: [...broadcasts.filter(isKept), broadcast],
          destinations: stream
            ? applyIngest(destinations, accountId, stream.ingest, addSecret)
            : destinations,
        };
      });
      reports.recordReport(accountId);
      return broadcast;
    },
    async updateBroadcast({id, accountId}, remote, stream) {
      await patchBroadcast(id, remote ? summarizeBroadcast(remote) : {state: 'failed'}, stream);
      reports.recordReport(accountId);
    },
    setEndPending: (id, isEndPending) => patchBroadcast(id, {isEndPending}),
  };
}
