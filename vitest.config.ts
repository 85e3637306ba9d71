import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

/** More workers would use up the 100 connections that PostgreSQL allows by default. */
const MAX_WORKER_COUNT = 4;

function defineSuite(
  name: string,
  directories: string[],
  timeoutMs: number,
  globalSetup: string[] = [],
): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      globalSetup,
      // The source has no global state, so a worker loads it once for all of its test files.
      isolate: false,
      include: directories.map((directory) => `test/${directory}/**/*.test.ts`),
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      expect: { poll: { timeout: 20_000, interval: 25 } },
    },
  };
}

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      defineSuite('unit', ['core', 'vault', 'hub', 'agent', 'app', 'system'], 60_000),
      defineSuite('acceptance', ['acceptance'], 180_000, [
        'test/support/browser/dev-app-export.ts',
      ]),
      defineSuite('release', ['release'], 180_000),
      defineSuite('interop', ['interop'], 240_000),
      defineSuite('network', ['network'], 120_000),
      defineSuite('faults', ['faults'], 60 * 60_000),
    ],
  },
});
