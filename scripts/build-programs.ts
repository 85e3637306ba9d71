import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { copyPackages } from './copy-packages';
import { REPOSITORY_DIRECTORY } from './repository-paths';

/** These load a native, WebAssembly or JSON file from their own directory, so they cannot be bundled. */
const AGENT_EXTERNAL_PACKAGES = [
  'better-sqlite3',
  'bufferutil',
  'libheif-js',
  'mediainfo.js',
  'nephele',
  'node-datachannel',
  'sharp',
  'ssh2',
];
const HUB_EXTERNAL_PACKAGES = ['bufferutil'];

/** Bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_BANNER = `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`;

async function buildProgram(
  distDirectory: string,
  name: string,
  entryPaths: string[],
  externalPackages: string[],
): Promise<void> {
  const workspaceDirectory = join(REPOSITORY_DIRECTORY, name);
  const outputDirectory = join(distDirectory, name);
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
    external: externalPackages,
    banner: { js: REQUIRE_BANNER },
  });
  await copyPackages(externalPackages, workspaceDirectory, outputDirectory);
}

/** Builds `hub/main.mjs` and `agent/main.mjs` below `distDirectory`. */
export async function buildPrograms(distDirectory: string): Promise<void> {
  const agentEntryPaths = [
    'src/main.ts',
    'src/disk/staging-worker.ts',
    'src/media/media-worker.ts',
    'src/hashing/hash-worker.ts',
  ];
  await Promise.all([
    buildProgram(distDirectory, 'hub', ['src/main.ts'], HUB_EXTERNAL_PACKAGES),
    buildProgram(distDirectory, 'agent', agentEntryPaths, AGENT_EXTERNAL_PACKAGES),
  ]);
}
