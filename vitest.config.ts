import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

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
      include: directories.map((directory) => `test/${directory}/**/*.test.ts`),
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      expect: { poll: { timeout: 20_000, interval: 25 } },
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      defineSuite('unit', ['core', 'vault', 'hub', 'agent', 'app', 'system'], 60_000),
      defineSuite('acceptance', ['acceptance'], 180_000, ['test/support/dev-app-export.ts']),
      defineSuite('release', ['release'], 180_000),
      defineSuite('interop', ['interop'], 240_000),
      defineSuite('network', ['network'], 120_000),
      defineSuite('faults', ['faults'], 60 * 60_000),
    ],
  },
});
