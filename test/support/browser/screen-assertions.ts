import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

export async function expectVisible(locator: Locator): Promise<void> {
  await expect(locator.waitFor()).resolves.toBeUndefined();
}

/** Passes at once if the screen has not rendered yet, so first wait for something on it. */
export async function expectHidden(locator: Locator): Promise<void> {
  await expect(locator.waitFor({ state: 'hidden' })).resolves.toBeUndefined();
}

/** Fails on any serious or critical finding of axe on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings).toEqual([]);
}
