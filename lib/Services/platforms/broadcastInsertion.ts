import type {RequestContext, Visibility} from '../../../types/platforms';
import type {YouTubeApi} from '../../Apis/youtube/youtubeApi';
import type {RemoteBroadcast} from '../../Apis/youtube/youtubeResources';
import type {PreferenceService} from '../preferences';
import type {RecordService} from '../records';

/** YouTube needs a start time in the future, also by its own clock. */
const DEFAULT_START_DELAY_MS = 2 * 60000;

export interface BroadcastRequest {
  accountId: string;
  title: string;
  visibility: Visibility;
  /** ISO 8601 in whole seconds; `null` for a broadcast that starts now. */
  scheduledAt: string | null;
}

export interface BroadcastInsertion {
  /** Returns the broadcast of an earlier attempt with the same values, or inserts one. */
  insertOnce(context: RequestContext, request: BroadcastRequest): Promise<RemoteBroadcast>;
  /** Removes the attempts, once their broadcast has been stored. */
  clearAttempts(): Promise<void>;
}

export function formatStartTime(epochMs: number): string {
  return new Date(epochMs - (epochMs % 1000)).toISOString();
}

/** liveBroadcasts.insert has no request id, so an attempt is recognised by title and start time. */
export function createBroadcastInsertion(
  records: RecordService,
  preferences: PreferenceService,
  youtube: YouTubeApi,
): BroadcastInsertion {
  function listAttemptedStartTimes(request: BroadcastRequest): (string | null)[] {
    const unboundRows = records.store.getState().broadcasts.filter(row => !row.remoteStreamId);
    return [...preferences.store.getState().pendingBroadcastInserts, ...unboundRows]
      .filter(({accountId, title}) => accountId === request.accountId && title === request.title)
      .map(attempt => attempt.scheduledAt)
      .filter(startTime => !request.scheduledAt || startTime === request.scheduledAt);
  }

  return {
    async insertOnce(context, request) {
      const startTimes = listAttemptedStartTimes(request);
      const candidates =
        startTimes.length > 0 ? await youtube.listBroadcasts(context, 'upcoming') : [];
      const inserted = candidates.find(
        ({title, visibility, scheduledAt}) =>
          title === request.title &&
          visibility === request.visibility &&
          startTimes.includes(scheduledAt),
      );
      if (inserted) {
        return inserted;
      }
      const scheduledAt =
        request.scheduledAt ?? formatStartTime(Date.now() + DEFAULT_START_DELAY_MS);
      const attempt = {accountId: request.accountId, title: request.title, scheduledAt};
      await preferences.updatePreferences(({pendingBroadcastInserts}) => ({
        pendingBroadcastInserts: [...pendingBroadcastInserts, attempt],
      }));
      return youtube.insertBroadcast(context, {...request, scheduledAt});
    },
    clearAttempts: () => preferences.updatePreferences({pendingBroadcastInserts: []}),
  };
}
