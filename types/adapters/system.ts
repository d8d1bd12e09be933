import type {Unsubscribe} from '../store';

export interface AppStateAdapter {
  /** Reports the current state at once, and then each change. iOS's `inactive` is not foreground. */
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackgroundTaskAdapter {
  /** Foreground only. Keeps sockets and timers running; Android shows `title` and `body`. */
  startTask(description: {title: string; body: string}): Promise<void>;
  stopTask(): Promise<void>;
}

export interface KeepAwakeAdapter {
  setKeepAwake(isEnabled: boolean): void;
}

export type PermissionStatus = 'granted' | 'denied' | 'unknown';

export interface PermissionAdapter {
  /** Raises the iOS prompt on first use, and can report `denied` while that prompt is open. */
  checkLocalNetworkPermission(): Promise<PermissionStatus>;
  checkNotificationPermission(): Promise<PermissionStatus>;
  requestNotificationPermission(): Promise<PermissionStatus>;
}

export interface LocaleAdapter {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

export interface AuthorizationRequest {
  authorizationUrl: string;
  tokenUrl: string;
  clientId: string;
  redirectUrl: string;
  scopes: string[];
}

export interface AuthorizationGrant {
  accessToken: string;
  refreshToken: string;
  /** Epoch milliseconds. */
  expiresAt: number;
  /** Empty when the redirect named none. */
  scopes: string[];
}

export interface AuthBrowserAdapter {
  /**
   * Runs the authorization code flow with PKCE. Rejects with `accessNotGranted` when the user
   * refuses or closes the browser, and with `networkFailure` when the code exchange fails.
   */
  authorizeClient(request: AuthorizationRequest): Promise<AuthorizationGrant>;
}

export interface LinkAdapter {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<void>;
}

export interface ShareSheetAdapter {
  shareText(text: string): Promise<void>;
}

export interface SystemAdapters {
  appState: AppStateAdapter;
  backgroundTask: BackgroundTaskAdapter;
  keepAwake: KeepAwakeAdapter;
  permissions: PermissionAdapter;
  locale: LocaleAdapter;
  authBrowser: AuthBrowserAdapter;
  links: LinkAdapter;
  clipboard: ClipboardAdapter;
  shareSheet: ShareSheetAdapter;
}
