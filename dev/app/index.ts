import { startBrowserApp } from '@tuckloft/browser/src/start-browser-app';
import { createElement } from 'react';
import { createDevRuntime } from './src/dev-runtime';
import { createDevSwitches } from './src/dev-switches';
import { DevPanel } from './src/panel/DevPanel';
import { createDevPhotoPlatform } from './src/photos/dev-photo-platform';

const switches = createDevSwitches();
const photos = createDevPhotoPlatform();

startBrowserApp({
  createRuntime: () => createDevRuntime(switches, photos),
  overlay: createElement(DevPanel, { switches, gallery: photos.gallery }),
});
