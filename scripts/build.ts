import { DIST_DIRECTORY } from '@tuckloft/dev/server/repository-paths';
import { buildBrowserApp } from './build-browser-app';
import { buildPrograms } from './build-programs';

await buildPrograms(DIST_DIRECTORY);
await buildBrowserApp(DIST_DIRECTORY);
console.log('Built dist/hub and dist/agent');
