import type {ComponentType} from 'react';

/** Fills its parent and requests the desktop site. */
export interface WebPageViewProps {
  url: string;
  /** Runs after each page load and posts through `window.ReactNativeWebView.postMessage`. */
  injectedScript: string;
  isUrlAllowed(url: string): boolean;
  /** `senderUrl` is the posting frame's URL on iOS and its origin on Android. */
  onMessage(data: string, senderUrl: string): void;
  onPageLoad(url: string): void;
  onLoadError(): void;
}

/** Opens when it is mounted: inline on iOS, as system dialogs on Android. */
export interface DateTimePickerProps {
  initialDate: Date;
  minimumDate: Date;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  /** Runs for each selection. */
  onChange(date: Date): void;
  /** The system closed its dialog (Android). An inline picker stays until it is unmounted. */
  onClose(): void;
}

export interface ViewAdapters {
  WebPageView: ComponentType<WebPageViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
