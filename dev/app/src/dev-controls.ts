import type { Client } from '@tuckloft/core/client/client';
import type { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import type { DevSwitches } from './dev-switches';

/** What browser tests and the developer's console reach as `window.tuckloftDev`. */
export interface DevControls {
  switches: DevSwitches;
  gallery: MemoryGallery;
  client: Client;
  readLog(): string;
}

declare global {
  interface Window {
    tuckloftDev: DevControls;
  }
}
