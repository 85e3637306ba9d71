import type { RemoteAppsPlatform } from '../../features/remote-apps/remote-apps-platform';
import { PhoneTerminalFrame } from './PhoneTerminalFrame';
import { PhoneWebAppFrame } from './PhoneWebAppFrame';

export const phoneRemoteAppsPlatform: RemoteAppsPlatform = {
  requiresAppOrigin: false,
  WebAppFrame: PhoneWebAppFrame,
  TerminalFrame: PhoneTerminalFrame,
};
