import type { TunnelRequest, TunnelResponse } from '@tuckloft/core/contract/node/remote-routes';

/**
 * From the worker, through the bootstrap page, to the app. It comes with a port on which the app
 * answers as the content gateway does.
 */
export interface ForwardedRequest extends Omit<TunnelRequest, 'gatewayOrigin'> {
  type: 'request';
  body: Blob;
}

/** From the bootstrap page to the app. The remote app's scripts can send these too. */
export type FrameEvent =
  | { type: 'ready' }
  | { type: 'navigation'; canGoBack: boolean }
  | { type: 'unsupported' }
  | ForwardedRequest;

/** From the app to the bootstrap page. */
export type FrameCommand =
  | { type: 'open'; title: string; startPath: string }
  | { type: 'goBack' }
  | { type: 'reload' }
  | { type: 'setCookies'; cookies: TunnelResponse['scriptCookies'] };
