import type { EndpointTable } from './endpoint';
import { catalogRoutes } from './node/catalog-routes';
import { historyRoutes } from './node/history-routes';
import { mediaRoutes } from './node/media-routes';
import { mirrorRoutes } from './node/mirror-routes';
import { remoteRoutes } from './node/remote-routes';
import { scrubRoutes } from './node/scrub-routes';
import { sendRoutes } from './node/send-routes';
import { storageRoutes } from './node/storage-routes';
import { uploadRoutes } from './node/upload-routes';

/** Every request that a node answers over the link. */
export const nodeRoutes = {
  ...catalogRoutes,
  ...uploadRoutes,
  ...historyRoutes,
  ...storageRoutes,
  ...scrubRoutes,
  ...mirrorRoutes,
  ...mediaRoutes,
  ...sendRoutes,
  ...remoteRoutes,
} satisfies EndpointTable;

export type NodeRoutes = typeof nodeRoutes;
export type NodeRouteName = keyof NodeRoutes;
