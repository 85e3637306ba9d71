import type { RemoteAppsPlatform } from '@tuckloft/app/src/features/remote-apps/remote-apps-platform';
import { BrowserTerminalFrame } from './BrowserTerminalFrame';
import { BrowserWebAppFrame } from './BrowserWebAppFrame';

export const browserRemoteAppsPlatform: RemoteAppsPlatform = {
  requiresAppOrigin: true,
  WebAppFrame: BrowserWebAppFrame,
  TerminalFrame: BrowserTerminalFrame,
};
