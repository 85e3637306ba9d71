import type { WebAppFrameProps } from '@tuckloft/app/src/features/remote-apps/remote-apps-platform';
import { EmptyState } from '@tuckloft/app/src/kit/EmptyState';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { APP_SANDBOX, BOOTSTRAP_PATH } from '@tuckloft/core/contract/hub/app-origin-paths';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { FrameCommand, FrameEvent } from './app-origin/frame-protocol';
import { serveForwardedRequest } from './serve-forwarded-request';

const START_TIMEOUT_MS = 10_000;
const START_TIMEOUT_MESSAGE =
  'The server’s address for web apps does not answer. Try it on your phone';
const BLOCKED_MESSAGE = 'This browser blocks the page. Leave private browsing, or use your phone';

export function BrowserWebAppFrame(props: WebAppFrameProps) {
  const { ref, title, tunnel, startPath, appOrigin, onNavigate, onError } = props;
  if (!appOrigin) throw new Error('BrowserWebAppFrame requires appOrigin');
  const bootstrapUrl = appOrigin + BOOTSTRAP_PATH;
  const frameRef = useRef<HTMLIFrameElement>(null);
  const tabRef = useRef<Window>(null);
  // A browser that blocks third-party cookies denies service workers to frames of another site.
  const [isFrameBlocked, setIsFrameBlocked] = useState(false);
  const getBootstrap = useCallback(() => tabRef.current ?? frameRef.current?.contentWindow, []);
  const sendCommand = useCallback(
    (command: FrameCommand) => getBootstrap()?.postMessage(command, appOrigin),
    [getBootstrap, appOrigin],
  );

  useImperativeHandle(ref, () => ({
    goBack: () => sendCommand({ type: 'goBack' }),
    reload: () => sendCommand({ type: 'reload' }),
  }));

  useEffect(() => {
    const lifetime = new AbortController();
    const channel = { tunnel, gatewayOrigin: appOrigin, sendCommand, signal: lifetime.signal };
    const reportFailure = (message: string) => onError(new TuckloftError('unsupported', message));
    const startTimer = setTimeout(() => reportFailure(START_TIMEOUT_MESSAGE), START_TIMEOUT_MS);

    function handleMessage({ data: event, source, origin, ports }: MessageEvent<FrameEvent>) {
      if (source !== getBootstrap() || origin !== appOrigin) return;
      clearTimeout(startTimer);
      switch (event.type) {
        case 'ready':
          return sendCommand({ type: 'open', title, startPath });
        case 'navigation':
          return onNavigate({ canGoBack: event.canGoBack });
        case 'unsupported':
          if (tabRef.current) return reportFailure(BLOCKED_MESSAGE);
          setIsFrameBlocked(true);
          return onNavigate({ canGoBack: false });
        case 'request':
          if (ports[0]) void serveForwardedRequest(channel, event, ports[0]);
      }
    }

    window.addEventListener('message', handleMessage, { signal: lifetime.signal });
    return () => {
      clearTimeout(startTimer);
      lifetime.abort();
      tabRef.current?.close();
    };
  }, [title, tunnel, startPath, appOrigin, getBootstrap, sendCommand, onNavigate, onError]);

  function openTab() {
    tabRef.current?.close();
    tabRef.current = window.open(bootstrapUrl);
  }

  if (isFrameBlocked) {
    return (
      <EmptyState
        icon="openExternal"
        title="Continue in a new tab"
        message="This browser shows the page in a tab of its own. Keep this screen open while you use it."
        action={{ label: 'Open in a new tab', onPress: openTab }}
      />
    );
  }
  return (
    <iframe
      ref={frameRef}
      title={title}
      src={bootstrapUrl}
      sandbox={APP_SANDBOX}
      allow="autoplay; fullscreen"
      style={{ flex: 1, border: 0 }}
    />
  );
}
