import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import express, { type RequestHandler, type Response } from 'express';
import createWebDavApp from 'nephele';
import { describeError, hasSystemCode } from '../disk/system-errors';
import { createDriveAdapter } from './drive-adapter';
import type { MountState } from './drive-resource';
import { parseDrivePath } from './drive-url';
import { createLockTable } from './lock-table';
import {
  createAuthentication,
  generateCredentials,
  type MountCredentials,
} from './mount-authentication';
import { createRemoteDrive, type RemoteDriveParts } from './remote-drive';
import { createTreeOperations } from './tree-operations';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface MountServer extends MountCredentials {
  url: string;
  close(): Promise<void>;
}

function getErrorStatus(error: unknown, defaultStatus: number): number {
  if (hasErrorCode(error, 'quota_reached')) return 507;
  // Status 401 would make the client ask for the mount's password, which is not what was refused.
  if (hasErrorCode(error, 'unauthorized')) return 403;
  return error instanceof TuckloftError ? error.status : defaultStatus;
}

function sendError(response: Response, status: number, message: string): void {
  // Ending normally would present a truncated file as complete.
  if (response.headersSent) response.destroy();
  else response.status(status).type('text/plain').send(message);
}

const screenRequest: RequestHandler = (request, response, next) => {
  // A stored page that is opened in a browser must not run scripts with the mount's credentials.
  response.set({ 'Content-Security-Policy': 'sandbox', 'X-Content-Type-Options': 'nosniff' });
  // Nephele would store the range as the whole file, and would crash on corrupt compressed data.
  if (request.get('content-range'))
    return sendError(response, 400, 'Content-Range is not supported');
  if ((request.get('content-encoding') ?? 'identity') !== 'identity') {
    return sendError(response, 415, 'Content-Encoding is not supported');
  }
  // With an unescaped `#`, the request would act on a shorter path than the client meant.
  if (request.url.includes('#')) return sendError(response, 400, 'The URL has a fragment');
  try {
    parseDrivePath({ pathname: request.path });
  } catch (error) {
    return sendError(response, 400, describeError(error));
  }
  next();
};

function createMountApp(mount: MountState, credentials: MountCredentials) {
  const webDavApp = createWebDavApp(
    {
      adapter: async () => createDriveAdapter(mount),
      // `createAuthentication` has already checked the request.
      authenticator: {
        authenticate: async () => ({ username: credentials.username }),
        cleanAuthentication: async () => {},
      },
      plugins: [createTreeOperations(mount)],
    },
    {
      errorHandler: async (status, message, _request, response, error) =>
        sendError(response, getErrorStatus(error, status), message),
    },
  );
  return express().use(createAuthentication(credentials), screenRequest, webDavApp);
}

/** Serves a folder of a space as WebDAV on loopback. Port 0 takes any free port. */
export async function startMountServer(
  options: Omit<RemoteDriveParts, 'spoolDirectory'> & { port: number },
): Promise<MountServer> {
  // The default `requestTimeout` would end an upload that takes more than five minutes.
  const server = createServer({ requestTimeout: 0 }).listen(options.port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
  } catch (cause) {
    if (!hasSystemCode(cause, 'EADDRINUSE')) throw cause;
    throw new TuckloftError('conflict', `Port ${options.port} is already in use`, { cause });
  }
  const spoolDirectory = await mkdtemp(join(tmpdir(), 'tuckloft-mount-'));
  const credentials = generateCredentials();
  const mount: MountState = {
    drive: createRemoteDrive({ ...options, spoolDirectory }),
    locks: createLockTable(),
    deadProperties: new Map(),
    startedAt: new Date(),
  };
  server.on('request', createMountApp(mount, credentials));

  return {
    ...credentials,
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}/`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
      await rm(spoolDirectory, { recursive: true, force: true });
    },
  };
}
