export type Platform = 'youtube' | 'twitch';

export interface PlatformAccount {
  id: string;
  platform: Platform;
  channelName: string;
  channelId: string;
  tokenRef: string;
  status: 'connected' | 'needsReauth';
  /** ISO 8601. */
  createdAt: string;
}

export const VISIBILITIES = ['public', 'unlisted', 'private'] as const;

export type Visibility = (typeof VISIBILITIES)[number];
export type BroadcastState = 'created' | 'ready' | 'live' | 'complete' | 'failed';

export interface Broadcast {
  id: string;
  accountId: string;
  remoteBroadcastId: string;
  /** `null` until the broadcast is bound. */
  remoteStreamId: string | null;
  title: string;
  visibility: Visibility;
  viewerUrl: string;
  state: BroadcastState;
  /** ISO 8601. */
  scheduledAt: string | null;
  /** True from Stop until YouTube reports that the broadcast is not live. */
  isEndPending: boolean;
  /** ISO 8601. */
  createdAt: string;
}

export type BroadcastSummary = Pick<
  Broadcast,
  'remoteBroadcastId' | 'title' | 'visibility' | 'scheduledAt' | 'state'
>;

export interface TitleTemplate {
  id: string;
  text: string;
}

export interface TokenSet {
  accessToken: string;
  refreshToken: string;
  /** Expiry of `accessToken` in epoch milliseconds. */
  expiresAt: number;
}

export type Channel = Pick<PlatformAccount, 'channelId' | 'channelName'>;

export interface Ingest {
  serverUrl: string;
  streamKey: string;
}

export interface RequestContext {
  accessToken: string;
  signal?: AbortSignal;
}

/**
 * Each call makes one attempt. It rejects with `platformUnavailable` for a failure that a retry can
 * fix, and with `accessTokenRejected` when the access token needs a refresh.
 */
export interface PlatformApi {
  /** Rejects with `needsReauth` only when the platform explicitly rejects `refreshToken`. */
  refreshTokens(refreshToken: string): Promise<TokenSet>;
  getChannel(context: RequestContext): Promise<Channel>;
  getChannelIngest(context: RequestContext, channelId: string): Promise<Ingest>;
}

/** What the user confirms on the platform's page in the device code flow. */
export interface UserCodePrompt {
  userCode: string;
  verificationUrl: string;
}
