import * as z from 'zod';
import { emptyInput, type EndpointTable } from './endpoint';
import { accountRoutes } from './hub/account-routes';
import { fileRoutes } from './hub/file-routes';
import { memberRoutes } from './hub/member-routes';
import { planRoutes } from './hub/plan-routes';
import { remoteAppRoutes } from './hub/remote-app-routes';
import { sessionRoutes } from './hub/session-routes';
import { storageNodeRoutes } from './hub/storage-node-routes';

/** The hub's HTTP API. The server registers this table and the client is typed by it. */
export const hubRoutes = {
  'GET /health': { input: emptyInput, output: z.object({ status: z.literal('ok') }) },
  ...accountRoutes,
  ...storageNodeRoutes,
  ...memberRoutes,
  ...fileRoutes,
  ...planRoutes,
  ...remoteAppRoutes,
  ...sessionRoutes,
} satisfies EndpointTable;

export type HubRoutes = typeof hubRoutes;
export type HubRouteName = keyof HubRoutes;
