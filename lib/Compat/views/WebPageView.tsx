import {useRef} from 'react';
import {Platform, View} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebPageViewProps} from '../../../types/adapters/views';

/** Android has no `contentMode`. `wv` still tells sign-in pages that this is an embedded view. */
const ANDROID_DESKTOP_USER_AGENT =
  'Mozilla/5.0 (X11; Linux x86_64; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/150.0.0.0 Safari/537.36';

/** Replaces the library's untranslated error page. */
const renderEmptyView = () => <View />;

const WebPageView = ({
  url,
  injectedScript,
  isUrlAllowed,
  onMessage,
  onPageLoad,
  onLoadError,
}: WebPageViewProps) => {
  const webView = useRef<WebView>(null);

  const openInSameView = (targetUrl: string) => {
    if (isUrlAllowed(targetUrl)) {
      webView.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
    }
  };

  return (
    <WebView
      ref={webView}
      source={{uri: url}}
      contentMode="desktop"
      userAgent={Platform.OS === 'android' ? ANDROID_DESKTOP_USER_AGENT : undefined}
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
      // The library hands a URL outside this list to another app.
      originWhitelist={['*']}
      // iOS also asks for frames, such as the `about:blank` frames of a sign-in page.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || isUrlAllowed(request.url)
      }
      onOpenWindow={({nativeEvent}) => openInSameView(nativeEvent.targetUrl)}
      injectedJavaScript={`${injectedScript}\n;true;`}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data, nativeEvent.url)}
      onLoad={({nativeEvent}) => onPageLoad(nativeEvent.url)}
      onError={() => onLoadError()}
      onContentProcessDidTerminate={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
      renderError={renderEmptyView}
    />
  );
};

export default WebPageView;
