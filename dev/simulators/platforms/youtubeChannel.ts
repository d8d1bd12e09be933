import {randomBytes} from 'node:crypto';
import type {Ingest} from '../../../types/platforms';

export const YOUTUBE_INGEST_URL = 'rtmp://youtube.example.test/live2';

const PENDING_STATUSES: Record<string, string> = {testing: 'testStarting', live: 'liveStarting'};

export interface SimulatedStream {
  id: string;
  title: string;
  streamKey: string;
  ingestionType: string;
  /** When video was first seen on the stream, in epoch milliseconds. */
  receivingSince: number | null;
}

export interface BroadcastSettings {
  title: string;
  privacyStatus: string;
  scheduledStartTime?: string;
  enableMonitorStream: boolean;
  enableAutoStart?: boolean;
  boundStreamId?: string;
}

export interface SimulatedBroadcast extends BroadcastSettings {
  id: string;
  lifeCycleStatus: string;
  pendingTransition?: {target: string; completesAt: number};
}

export interface YouTubeChannel {
  conditions: {
    title: string;
    hasChannel: boolean;
    isLiveStreamingEnabled: boolean;
    isQuotaExceeded: boolean;
    activationDelayMs: number;
    transitionDelayMs: number;
  };
  streams: SimulatedStream[];
  /** Applies the transitions that are due, so that the simulator needs no timers. */
  getBroadcasts(): SimulatedBroadcast[];
  isStreamActive(streamId?: string): boolean;
  addStream(title: string): SimulatedStream;
  addBroadcast(settings: BroadcastSettings): SimulatedBroadcast;
  deleteBroadcast(broadcastId: string): void;
  /** As YouTube Studio does: on its own stream, and with a monitor stream. */
  scheduleStudioBroadcast(title: string, startTime: Date): SimulatedBroadcast;
  /** Returns the error reason, or `null` when the transition has started. */
  startTransition(broadcast: SimulatedBroadcast, target: string): string | null;
}

export function createYouTubeChannel(isReceiving: (ingest: Ingest) => boolean): YouTubeChannel {
  const conditions = {
    title: 'Sample Channel',
    hasChannel: true,
    isLiveStreamingEnabled: true,
    isQuotaExceeded: false,
    activationDelayMs: 400,
    transitionDelayMs: 400,
  };
  const streams: SimulatedStream[] = [];
  let broadcasts: SimulatedBroadcast[] = [];

  function isStreamActive(streamId?: string): boolean {
    const stream = streams.find(({id}) => id === streamId);
    if (!stream) {
      return false;
    }
    const hasVideo = isReceiving({serverUrl: YOUTUBE_INGEST_URL, streamKey: stream.streamKey});
    stream.receivingSince = hasVideo ? stream.receivingSince ?? Date.now() : null;
    return Date.now() - (stream.receivingSince ?? Infinity) >= conditions.activationDelayMs;
  }

  function addStream(title: string): SimulatedStream {
    const serial = String(streams.length + 1).padStart(2, '0');
    const stream = {
      id: `stream-${serial}`,
      title,
      streamKey: `test-0000-1111-2222-yt${serial}`,
      ingestionType: 'rtmp',
      receivingSince: null,
    };
    streams.push(stream);
    return stream;
  }

  function addBroadcast(settings: BroadcastSettings): SimulatedBroadcast {
    const lifeCycleStatus = settings.boundStreamId ? 'ready' : 'created';
    const broadcast = {...settings, id: randomBytes(8).toString('base64url'), lifeCycleStatus};
    broadcasts.push(broadcast);
    return broadcast;
  }

  function advanceBroadcast(broadcast: SimulatedBroadcast): SimulatedBroadcast {
    const {pendingTransition, enableAutoStart, lifeCycleStatus, boundStreamId} = broadcast;
    if (pendingTransition && Date.now() >= pendingTransition.completesAt) {
      broadcast.lifeCycleStatus = pendingTransition.target;
      broadcast.pendingTransition = undefined;
    } else if (enableAutoStart && lifeCycleStatus === 'ready' && isStreamActive(boundStreamId)) {
      broadcast.lifeCycleStatus = 'live';
    }
    return broadcast;
  }

  return {
    conditions,
    streams,
    isStreamActive,
    addStream,
    addBroadcast,
    getBroadcasts: () => broadcasts.map(advanceBroadcast),
    deleteBroadcast(broadcastId) {
      broadcasts = broadcasts.filter(({id}) => id !== broadcastId);
    },
    scheduleStudioBroadcast: (title, startTime) =>
      addBroadcast({
        title,
        privacyStatus: 'public',
        scheduledStartTime: startTime.toISOString(),
        enableMonitorStream: true,
        boundStreamId: addStream(title).id,
      }),
    startTransition(broadcast, target) {
      const {lifeCycleStatus, enableMonitorStream} = broadcast;
      const targetsByStatus: Record<string, string[] | undefined> = {
        ready: [enableMonitorStream ? 'testing' : 'live'],
        testing: ['live', 'complete'],
        live: ['complete'],
      };
      if ([target, PENDING_STATUSES[target]].includes(lifeCycleStatus)) {
        return 'redundantTransition';
      }
      if (!targetsByStatus[lifeCycleStatus]?.includes(target)) {
        return 'invalidTransition';
      }
      if (target === 'complete') {
        broadcast.lifeCycleStatus = target;
        return null;
      }
      if (!isStreamActive(broadcast.boundStreamId)) {
        return 'errorStreamInactive';
      }
      broadcast.lifeCycleStatus = PENDING_STATUSES[target];
      broadcast.pendingTransition = {
        target,
        completesAt: Date.now() + conditions.transitionDelayMs,
      };
      return null;
    },
  };
}
