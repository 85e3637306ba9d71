import type { Client } from '@tuckloft/core/client/client';
import type { DevSwitches } from './dev-switches';
import type { SampleGallery } from './photos/sample-gallery';

/** What browser tests and the developer's console reach as `window.tuckloftDev`. */
export interface DevControls {
  switches: DevSwitches;
  gallery: SampleGallery;
  client: Client;
  readLog(): string;
}

declare global {
  interface Window {
    tuckloftDev: DevControls;
  }
}
