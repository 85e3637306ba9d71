// Bundles the scripts that run outside the app's own bundle: workers and embedded pages.
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { PUBLIC_SCRIPTS_DIRECTORY, REPOSITORY_DIRECTORY } from './repository-paths';

/** Entry point, and the name under which the browser app loads its bundle. */
const PUBLIC_SCRIPTS = {
  'browser/src/service-worker/main.ts': 'service-worker.js',
  'browser/src/hashing/worker/main.ts': 'hash-worker.js',
  'app/terminal/main.ts': 'terminal.generated.js',
};

/** Entry point, and the module that exports its bundle as a string. */
const EMBEDDED_SCRIPTS = {
  'app/terminal/main.ts': 'app/src/phone/remote-apps/terminal-script.generated.ts',
  'browser/src/remote-apps/app-origin/bootstrap.ts':
    'hub/src/remote-apps/bootstrap-script.generated.ts',
  'browser/src/remote-apps/app-origin/worker/main.ts':
    'hub/src/remote-apps/worker-script.generated.ts',
};

async function bundleScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(REPOSITORY_DIRECTORY, entryPath)],
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2020',
    loader: { '.css': 'text', '.ttf': 'dataurl' },
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** An unchanged file is left alone, so that a running Metro does not rebuild. */
async function writeIfChanged(filePath: string, content: string): Promise<void> {
  if (existsSync(filePath) && (await readFile(filePath, 'utf8')) === content) return;
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

for (const [entryPath, fileName] of Object.entries(PUBLIC_SCRIPTS)) {
  await writeIfChanged(join(PUBLIC_SCRIPTS_DIRECTORY, fileName), await bundleScript(entryPath));
}
for (const [entryPath, modulePath] of Object.entries(EMBEDDED_SCRIPTS)) {
  const script = JSON.stringify(await bundleScript(entryPath));
  await writeIfChanged(
    join(REPOSITORY_DIRECTORY, modulePath),
    `export const script: string = ${script};\n`,
  );
}
