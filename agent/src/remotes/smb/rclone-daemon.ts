import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { Agent, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import * as z from 'zod';
import {
  createHttpClient,
  formatBasicAuthorization,
  readResponseText,
  type HttpRequest,
} from '../http-client';

const DAEMON_ARGUMENTS = [
  'rcd',
  '--rc-addr=127.0.0.1:0',
  '--rc-serve',
  // An empty path keeps the configuration, which holds the password, in memory.
  '--config=',
  // By default a wrong password is tried ten times, which can lock the account.
  '--low-level-retries=1',
];
const DAEMON_USERNAME = 'tuckloft';
const LISTENING_PATTERN = /Serving remote control on \[?(http:\/\/127\.0\.0\.1:\d+)/;
const errorResponseSchema = z.object({ error: z.string() });

/** rclone's remote-control API, in a child process on loopback behind a random password. */
export interface RcloneDaemon {
  /** The caller consumes the response. */
  openResponse(request: HttpRequest): Promise<IncomingMessage>;
  callMethod(method: string, parameters: object, signal?: AbortSignal): Promise<unknown>;
}

/** True when the `rclone` on PATH has the SMB backend, which came with version 1.60. */
export function isRcloneInstalled(): Promise<boolean> {
  return new Promise((resolve) => {
    execFile('rclone', ['help', 'backend', 'smb', '--config='], (error) => resolve(!error));
  });
}

/** The process runs until `signal` aborts. */
export async function startRcloneDaemon(
  signal: AbortSignal,
  handleExit: () => void,
): Promise<RcloneDaemon> {
  const password = randomUUID();
  const child = spawn('rclone', DAEMON_ARGUMENTS, {
    // Other users can read arguments, and inherited RCLONE_* variables could turn on a log file.
    env: { PATH: process.env.PATH, RCLONE_RC_USER: DAEMON_USERNAME, RCLONE_RC_PASS: password },
    stdio: ['ignore', 'ignore', 'pipe'],
    windowsHide: true,
    signal,
  });
  child.on('exit', handleExit);

  const origin = await new Promise<string>((resolve, reject) => {
    const message = 'SAMBA needs rclone 1.60 or later. Install it on the storage device';
    const failStartup = () => reject(new TuckloftError('unsupported', message));
    child.on('error', failStartup).on('exit', failStartup);
    createInterface(child.stderr).on('line', (line) => {
      const listeningOrigin = LISTENING_PATTERN.exec(line)?.[1];
      if (listeningOrigin) resolve(listeningOrigin);
    });
  });
  const httpClient = createHttpClient(origin, new Agent({ keepAlive: true }));
  const authorization = formatBasicAuthorization(DAEMON_USERNAME, password);

  async function openResponse(request: HttpRequest) {
    const headers = { ...request.headers, authorization };
    const response = await httpClient.sendRequest({ ...request, headers });
    if ((response.statusCode ?? 0) < 300) return response;
    const { error } = errorResponseSchema.parse(JSON.parse(await readResponseText(response)));
    throw toRcloneError(error);
  }

  return {
    openResponse,
    async callMethod(method, parameters, requestSignal): Promise<unknown> {
      const response = await openResponse({
        method: 'POST',
        target: `/${method}`,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(parameters),
        signal: requestSignal,
      });
      return JSON.parse(await readResponseText(response));
    },
  };
}

/** rclone reports SMB status codes only as their English descriptions. */
function toRcloneError(description: string): Error {
  if (/logon is invalid|account (is|has)|password.* expired/i.test(description)) {
    return new TuckloftError('remote_auth_failed');
  }
  if (/network name not found|share name cannot be found/i.test(description)) {
    return new TuckloftError('remote_failed', 'That share was not found');
  }
  // rclone's SMB library, up to at least rclone 1.73, rejects the interim responses of slow operations
  // when signing is required, although the protocol leaves them unsigned. Encryption avoids that.
  if (description.includes('signing required')) {
    const message = 'This rclone has a fault with signed SMB. Turn on encryption for the share';
    return new TuckloftError('remote_failed', message);
  }
  if (/not found|does not exist/i.test(description)) return new TuckloftError('not_found');
  if (/permission denied|access denied/i.test(description)) return new TuckloftError('forbidden');
  return new Error(`rclone: ${description}`);
}
