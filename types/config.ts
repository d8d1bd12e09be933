export interface YouTubeConfig {
  /** `null` in a build without a client id. */
  clientId: string | null;
  redirectUrl: string;
  authorizationUrl: string;
  tokenUrl: string;
  apiBaseUrl: string;
  /** The video id is appended as the `v` query parameter. */
  watchUrl: string;
}

export interface TwitchConfig {
  /** `null` in a build without a client id. */
  clientId: string | null;
  authBaseUrl: string;
  apiBaseUrl: string;
  ingestUrl: string;
}

export interface AppConfig {
  appVersion: string;
  /** UDP port on which this phone receives calls. */
  callPort: number;
  youtube: YouTubeConfig;
  twitch: TwitchConfig;
}
