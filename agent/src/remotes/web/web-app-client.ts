import type { IncomingMessage } from 'node:http';
import { addAbortSignal } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { getStartTarget, replaceRemoteOrigin } from '@tuckloft/core/remote-apps/remote-origin';
import type { RemoteClient, RemoteWebApp } from '@tuckloft/vault/remotes/remote-connector';
import {
  createTargetHttpClient,
  formatBasicAuthorization,
  hasAuthChallenge,
  type HttpRequest,
} from '../http-client';
import type { TargetDialer } from '../target-dialer';
import { transformResponseBody } from './tunnel-body';
import { createTunnelCookies } from './tunnel-cookies';
import { rewriteRequestHeaders, rewriteResponseHeaders } from './tunnel-headers';

export function createWebAppClient(target: RemoteTarget, dialer: TargetDialer): RemoteClient {
  const httpClient = createTargetHttpClient(target, dialer);
  const cookies = createTunnelCookies(httpClient.origin);
  const hasCredentials = target.authMethod === 'password';
  const authorization = formatBasicAuthorization(target.username ?? '', target.secret);
  let usesBasicAuth = false;

  /** Sends the password only to an app that has asked for Basic authentication. */
  async function sendAuthenticatedRequest(request: HttpRequest): Promise<IncomingMessage> {
    if (usesBasicAuth) {
      return httpClient.sendRequest({ ...request, headers: { authorization, ...request.headers } });
    }
    const response = await httpClient.sendRequest(request);
    if (!hasCredentials || !hasAuthChallenge(response, 'Basic')) return response;
    usesBasicAuth = true;
    // A streamed body cannot be sent a second time.
    if (request.body) return response;
    response.resume();
    return sendAuthenticatedRequest(request);
  }

  const forwardRequest: RemoteWebApp['forwardRequest'] = async (request, requestBody, signal) => {
    const cookie = cookies.getRequestHeader(request.target, request.headers.cookie);
    const response = await sendAuthenticatedRequest({
      method: request.method,
      target: request.target,
      headers: { ...rewriteRequestHeaders(request, target), ...(cookie && { cookie }) },
      body: Number(request.headers['content-length']) > 0 ? requestBody : undefined,
      signal,
    });
    const status = response.statusCode ?? 502;
    const scriptCookies = cookies.storeCookies(
      request.target,
      response.headers['set-cookie'] ?? [],
    );
    const responseHeaders = rewriteResponseHeaders(response, target, request.gatewayOrigin);

    if (status === 101) {
      const socket = addAbortSignal(signal, response.socket);
      const closeSocket = () => socket.destroy();
      pipeline(requestBody, socket.on('error', closeSocket)).catch(closeSocket);
      return { response: { status, headers: responseHeaders, scriptCookies }, body: socket };
    }
    const { headers, body } = transformResponseBody(response, responseHeaders, (text) =>
      replaceRemoteOrigin(text, target, request.gatewayOrigin),
    );
    return { response: { status, headers, scriptCookies }, body };
  };

  return {
    webApp: { forwardRequest },
    async verifyConnection(signal) {
      const request = { method: 'GET', target: getStartTarget(target), signal };
      const response = await sendAuthenticatedRequest(request);
      response.destroy();
      assertStartPageOpens(response, target);
    },
    close: dialer.close,
  };
}

function assertStartPageOpens(response: IncomingMessage, target: RemoteTarget): void {
  if (hasAuthChallenge(response, 'Basic')) {
    if (target.authMethod === 'password') throw new TuckloftError('remote_auth_failed');
    throw new TuckloftError(
      'remote_failed',
      'This app asks for a username and password. Add them to its details',
    );
  }
  if (hasAuthChallenge(response, 'Digest')) {
    throw new TuckloftError(
      'remote_failed',
      'This app uses Digest sign-in, which web pages cannot use here',
    );
  }
  const redirectUrl = URL.parse(response.headers.location ?? '');
  if (
    !target.isHttps &&
    redirectUrl?.protocol === 'https:' &&
    redirectUrl.hostname === target.host
  ) {
    const port = redirectUrl.port || '443';
    throw new TuckloftError(
      'remote_failed',
      `This app needs HTTPS. Turn it on and use port ${port}`,
    );
  }
}
