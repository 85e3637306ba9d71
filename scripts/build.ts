import { buildBrowserApp } from './build-browser-app';
import { buildPrograms } from './build-programs';
import { DIST_DIRECTORY } from './repository-paths';

await buildPrograms(DIST_DIRECTORY);
await buildBrowserApp(DIST_DIRECTORY);
console.log('Built dist/hub and dist/agent');
