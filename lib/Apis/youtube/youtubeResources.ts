import {z} from 'zod';
import {VISIBILITIES} from '../../../types/platforms';
import {INGEST_SCHEMAS} from '../platformHttp';

const resourceId = z.string().min(1);

/** YouTube reports the Unix epoch, or nothing, for a broadcast without a scheduled time. */
function parseStartTime(text = ''): string | null {
  const epochMs = Date.parse(text);
  return epochMs > 0 ? new Date(epochMs).toISOString() : null;
}

export const channelSchema = z
  .object({id: resourceId, snippet: z.object({title: z.string()})})
  .transform(({id, snippet}) => ({channelId: id, channelName: snippet.title}));

export const streamSchema = z
  .object({
    id: resourceId,
    snippet: z.object({title: z.string()}),
    cdn: z.union([
      z
        .object({
          ingestionType: z.literal('rtmp'),
          ingestionInfo: z.object({
            ingestionAddress: INGEST_SCHEMAS.serverUrl,
            streamName: INGEST_SCHEMAS.streamKey,
          }),
        })
        .transform(({ingestionInfo}) => ({
          serverUrl: ingestionInfo.ingestionAddress,
          streamKey: ingestionInfo.streamName,
        })),
      z.object({ingestionType: z.string().refine(type => type !== 'rtmp')}).transform(() => null),
    ]),
    status: z.object({streamStatus: z.string()}),
  })
  .transform(({id, snippet, cdn, status}) => ({
    id,
    title: snippet.title,
    /** `null` for an HLS, DASH or webcam stream. */
    ingest: cdn,
    isActive: status.streamStatus === 'active',
  }));

export const broadcastSchema = z
  .object({
    id: resourceId,
    snippet: z.object({title: z.string(), scheduledStartTime: z.string().optional()}),
    status: z.object({
      privacyStatus: z.enum(VISIBILITIES),
      lifeCycleStatus: z.enum([
        'created',
        'ready',
        'testStarting',
        'testing',
        'liveStarting',
        'live',
        'complete',
        'revoked',
      ]),
    }),
    contentDetails: z.object({
      boundStreamId: z.string().optional(),
      monitorStream: z.object({enableMonitorStream: z.boolean().optional()}).optional(),
    }),
  })
  .transform(({id, snippet, status, contentDetails}) => ({
    id,
    title: snippet.title,
    scheduledAt: parseStartTime(snippet.scheduledStartTime),
    visibility: status.privacyStatus,
    status: status.lifeCycleStatus,
    streamId: contentDetails.boundStreamId || null,
    /** A broadcast with a monitor stream goes live only from `testing`. */
    needsTesting: contentDetails.monitorStream?.enableMonitorStream ?? true,
  }));

interface Page<Item> {
  items: Item[];
  nextPageToken?: string;
}

/** `kind` tells an empty list, which can lack `items`, from any other JSON object. */
export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({
    kind: z.string().endsWith('ListResponse'),
    items: z.array(itemSchema).default([]),
    nextPageToken: z.string().optional(),
  });
}

export type RemoteStream = z.infer<typeof streamSchema>;
export type RemoteBroadcast = z.infer<typeof broadcastSchema>;
