import { createAppRuntime } from '@tuckloft/app/src/platform/create-app-runtime';
import { createBrowserParts } from './src/browser-parts';
import { startBrowserApp } from './src/start-browser-app';

startBrowserApp({ createRuntime: async () => createAppRuntime(await createBrowserParts()) });
