import type {HttpResponse} from '../../../types/transport';
import {createJsonResponse} from '../http';
import {YOUTUBE_INGEST_URL, type SimulatedBroadcast, type SimulatedStream} from './youtubeChannel';

export const CHANNEL_ID = 'UCsample00000000000000000';

const DEFAULT_PAGE_SIZE = 5;
const MAX_PAGE_SIZE = 50;

export function createApiError(status: number, reason: string): HttpResponse {
  const errors = [{message: reason, domain: 'youtube.liveBroadcast', reason}];
  return createJsonResponse({error: {code: status, message: reason, errors}}, status);
}

/** Drops the parts that the `part` parameter does not name, from a request or a response body. */
export function selectParts(resource: object, query: URLSearchParams): object {
  const names = ['kind', 'id', ...(query.get('part') ?? '').split(',')];
  return Object.fromEntries(Object.entries(resource).filter(([name]) => names.includes(name)));
}

export function createListResponse(
  kind: string,
  resources: object[],
  query: URLSearchParams,
): HttpResponse {
  const pageSize = Math.min(Number(query.get('maxResults') ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const startIndex = Number(query.get('pageToken') ?? 0);
  const endIndex = startIndex + pageSize;
  return createJsonResponse({
    kind: `youtube#${kind}ListResponse`,
    nextPageToken: endIndex < resources.length ? String(endIndex) : undefined,
    pageInfo: {totalResults: resources.length, resultsPerPage: pageSize},
    items: resources.slice(startIndex, endIndex).map(resource => selectParts(resource, query)),
  });
}

export function serializeStream(stream: SimulatedStream, isActive: boolean): object {
  const isRtmp = stream.ingestionType === 'rtmp';
  return {
    kind: 'youtube#liveStream',
    id: stream.id,
    snippet: {channelId: CHANNEL_ID, title: stream.title, description: ''},
    cdn: {
      ingestionType: stream.ingestionType,
      resolution: 'variable',
      frameRate: 'variable',
      ingestionInfo: {
        streamName: stream.streamKey,
        ingestionAddress: isRtmp ? YOUTUBE_INGEST_URL : 'https://youtube.example.test/upload',
        rtmpsIngestionAddress: isRtmp ? 'rtmps://youtube.example.test:443/live2' : undefined,
      },
    },
    status: {
      streamStatus: isActive ? 'active' : 'inactive',
      healthStatus: {status: isActive ? 'good' : 'noData'},
    },
    contentDetails: {isReusable: true},
  };
}

export function serializeBroadcast(broadcast: SimulatedBroadcast): object {
  const {id, title, privacyStatus, lifeCycleStatus, boundStreamId, enableMonitorStream} = broadcast;
  return {
    kind: 'youtube#liveBroadcast',
    id,
    snippet: {
      channelId: CHANNEL_ID,
      title,
      description: '',
      scheduledStartTime: broadcast.scheduledStartTime?.replace(/\.\d+Z$/, 'Z'),
    },
    status: {lifeCycleStatus, privacyStatus, madeForKids: false},
    contentDetails: {
      boundStreamId,
      monitorStream: {enableMonitorStream},
      enableAutoStart: Boolean(broadcast.enableAutoStart),
      enableAutoStop: false,
    },
  };
}
