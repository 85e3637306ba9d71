import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from './expo-cli';
import { PUBLIC_SCRIPTS_DIRECTORY, REPOSITORY_DIRECTORY } from './repository-paths';

/** Builds the browser app into `hub/public` below `distDirectory`, where the hub serves it from. */
export async function buildBrowserApp(distDirectory: string): Promise<void> {
  const outputDirectory = join(distDirectory, 'hub/public');
  const projectDirectory = join(REPOSITORY_DIRECTORY, 'browser');
  // Expo resolves the favicon's path against the working directory.
  await runExpo(
    ['export', '--platform', 'web', '--source-maps', 'external', '--output-dir', outputDirectory],
    projectDirectory,
  );
  await cp(PUBLIC_SCRIPTS_DIRECTORY, outputDirectory, { recursive: true });
}
