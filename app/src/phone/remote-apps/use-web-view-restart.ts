import { useReducer } from 'react';

/** The system may kill a web view's process, which leaves it blank. Use `restartCount` as its key. */
export function useWebViewRestart() {
  const [restartCount, restartWebView] = useReducer((count: number) => count + 1, 0);
  return {
    restartCount,
    restartHandlers: {
      onContentProcessDidTerminate: restartWebView,
      onRenderProcessGone: restartWebView,
    },
  };
}
