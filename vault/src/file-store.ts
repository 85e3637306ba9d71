import type { StoreApi } from 'zustand/vanilla';
import type { AccessState } from './access/access-store';
import { createCatalogHandlers } from './catalog/catalog-handlers';
import { createCatalog } from './catalog/create-catalog';
import { createHistoryFeature } from './history/history-feature';
import { createNodeReporter } from './hub/node-report';
import { createScanner } from './scanner/scanner';
import { createStorageServices, type StorageParts } from './storage-services';
import { createUploadFeature } from './uploads/upload-feature';
import type { UploadPermits } from './vault-context';

/** The half of a node that needs no network: catalog, uploads, history, scanner and their routes. */
export function createFileStore(
  parts: StorageParts,
  access: StoreApi<AccessState>,
  getPermits: () => UploadPermits,
) {
  const services = createStorageServices(parts, access);
  const catalog = createCatalog(services);
  const uploads = createUploadFeature(services, getPermits);
  const history = createHistoryFeature(services);
  const scanner = createScanner(services, uploads.isActive);
  return {
    services,
    catalog,
    uploads,
    scanner,
    reporter: createNodeReporter(services, scanner.store),
    // Uploads start first, because they clear the staging directory that the others use.
    features: [uploads, history, scanner],
    handlers: {
      ...createCatalogHandlers(services, catalog),
      ...uploads.handlers,
      ...history.handlers,
      ...scanner.handlers,
    },
  };
}
