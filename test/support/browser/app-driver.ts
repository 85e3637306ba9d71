import type {} from '@tuckloft/dev-app/src/dev-controls';
import type { DevSwitchState } from '@tuckloft/dev-app/src/dev-switches';
import type { Locator, Page } from 'playwright-core';
import type { BrowserStack } from './browser-stack';
import type { CleanupStack } from '../cleanup-stack';
import { generateEmail } from '../system/hub-fixture';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1280, height: 800 },
};

const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 150_000;
/** Chromium itself logs each refused request and failed socket, which tests cause on purpose. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

type TabLabel = 'Devices' | 'Files' | 'Photos' | 'Transfers' | 'Settings';
type AppStack = Pick<BrowserStack, 'appUrl' | 'browser'> & {
  hub: Pick<BrowserStack['hub'], 'mail'>;
};

export interface OpenAppOptions {
  viewport?: keyof typeof VIEWPORTS;
  colorScheme?: 'light' | 'dark';
  timezoneId?: string;
  path?: string;
}

/** One installation of the app, operated through its screens. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly stack: AppStack,
  ) {}

  /** A string must be the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** The first visible match. Screens further down a stack stay mounted, but hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Presses a button of the topmost dialog or sheet. */
  async pressDialogButton(name: string): Promise<void> {
    await this.page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
  }

  async chooseMenuItem(name: string | RegExp): Promise<void> {
    await this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  async openTab(label: TabLabel): Promise<void> {
    await this.page
      .getByRole('tablist', { name: 'Sections' })
      .getByRole('tab', { name: label })
      .click();
  }

  /** Pressing the selected tab again returns to its first screen. */
  async resetTab(label: TabLabel): Promise<void> {
    await this.openTab(label);
    await this.openTab(label);
    await this.getHeading(label).waitFor();
  }

  /** Goes from any tab to the Device detail of the node named `name`. */
  async openDevice(name: string): Promise<void> {
    await this.resetTab('Devices');
    await this.getButton(new RegExp(`^${name} `)).click();
    await this.getHeading(name).waitFor();
  }

  /** Changes the simulated phone, as in `setSwitches({ network: 'offline' })`. A reload resets it. */
  async setSwitches(changes: Partial<DevSwitchState>): Promise<void> {
    await this.page.waitForFunction(() => window.tuckloftDev !== undefined);
    await this.page.evaluate((state) => window.tuckloftDev.switches.setState(state), changes);
  }

  /** Goes from Welcome to Devices, by default as a new account. Returns the email. */
  async signIn({ email = generateEmail(), inviteCode = '' } = {}): Promise<string> {
    await this.getButton('Get started').click();
    await this.getField('Email').fill(email);
    if (inviteCode) {
      await this.getButton('I have an invitation').click();
      await this.getField('Invitation code').fill(inviteCode);
    }
    await this.completeSignIn(email);
    return email;
  }

  /** Submits the filled-in Sign-in screen, and enters the code that was mailed to `email`. */
  async completeSignIn(email: string): Promise<void> {
    await this.getButton('Send code').click();
    await this.getField('6-digit code').waitFor();
    await this.getField('6-digit code').fill(this.stack.hub.mail.findSignInCode(email) ?? '');
    await this.getButton('Sign in').click();
    await this.getHeading('Devices').waitFor();
  }

  /** Goes from Devices to Pairing and submits `code`. */
  async submitPairingCode(code: string): Promise<void> {
    await this.getButton('Add device').click();
    await this.getField('Pairing code').fill(code);
    await this.getButton('Pair device').click();
  }

  /** Goes from Devices to the new node's Device detail. */
  async pairDevice(code: string): Promise<void> {
    await this.submitPairingCode(code);
    await this.getButton('Device options').waitFor();
  }
}

/** Opens a fresh installation. `cleanup` fails if the page logged an error or threw one. */
export async function openApp(
  cleanup: CleanupStack,
  stack: AppStack,
  { viewport = 'phone', colorScheme = 'light', timezoneId, path = '/' }: OpenAppOptions = {},
): Promise<AppDriver> {
  const context = await stack.browser.newContext({
    viewport: VIEWPORTS[viewport],
    colorScheme,
    timezoneId,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const errors: string[] = [];
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  cleanup.add(async () => {
    await context.close();
    if (errors.length > 0) throw new Error(`the app logged errors:\n${errors.join('\n')}`);
  });

  const page = await context.newPage();
  await page.goto(stack.appUrl + path);
  return new AppDriver(page, stack);
}
