import {useEffect, useRef} from 'react';
import type {WebPageViewProps} from '../../types/adapters/views';
import {CAPTURE_PAGES, renderCapturePage} from './capturePages';

const MESSAGE_BRIDGE = `window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, '*')};`;

/** Serves the sample pages for their invented addresses, and loads nothing from the network. */
const WebPageView = ({
  url,
  injectedScript,
  isUrlAllowed,
  onMessage,
  onPageLoad,
  onLoadError,
}: WebPageViewProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const page = isUrlAllowed(url) ? CAPTURE_PAGES[new URL(url).host] : undefined;

  useEffect(() => {
    if (!page) {
      return onLoadError();
    }
    const handleMessage = (event: MessageEvent) => {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(String(event.data), url);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onLoadError, onMessage, page, url]);

  return (
    <iframe
      ref={frameRef}
      className="web-page"
      title="Capture page"
      sandbox="allow-scripts"
      srcDoc={
        page ? `${renderCapturePage(page)}<script>${MESSAGE_BRIDGE}${injectedScript}</script>` : ''
      }
      onLoad={() => page && onPageLoad(url)}
    />
  );
};

export default WebPageView;
