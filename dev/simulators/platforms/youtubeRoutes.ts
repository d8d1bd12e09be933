import {z} from 'zod';
import {parseJson} from '../../../lib/Helpers/json';
import {findRow} from '../../../lib/Helpers/rows';
import type {HttpResponse} from '../../../types/transport';
import {createJsonResponse, createPageResponse, type RouteHandler, type Routes} from '../http';
import type {TokenIssuer} from './tokenIssuer';
import type {SimulatedBroadcast, YouTubeChannel} from './youtubeChannel';
import {
  CHANNEL_ID,
  createApiError,
  createListResponse,
  selectParts,
  serializeBroadcast,
  serializeStream,
} from './youtubeResponses';

const STATUSES_BY_FILTER: Record<string, string[] | undefined> = {
  upcoming: ['created', 'ready', 'testStarting', 'testing'],
  active: ['liveStarting', 'live'],
  completed: ['complete'],
};

// The message of each issue is YouTube's error reason.
const streamBodySchema = z.object({
  snippet: z.object({title: z.string('titleRequired')}, 'titleRequired'),
  cdn: z.object(
    {
      ingestionType: z.literal('rtmp', 'invalidIngestionType'),
      resolution: z.string('resolutionRequired'),
      frameRate: z.string('frameRateRequired'),
    },
    'cdnRequired',
  ),
});

const broadcastBodySchema = z.object({
  snippet: z.object(
    {
      title: z.string('titleRequired').regex(/^[^<>]{1,100}$/u, 'invalidTitle'),
      scheduledStartTime: z
        .string('scheduledStartTimeRequired')
        .refine(text => Date.parse(text) > Date.now(), 'invalidScheduledStartTime'),
    },
    'titleRequired',
  ),
  status: z.object(
    {privacyStatus: z.enum(['public', 'unlisted', 'private'], 'invalidPrivacyStatus')},
    'privacyStatusRequired',
  ),
  contentDetails: z
    .object({
      enableAutoStart: z.boolean().optional(),
      monitorStream: z.object({enableMonitorStream: z.boolean()}).optional(),
    })
    .optional(),
});

function createInsertHandler<Body>(
  schema: z.ZodType<Body>,
  insertResource: (body: Body) => object,
): RouteHandler {
  return ({query, body}) => {
    const result = schema.safeParse(selectParts(parseJson(body, z.looseObject({})) ?? {}, query));
    return result.success
      ? createJsonResponse(selectParts(insertResource(result.data), query))
      : createApiError(400, result.error.issues[0].message);
  };
}

/** The parts of the YouTube Data API v3 that the app uses, and a viewer page. */
export function createYouTubeRoutes(channel: YouTubeChannel, issuer: TokenIssuer): Routes {
  const {conditions} = channel;

  function requireAccessToken(handleRequest: RouteHandler): RouteHandler {
    return request => {
      if (!issuer.findGrantId('access', request.headers.authorization?.split('Bearer ')[1])) {
        return createApiError(401, 'authError');
      }
      return conditions.isQuotaExceeded
        ? createApiError(403, 'quotaExceeded')
        : handleRequest(request);
    };
  }

  const requireLiveStreaming = (handleRequest: RouteHandler): RouteHandler =>
    requireAccessToken(request =>
      conditions.isLiveStreamingEnabled
        ? handleRequest(request)
        : createApiError(403, 'liveStreamingNotEnabled'),
    );

  /** `updateBroadcast` returns a response only for an error. */
  const createUpdateHandler = (
    updateBroadcast: (broadcast: SimulatedBroadcast, query: URLSearchParams) => HttpResponse | null,
  ): RouteHandler =>
    requireLiveStreaming(({query}) => {
      const broadcast = findRow(channel.getBroadcasts(), query.get('id'));
      if (!broadcast) {
        return createApiError(404, 'liveBroadcastNotFound');
      }
      const errorResponse = updateBroadcast(broadcast, query);
      return errorResponse ?? createJsonResponse(selectParts(serializeBroadcast(broadcast), query));
    });

  return {
    'GET /youtube/v3/channels': requireAccessToken(({query}) => {
      const resource = {
        kind: 'youtube#channel',
        id: CHANNEL_ID,
        snippet: {title: conditions.title},
      };
      return createListResponse('channel', conditions.hasChannel ? [resource] : [], query);
    }),

    'GET /youtube/v3/liveStreams': requireLiveStreaming(({query}) => {
      const resources = channel.streams
        .filter(({id}) => query.get('mine') === 'true' || query.get('id')?.split(',').includes(id))
        .map(stream => serializeStream(stream, channel.isStreamActive(stream.id)));
      return createListResponse('liveStream', resources, query);
    }),

    'POST /youtube/v3/liveStreams': requireLiveStreaming(
      createInsertHandler(streamBodySchema, ({snippet}) =>
        serializeStream(channel.addStream(snippet.title), false),
      ),
    ),

    'GET /youtube/v3/liveBroadcasts': requireLiveStreaming(({query}) => {
      if (['id', 'mine', 'broadcastStatus'].filter(name => query.has(name)).length !== 1) {
        return createApiError(400, 'incompatibleParameters');
      }
      const statuses = STATUSES_BY_FILTER[query.get('broadcastStatus') ?? 'all'];
      const resources = channel
        .getBroadcasts()
        .filter(({id}) => query.get('id')?.split(',').includes(id) ?? true)
        .filter(({lifeCycleStatus}) => statuses?.includes(lifeCycleStatus) ?? true)
        .reverse()
        .map(serializeBroadcast);
      return createListResponse('liveBroadcast', resources, query);
    }),

    'POST /youtube/v3/liveBroadcasts': requireLiveStreaming(
      createInsertHandler(broadcastBodySchema, ({snippet, status, contentDetails}) =>
        serializeBroadcast(
          channel.addBroadcast({
            ...snippet,
            ...status,
            enableAutoStart: contentDetails?.enableAutoStart,
            enableMonitorStream: contentDetails?.monitorStream?.enableMonitorStream ?? true,
          }),
        ),
      ),
    ),

    'POST /youtube/v3/liveBroadcasts/bind': createUpdateHandler((broadcast, query) => {
      const stream = findRow(channel.streams, query.get('streamId'));
      if (!['created', 'ready'].includes(broadcast.lifeCycleStatus)) {
        return createApiError(403, 'liveBroadcastBindingNotAllowed');
      }
      if (query.has('streamId') && !stream) {
        return createApiError(404, 'liveStreamNotFound');
      }
      broadcast.boundStreamId = stream?.id;
      broadcast.lifeCycleStatus = stream ? 'ready' : 'created';
      return null;
    }),

    'POST /youtube/v3/liveBroadcasts/transition': createUpdateHandler((broadcast, query) => {
      const reason = channel.startTransition(broadcast, query.get('broadcastStatus') ?? '');
      return reason ? createApiError(403, reason) : null;
    }),

    'GET /watch'({query}) {
      const broadcast = findRow(channel.getBroadcasts(), query.get('v'));
      if (!broadcast) {
        return createPageResponse('Video unavailable');
      }
      const video = channel.isStreamActive(broadcast.boundStreamId) ? 'arriving' : 'none';
      return createPageResponse(
        broadcast.title,
        `<p>Status: ${broadcast.lifeCycleStatus}<br>Visibility: ${broadcast.privacyStatus}<br>Video: ${video}</p>`,
      );
    },
  };
}
