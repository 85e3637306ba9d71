import type { TerminalFrameProps } from '@tuckloft/app/src/features/remote-apps/remote-apps-platform';
import { createTerminalHtml } from '@tuckloft/app/src/features/remote-apps/terminal/terminal-protocol';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

// A separate file keeps xterm out of the app's bundle, and needs no inline script.
const TERMINAL_HTML = createTerminalHtml('<script src="/terminal.generated.js"></script>');

export function BrowserTerminalFrame({ ref, onMessage }: TerminalFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent(({ data, source }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
  }));

  useEffect(() => {
    const lifetime = new AbortController();
    window.addEventListener('message', handleMessage, { signal: lifetime.signal });
    return () => lifetime.abort();
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Terminal"
      srcDoc={TERMINAL_HTML}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
