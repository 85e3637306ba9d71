import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  startLoopbackWebGateway,
  type LoopbackWebGateway,
} from '@tuckloft/core/remote-apps/loopback-web-gateway';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { BackHandler, Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAccount } from '../../account/use-account';
import type { WebAppFrameProps } from '../../features/remote-apps/remote-apps-platform';
import { useToast } from '../../kit/toast/use-toast';
import { listenOnLoopback } from '../files/loopback-tcp';
import { useWebViewRestart } from './use-web-view-restart';

export function PhoneWebAppFrame({
  ref,
  tunnel,
  startPath,
  onNavigate,
  onError,
}: WebAppFrameProps) {
  const { clock, logger } = useAccount();
  const { showToast, showError } = useToast();
  const webViewRef = useRef<WebView>(null);
  const { restartCount, restartHandlers } = useWebViewRestart();
  const [gateway, setGateway] = useState<LoopbackWebGateway | null>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  useEffect(() => {
    const starting = startLoopbackWebGateway({
      tunnel,
      startPath,
      listenOnLoopback,
      clock,
      logger,
    });
    starting.then(setGateway, onError);
    return () => void starting.then(({ close }) => close(), onError);
  }, [tunnel, startPath, clock, logger, onError]);

  // Android's Back button goes through the page's history before it closes the screen.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (canGoBack) webViewRef.current?.goBack();
      return canGoBack;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  if (!gateway) return null;
  const { origin, startUrl } = gateway;

  /** Keeps the web view on the gateway. Another site opens in the browser, if the user agrees. */
  function checkNavigation(url: string): boolean {
    if (url.startsWith(`${origin}/`) || /^(about|blob):/.test(url)) return true;
    if (/^https?:/.test(url)) {
      const openInBrowser = () => void Linking.openURL(url).catch(showError);
      showToast('This link leads to another site', { label: 'Open', onPress: openInBrowser });
    }
    return false;
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={{ uri: startUrl }}
      // Cookies ignore ports, so a shared store would pass them from one entry to the next.
      incognito
      // Otherwise the library hands every other scheme to the system without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => checkNavigation(url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (!checkNavigation(targetUrl)) return;
        webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)});true;`);
      }}
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        if (!state.loading) onNavigate({ canGoBack: state.canGoBack });
      }}
      onError={() => onError(new TuckloftError('connection_lost'))}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      {...restartHandlers}
    />
  );
}
