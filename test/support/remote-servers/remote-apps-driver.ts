import { SAMPLE_PASSWORD } from '@tuckloft/dev/remote-apps/sample-credentials';
import type { FrameLocator, Locator } from 'playwright-core';
import { openApp, type AppDriver, type OpenAppOptions } from '../browser/app-driver';
import type { BrowserStack } from '../browser/browser-stack';
import type { CleanupStack } from '../cleanup-stack';
import type { TestSystem } from '../system/system-fixture';

/** Operates the remote-app screens. */
export class RemoteAppsDriver {
  constructor(private readonly app: AppDriver) {}

  /** Goes from Devices to the list. */
  async openList(nodeName: string): Promise<void> {
    await this.app.getButton(new RegExp(`^${nodeName}.*Online`)).click();
    await this.app.getButton(/^Remote apps/).click();
  }

  async openEntry(name: string): Promise<void> {
    await this.app.getButton(new RegExp(`^${name}`)).click();
  }

  /** Opens the form for a new entry. Keys are the fields' labels. */
  async fillForm(fields: Record<string, string>): Promise<void> {
    await this.app.getButton('Add remote app').click();
    await this.fillFields(fields);
  }

  async submitSecret(fields: Record<string, string>): Promise<void> {
    await this.fillFields(fields);
    await this.app.getButton('Connect').click();
  }

  /** Answers the two questions that an SSH or SFTP entry asks on a new device. */
  async signInToEntry(
    fields: Record<string, string> = { Password: SAMPLE_PASSWORD },
  ): Promise<void> {
    await this.submitSecret(fields);
    await this.app.getButton('Trust').click();
  }

  getWebPage(name: string): FrameLocator {
    return this.app.page.frameLocator(`iframe[title="${name}"]`).frameLocator('iframe');
  }

  getTerminalRows(): Locator {
    return this.getTerminal().locator('.xterm-rows > div');
  }

  async typeInTerminal(text: string): Promise<void> {
    await this.getTerminal().locator('textarea:focus').pressSequentially(text);
  }

  async waitForTerminalText(text: string | RegExp): Promise<void> {
    await this.getTerminalRows().filter({ hasText: text }).first().waitFor();
  }

  private getTerminal(): FrameLocator {
    return this.app.page.frameLocator('iframe[title="Terminal"]');
  }

  private async fillFields(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) await this.app.getField(label).fill(text);
  }
}

/** Serves the app from the same site as `APPS_URL`, which a private window needs to frame web apps. */
export function toSameSiteStack(stack: BrowserStack): BrowserStack {
  return { ...stack, appUrl: stack.appUrl.replace('127.0.0.1', 'tuckloft.localhost') };
}

/** Signs the owner in on a fresh installation, and opens the node's remote apps. */
export async function openRemoteAppsScreen(
  cleanup: CleanupStack,
  stack: BrowserStack,
  { device, node }: TestSystem,
  options?: OpenAppOptions,
) {
  const app = await openApp(cleanup, stack, options);
  const remoteApps = new RemoteAppsDriver(app);
  await app.signIn({ email: device.email });
  await remoteApps.openList(node.name);
  return { app, remoteApps };
}
