import { useState } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { HtmlViewProps } from '../types';

/** WebView opens a URL outside this list in another app, so isInlineDocument filters instead. */
const ALL_ORIGINS = ['*'];

function isInlineDocument(request: WebViewNavigation): boolean {
  return request.url === 'about:blank';
}

export function HtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  // The system may end the renderer process, which leaves the view blank until it is remounted.
  const [terminationCount, setTerminationCount] = useState(0);
  const remountWebView = () => setTerminationCount(count => count + 1);

  return (
    <WebView
      key={terminationCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      incognito
      cacheEnabled={false}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      dataDetectorTypes={['none']}
      textZoom={100}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}
