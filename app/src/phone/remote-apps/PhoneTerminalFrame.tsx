import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { TerminalFrameProps } from '../../features/remote-apps/remote-apps-platform';
import { createTerminalHtml } from '../../features/remote-apps/terminal/terminal-protocol';
import { darkColors } from '../../theme/colors';
import { script } from './terminal-script.generated';
import { useWebViewRestart } from './use-web-view-restart';

// esbuild escapes `</script` in its output, so the bundle can be inlined as it is.
const TERMINAL_SOURCE = { html: createTerminalHtml(`<script>${script}</script>`) };

export function PhoneTerminalFrame({ ref, onMessage }: TerminalFrameProps) {
  const webViewRef = useRef<WebView>(null);
  const { restartCount, restartHandlers } = useWebViewRestart();

  // The web view's own `postMessage` dispatches on `document` on Android and on `window` on iOS.
  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      webViewRef.current?.injectJavaScript(
        `window.postMessage(${JSON.stringify(message)}, '*');true;`,
      ),
  }));

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={TERMINAL_SOURCE}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      scrollEnabled={false}
      overScrollMode="never"
      textZoom={100}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      style={styles.webView}
      {...restartHandlers}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: darkColors.page },
});
