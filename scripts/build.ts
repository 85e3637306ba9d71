// Usage: build.ts [hub] [agent] [browser]. Without arguments it builds all three.
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '@tuckloft/dev/server/expo-cli';
import {
  DIST_DIRECTORY,
  REPOSITORY_DIRECTORY,
  PUBLIC_SCRIPTS_DIRECTORY,
} from '@tuckloft/dev/server/repository-paths';
import { build } from 'esbuild';
import { copyPackages } from './copy-packages';

/** These load a native or WebAssembly file from their own directory, so they cannot be bundled. */
const AGENT_NATIVE_PACKAGES = [
  'better-sqlite3',
  'libheif-js',
  'mediainfo.js',
  'node-datachannel',
  'sharp',
  'ssh2',
];

/** Bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_BANNER = `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`;

async function buildProgram(
  name: string,
  entryPaths: string[],
  nativePackages: string[],
): Promise<void> {
  const workspaceDirectory = join(REPOSITORY_DIRECTORY, name);
  const outputDirectory = join(DIST_DIRECTORY, name);
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: entryPaths.map((entryPath) => join(workspaceDirectory, entryPath)),
    outdir: outputDirectory,
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    platform: 'node',
    target: 'node20',
    conditions: ['node'],
    format: 'esm',
    bundle: true,
    // Each command then loads only the code that it imports.
    splitting: true,
    minify: true,
    sourcemap: 'linked',
    sourcesContent: false,
    external: nativePackages,
    banner: { js: REQUIRE_BANNER },
  });
  await copyPackages(nativePackages, workspaceDirectory, outputDirectory);
}

async function buildBrowserApp(): Promise<void> {
  const outputDirectory = join(DIST_DIRECTORY, 'hub/public');
  const projectDirectory = join(REPOSITORY_DIRECTORY, 'browser');
  await runExpo([
    'export',
    projectDirectory,
    '--platform',
    'web',
    '--source-maps',
    'external',
    '--output-dir',
    outputDirectory,
  ]);
  await cp(PUBLIC_SCRIPTS_DIRECTORY, outputDirectory, { recursive: true });
}

// The browser app goes inside the hub's directory, so it comes after the hub.
const buildSteps = {
  hub: () => buildProgram('hub', ['src/main.ts'], []),
  agent: () =>
    buildProgram('agent', ['src/main.ts', 'src/media/media-worker.ts'], AGENT_NATIVE_PACKAGES),
  browser: buildBrowserApp,
};
const requestedTargets = process.argv.slice(2);
for (const [target, runStep] of Object.entries(buildSteps)) {
  if (requestedTargets.length > 0 && !requestedTargets.includes(target)) continue;
  await runStep();
  console.log(`Built ${target}`);
}
