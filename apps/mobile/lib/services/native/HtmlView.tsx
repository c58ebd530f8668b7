import { useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../types';

// Relative links resolve against this reserved origin, which identifies them as the app's own.
const BASE_ORIGIN = 'https://reader.invalid';
const BASE_URL = `${BASE_ORIGIN}/`;

export function HtmlView({ html, label, onLinkPress }: HtmlViewProps) {
  // The system can end the web process in the background. `reload` would not restore inline HTML.
  const [instanceKey, remountWebView] = useReducer((key: number) => key + 1, 0);

  function handleNavigation({ url }: { url: string }): boolean {
    const isDocumentLoad = url === BASE_URL || url === 'about:blank';
    if (isDocumentLoad) return true;
    onLinkPress(url.startsWith(BASE_URL) ? url.slice(BASE_ORIGIN.length) : url);
    return false;
  }

  return (
    <WebView
      key={instanceKey}
      source={{ html, baseUrl: BASE_URL }}
      aria-label={label}
      javaScriptEnabled={false}
      // The web view would pass a link outside this list to the system instead of to the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // The document applies the font scale itself, which Android would otherwise apply again.
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
