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

export type Visibility = 'public' | 'unlisted' | 'private';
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
  /** True from Stop until YouTube reports the broadcast as complete. */
  isEndPending: boolean;
  /** ISO 8601. */
  createdAt: string;
}

export interface TitleTemplate {
  id: string;
  text: string;
}
