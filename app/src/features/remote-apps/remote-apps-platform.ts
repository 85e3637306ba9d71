import type { WebTunnel } from '@tuckloft/core/remote-apps/web-tunnel';
import type { ComponentType, Ref } from 'react';

export interface WebAppFrameHandle {
  goBack(): void;
  reload(): void;
}

/** A change of `tunnel`, `startPath` or a callback restarts the frame's gateway. */
export interface WebAppFrameProps {
  ref: Ref<WebAppFrameHandle>;
  title: string;
  tunnel: WebTunnel;
  startPath: string;
  /** The entry's own origin under the hub's `APPS_URL`. Null without that setting. */
  appOrigin: string | null;
  /** Called when a page has loaded, and when the history changes. */
  onNavigate(state: { canGoBack: boolean }): void;
  onError(error: unknown): void;
}

export interface TerminalFrameHandle {
  postMessage(message: string): void;
}

export interface TerminalFrameProps {
  ref: Ref<TerminalFrameHandle>;
  onMessage(message: string): void;
}

/** The embedded web content of remote apps. */
export interface RemoteAppsPlatform {
  /** True in browsers, where only a separate origin keeps a web app away from the account. */
  requiresAppOrigin: boolean;
  WebAppFrame: ComponentType<WebAppFrameProps>;
  /** Shows the terminal page. */
  TerminalFrame: ComponentType<TerminalFrameProps>;
}
