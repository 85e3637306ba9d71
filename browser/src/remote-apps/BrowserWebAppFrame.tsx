import type { WebAppFrameProps } from '@tuckloft/app/src/features/remote-apps/remote-apps-platform';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { BOOTSTRAP_PATH } from '@tuckloft/core/contract/hub/app-origin-paths';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import type { FrameCommand, FrameEvent } from './app-origin/frame-protocol';
import { serveForwardedRequest } from './serve-forwarded-request';

const START_TIMEOUT_MS = 10_000;
/** The frame keeps its own origin, and cannot navigate the app's window. */
const SANDBOX =
  'allow-same-origin allow-scripts allow-forms allow-modals allow-downloads allow-popups allow-popups-to-escape-sandbox';

export function BrowserWebAppFrame(props: WebAppFrameProps) {
  const { ref, title, tunnel, startPath, appOrigin, onNavigate, onError } = props;
  if (!appOrigin) throw new Error('BrowserWebAppFrame requires appOrigin');
  const frameRef = useRef<HTMLIFrameElement>(null);
  const sendCommand = useCallback(
    (command: FrameCommand) => frameRef.current?.contentWindow?.postMessage(command, appOrigin),
    [appOrigin],
  );

  useImperativeHandle(ref, () => ({
    goBack: () => sendCommand({ type: 'goBack' }),
    reload: () => sendCommand({ type: 'reload' }),
  }));

  useEffect(() => {
    const lifetime = new AbortController();
    const channel = { tunnel, gatewayOrigin: appOrigin, sendCommand, signal: lifetime.signal };
    const reportFailure = (message: string) => onError(new TuckloftError('unsupported', message));
    const startTimer = setTimeout(
      () =>
        reportFailure('The server’s address for web apps does not answer. Try it on your phone'),
      START_TIMEOUT_MS,
    );

    function handleMessage({
      data: event,
      source,
      origin,
      ports: [port],
    }: MessageEvent<FrameEvent>) {
      if (source !== frameRef.current?.contentWindow || origin !== appOrigin) return;
      clearTimeout(startTimer);
      switch (event.type) {
        case 'ready':
          return sendCommand({ type: 'open', startPath });
        case 'navigation':
          return onNavigate({ canGoBack: event.canGoBack });
        case 'unsupported':
          return reportFailure(
            'This browser blocks the page. Leave private browsing, or use your phone',
          );
        case 'request':
          if (port) void serveForwardedRequest(channel, event, port);
      }
    }

    window.addEventListener('message', handleMessage, { signal: lifetime.signal });
    return () => {
      clearTimeout(startTimer);
      lifetime.abort();
    };
  }, [tunnel, startPath, appOrigin, sendCommand, onNavigate, onError]);

  return (
    <iframe
      ref={frameRef}
      title={title}
      src={appOrigin + BOOTSTRAP_PATH}
      sandbox={SANDBOX}
      allow="autoplay; fullscreen"
      style={{ flex: 1, border: 0 }}
    />
  );
}
