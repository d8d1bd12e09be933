import {z} from 'zod';
import type {StoredRecords} from '../../types/records';

export type TableName = keyof StoredRecords;

const text = z.string();
const nullableText = text.nullable();
const optionalText = nullableText.transform(value => value ?? undefined);
const flag = z.coerce.boolean();
const socketType = z.enum(['udp', 'tcp']);
const device = {id: text, name: text, host: text, port: z.number(), uniqueId: nullableText};
const light = z.object({...device, input: z.number().nullable()});

/** Column names equal field names. A referenced table precedes the tables that refer to it. */
export const ROW_SCHEMAS: {[Name in TableName]: z.ZodType<StoredRecords[Name][number]>} = {
  switchers: z.object({
    ...device,
    protocol: z.enum(['atem', 'webPresenter']),
    model: nullableText,
    hardwareId: nullableText,
    isConfirmed: flag,
    lastSeen: nullableText,
  }),
  accounts: z.object({
    id: text,
    platform: z.enum(['youtube', 'twitch']),
    channelName: text,
    channelId: text,
    tokenRef: text,
    status: z.enum(['connected', 'needsReauth']),
    createdAt: text,
  }),
  destinations: z.object({
    id: text,
    label: text,
    kind: z.enum(['platform', 'fixed', 'perSession']),
    accountId: nullableText,
    serverUrl: text,
    keyRef: nullableText,
    maskedKey: nullableText,
    isKeyUsed: flag,
    captureUrl: nullableText,
    order: z.number(),
  }),
  broadcasts: z.object({
    id: text,
    accountId: text,
    remoteBroadcastId: text,
    remoteStreamId: nullableText,
    title: text,
    visibility: z.enum(['public', 'unlisted', 'private']),
    viewerUrl: text,
    state: z.enum(['created', 'ready', 'live', 'complete', 'failed']),
    scheduledAt: nullableText,
    isEndPending: flag,
    createdAt: text,
  }),
  templates: z.object({id: text, text}),
  lights: z.discriminatedUnion('protocol', [
    light.extend({protocol: z.literal('tallyCue'), socketType}),
    light.extend({protocol: z.literal('wled')}),
    light.extend({
      protocol: z.literal('http'),
      callPath: text,
      endPath: optionalText,
      username: optionalText,
      passwordRef: optionalText,
    }),
    light.extend({
      protocol: z.literal('tallyArbiter'),
      deviceId: text,
      username: optionalText,
      passwordRef: optionalText,
    }),
    light.extend({
      protocol: z.literal('tsl'),
      version: z.enum(['3.1', '5.0']),
      socketType,
      displayAddress: z.number(),
      programTally: z
        .literal([1, 2])
        .nullable()
        .transform(value => value ?? undefined),
    }),
  ]),
};

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export function listSecretRefs(records: StoredRecords): Set<string> {
  const secretRefs = [
    ...records.accounts.map(account => account.tokenRef),
    ...records.destinations.map(destination => destination.keyRef),
    ...records.lights.map(row => ('passwordRef' in row ? row.passwordRef : null)),
  ];
  return new Set(secretRefs.filter(secretRef => typeof secretRef === 'string'));
}
