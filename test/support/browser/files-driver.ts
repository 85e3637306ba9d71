import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import type { Download, FileChooser, Locator } from 'playwright-core';
import type { AppDriver } from './app-driver';
import type { TestSystem } from '../system/system-fixture';

type FileContents = Record<string, string | Uint8Array>;

/** Uploads from the owner's headless device. Keys are paths below `parentPath`. */
export async function storeFiles(
  system: TestSystem,
  contents: FileContents,
  { spaceId = system.privateSpaceId, parentPath = '' } = {},
): Promise<void> {
  const uploads = Object.entries(contents).map(([relativePath, content]) => {
    const bytes = Buffer.from(content);
    const stat = { sizeBytes: bytes.length, modifiedAtMs: Date.now() };
    return system.device.account.uploader.uploadFile({
      spaceId,
      path: `${parentPath}/${relativePath}`,
      resumeKey: randomUUID(),
      source: { stat: async () => stat, read: (offset) => streamBytes(bytes.subarray(offset)) },
    });
  });
  await Promise.all(uploads);
}

export interface TestFolder {
  name: string;
  directory: string;
  /** Everything below the folder on the node's disk, as sorted relative paths. */
  listStoredPaths(): Promise<string[]>;
}

/** Operates the Files tab. */
export class FilesDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly system: TestSystem,
  ) {}

  getEntry(name: string): Locator {
    const { page } = this.app;
    const pressables = page.getByRole('button').or(page.getByRole('checkbox'));
    return pressables.filter({ has: page.getByText(name, { exact: true }) }).first();
  }

  async openRoot(): Promise<void> {
    const { page } = this.app;
    const chips = page.getByRole('radiogroup', { name: 'Kind of file' });
    if (!(await chips.isVisible())) await this.app.openTab('Files');
    await chips.waitFor();
    const breadcrumb = page.getByRole('navigation', { name: 'Folder path' });
    if (await breadcrumb.isVisible()) await breadcrumb.getByRole('button').first().click();
    await page.getByRole('heading', { name: 'Files', exact: true }).waitFor();
  }

  async openFolder(name: string): Promise<void> {
    await this.getEntry(name).click();
    await this.app.page.getByRole('heading', { name, exact: true }).waitFor();
  }

  /** Stores `contents` in a new folder that sorts first in the private space, and opens it. */
  async openNewFolder(contents: FileContents): Promise<TestFolder> {
    const name = String(10 ** 13 - Date.now());
    await storeFiles(this.system, contents, { parentPath: `/${name}` });
    await this.openRoot();
    await this.openFolder(name);
    for (const path of Object.keys(contents))
      await this.getEntry(path.replace(/\/.*/, '')).waitFor();
    const directory = join(this.system.privateDirectory, name);
    const listStoredPaths = async () => (await readdir(directory, { recursive: true })).sort();
    return { name, directory, listStoredPaths };
  }

  async chooseAction(entryName: string, label: string): Promise<void> {
    await this.app.getButton(`Actions for ${entryName}`).click();
    await this.app.chooseMenuItem(label);
  }

  async chooseFromMenu(buttonName: 'Add' | 'More', label: string): Promise<void> {
    await this.app.getButton(buttonName).click();
    await this.app.chooseMenuItem(label);
  }

  async renameEntry(name: string, newName: string): Promise<void> {
    await this.chooseAction(name, 'Rename');
    await this.app.getField('Name').fill(newName);
    await this.app.pressDialogButton('Rename');
  }

  async uploadFiles(files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.chooseFromMenu('Add', 'Upload files');
    await (await fileChooser).setFiles(files);
  }

  async downloadEntry(name: string): Promise<Download> {
    const download = this.app.page.waitForEvent('download');
    await this.chooseAction(name, 'Download');
    return download;
  }

  /** The names in the list layout, from top to bottom. */
  listNames(): Promise<string[]> {
    return this.app
      .getButton(/^Actions for /)
      .evaluateAll((buttons) =>
        buttons
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map((button) => button.ariaLabel?.replace('Actions for ', '') ?? ''),
      );
  }
}
