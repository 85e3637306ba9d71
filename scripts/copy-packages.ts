import { existsSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { REPOSITORY_DIRECTORY } from './repository-paths';

/** Needed only while a package installs. */
const INSTALL_TIME_PACKAGES = ['prebuild-install', 'nan', 'buildcheck'];
const OBJECT_FILE_PATTERN = /[\\/]build[\\/]Release[\\/](obj|\.deps|.*\.a$)/;

interface PackageManifest {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
}

/** Copies installed packages, with everything that they depend on, into `outputDirectory`. */
export async function copyPackages(
  packageNames: string[],
  workspaceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const packageDirectories = new Set(findPackageDirectories(packageNames, workspaceDirectory));
  // A set also iterates the entries that are added during the loop.
  for (const packageDirectory of packageDirectories) {
    const manifest = JSON.parse(
      await readFile(join(packageDirectory, 'package.json'), 'utf8'),
    ) as PackageManifest;
    const dependencyNames = Object.keys({
      ...manifest.dependencies,
      ...manifest.optionalDependencies,
    });
    for (const directory of findPackageDirectories(dependencyNames, packageDirectory))
      packageDirectories.add(directory);

    const repositoryPath = relative(REPOSITORY_DIRECTORY, packageDirectory);
    const installPath = repositoryPath.slice(repositoryPath.indexOf('node_modules'));
    await cp(packageDirectory, join(outputDirectory, installPath), {
      recursive: true,
      dereference: true,
      filter: (sourcePath) => !OBJECT_FILE_PATTERN.test(sourcePath),
    });
  }
}

/** Leaves out packages that are not installed, such as the binaries of other platforms. */
function findPackageDirectories(packageNames: string[], importerDirectory: string): string[] {
  const { resolve } = createRequire(join(importerDirectory, 'package.json'));
  return packageNames
    .filter((name) => !INSTALL_TIME_PACKAGES.includes(name))
    .flatMap(
      (name) =>
        resolve
          .paths(name)
          ?.map((directory) => join(directory, name))
          .find(existsSync) ?? [],
    );
}
