import type {z} from 'zod';
import type {YouTubeConfig} from '../../../types/config';
import type {Ingest, PlatformApi, RequestContext, Visibility} from '../../../types/platforms';
import type {HttpClient} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {
  createFormRequest,
  encodeParameters,
  parseResponseBody,
  parseTokenResponse,
  requireClientId,
  sendPlatformRequest,
} from '../platformHttp';
import {parseApiError, parseOAuthError} from './youtubeErrors';
import {
  broadcastSchema,
  channelSchema,
  createPageSchema,
  streamSchema,
  type RemoteBroadcast,
  type RemoteStream,
} from './youtubeResources';

export const YOUTUBE_SCOPE = 'https://www.googleapis.com/auth/youtube';

/** The app has its own stream, since video on a shared one can auto-start another broadcast. */
const APP_STREAM = {
  snippet: {title: 'TallyCue'},
  cdn: {ingestionType: 'rtmp', resolution: 'variable', frameRate: 'variable'},
  contentDetails: {isReusable: true},
};
const STREAM_PARTS = 'id,snippet,cdn,contentDetails,status';
const BROADCAST_PARTS = 'id,snippet,contentDetails,status';
const MAX_PAGE_COUNT = 20;

type Query = Record<string, string>;

export type TransitionTarget = 'testing' | 'live' | 'complete';

export interface BroadcastDraft {
  title: string;
  visibility: Visibility;
  /** ISO 8601. */
  scheduledAt: string;
}

export interface YouTubeApi extends PlatformApi {
  /** Finds the app's reusable stream, or inserts it. */
  getAppStream(context: RequestContext): Promise<RemoteStream>;
  /** Resolves `null` for a deleted stream. */
  getStream(context: RequestContext, id: string): Promise<RemoteStream | null>;
  /** Resolves `null` for a deleted broadcast. */
  getBroadcast(context: RequestContext, id: string): Promise<RemoteBroadcast | null>;
  listBroadcasts(
    context: RequestContext,
    status: 'upcoming' | 'active',
  ): Promise<RemoteBroadcast[]>;
  /** Not idempotent. */
  insertBroadcast(context: RequestContext, draft: BroadcastDraft): Promise<RemoteBroadcast>;
  bindBroadcast(context: RequestContext, id: string, streamId: string): Promise<RemoteBroadcast>;
  transitionBroadcast(
    context: RequestContext,
    id: string,
    target: TransitionTarget,
  ): Promise<RemoteBroadcast>;
  getViewerUrl(id: string): string;
}

export function requireIngest(stream: RemoteStream): Ingest {
  if (!stream.ingest) {
    throw new AppError('streamNotRtmp', 'ingestionType of the stream is not rtmp');
  }
  return stream.ingest;
}

export function createYouTubeApi(httpClient: HttpClient, config: YouTubeConfig): YouTubeApi {
  async function sendApiRequest<Value>(
    {accessToken, signal}: RequestContext,
    {
      method,
      path,
      query,
      body,
    }: {method: 'GET' | 'POST'; path: string; query: Query; body?: object},
    schema: z.ZodType<Value>,
  ): Promise<Value> {
    const response = await sendPlatformRequest(httpClient, {
      method,
      url: `${config.apiBaseUrl}/${path}?${encodeParameters(query)}`,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(body && {'Content-Type': 'application/json'}),
      },
      body: body && JSON.stringify(body),
      signal,
    });
    if (response.status !== 200) {
      throw parseApiError(response);
    }
    return parseResponseBody(response, schema);
  }

  async function listItems<Item>(
    context: RequestContext,
    path: string,
    filter: Query,
    itemSchema: z.ZodType<Item>,
  ): Promise<Item[]> {
    const pageSchema = createPageSchema(itemSchema);
    const query: Query = {...filter, maxResults: '50'};
    const items: Item[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const page = await sendApiRequest(context, {method: 'GET', path, query}, pageSchema);
      items.push(...page.items);
      if (!page.nextPageToken) {
        return items;
      }
      query.pageToken = page.nextPageToken;
    }
    throw new AppError('tooManyBroadcasts', `${path} has more than ${MAX_PAGE_COUNT} pages`);
  }

  const listStreams = (context: RequestContext, filter: Query): Promise<RemoteStream[]> =>
    listItems(context, 'liveStreams', {part: STREAM_PARTS, ...filter}, streamSchema);

  const listBroadcasts = (context: RequestContext, filter: Query): Promise<RemoteBroadcast[]> =>
    listItems(
      context,
      'liveBroadcasts',
      {part: BROADCAST_PARTS, broadcastType: 'all', ...filter},
      broadcastSchema,
    );

  const postBroadcast = (
    context: RequestContext,
    path: string,
    query: Query,
    body?: object,
  ): Promise<RemoteBroadcast> =>
    sendApiRequest(
      context,
      {method: 'POST', path, query: {part: BROADCAST_PARTS, ...query}, body},
      broadcastSchema,
    );

  async function getAppStream(context: RequestContext): Promise<RemoteStream> {
    const streams = await listStreams(context, {mine: 'true'});
    return (
      streams.find(stream => stream.title === APP_STREAM.snippet.title && stream.ingest) ??
      sendApiRequest(
        context,
        {method: 'POST', path: 'liveStreams', query: {part: STREAM_PARTS}, body: APP_STREAM},
        streamSchema,
      )
    );
  }

  return {
    async refreshTokens(refreshToken) {
      const response = await sendPlatformRequest(
        httpClient,
        createFormRequest(config.tokenUrl, {
          grant_type: 'refresh_token',
          client_id: requireClientId(config),
          refresh_token: refreshToken,
        }),
      );
      if (response.status !== 200) {
        throw parseOAuthError(response);
      }
      return parseTokenResponse(response, refreshToken);
    },
    async getChannel(context) {
      const filter = {part: 'snippet', mine: 'true'};
      const [channel] = await listItems(context, 'channels', filter, channelSchema);
      if (!channel) {
        throw new AppError('noChannel', 'channels.list returned no items');
      }
      return channel;
    },
    getChannelIngest: async context => requireIngest(await getAppStream(context)),
    getAppStream,
    getStream: async (context, id) => (await listStreams(context, {id}))[0] ?? null,
    getBroadcast: async (context, id) => (await listBroadcasts(context, {id}))[0] ?? null,
    listBroadcasts: (context, broadcastStatus) => listBroadcasts(context, {broadcastStatus}),
    insertBroadcast(context, {title, visibility, scheduledAt}) {
      const body = {
        snippet: {title, scheduledStartTime: scheduledAt},
        // `selfDeclaredMadeForKids` is the owner's legal declaration, so the app makes none.
        status: {privacyStatus: visibility},
        contentDetails: {
          enableAutoStart: false,
          enableAutoStop: false,
          monitorStream: {enableMonitorStream: false},
        },
      };
      return postBroadcast(context, 'liveBroadcasts', {}, body);
    },
    async bindBroadcast(context, id, streamId) {
      const broadcast = await postBroadcast(context, 'liveBroadcasts/bind', {id, streamId});
      if (broadcast.streamId !== streamId) {
        throw new AppError('platformUnavailable', `boundStreamId of ${id} differs from streamId`);
      }
      return broadcast;
    },
    transitionBroadcast: (context, id, broadcastStatus) =>
      postBroadcast(context, 'liveBroadcasts/transition', {id, broadcastStatus}),
    getViewerUrl: id => `${config.watchUrl}?${encodeParameters({v: id})}`,
  };
}
