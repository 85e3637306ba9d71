import type { Locator } from 'playwright-core';
import type { AppDriver } from '../support/browser/app-driver';
import { mapBytesByName } from '../support/system/backup-fixture';

/** The Photos tab, and the simulated gallery behind it. */
export class PhotosDriver {
  constructor(private readonly app: AppDriver) {}

  async openBackup(): Promise<void> {
    await this.app.getButton(/^Backup:/).click();
  }

  async returnToTimeline(): Promise<void> {
    await this.app.getButton('Back').click();
  }

  async waitForCounts(
    counts: Partial<Record<'Backed up' | 'Pending' | 'Failed', number>>,
  ): Promise<void> {
    for (const [label, count] of Object.entries(counts)) {
      await this.app.page.getByRole('group', { name: `${label}: ${count}`, exact: true }).waitFor();
    }
  }

  getTile(fileName: string): Locator {
    return this.app.getButton(new RegExp(`^(Photo|Video) ${fileName},`));
  }

  async waitForThumbnail(fileName: string): Promise<void> {
    await this.getTile(fileName)
      .locator('img')
      .first()
      .evaluate((image: HTMLImageElement) => image.decode());
  }

  async selectPeriod(title: string): Promise<void> {
    await this.app.getButton('Select').click();
    await this.app.page.getByRole('checkbox', { name: `Select ${title}` }).click();
  }

  async confirmDeletion(): Promise<void> {
    await this.app.page
      .getByRole('dialog', { name: /^Delete / })
      .getByRole('button', { name: 'Delete' })
      .click();
  }

  async readGallery(): Promise<Record<string, Uint8Array>> {
    return mapBytesByName(
      await this.app.page.evaluate(() =>
        [...window.tuckloftDev.gallery.assets.values()].map(({ name, bytes }) => ({ name, bytes })),
      ),
    );
  }

  /** Adds a short video that Chromium encodes, so that the tests need no ffmpeg. */
  async recordVideo(fileName: string): Promise<void> {
    await this.app.page.evaluate(async (name) => {
      const canvas = document.createElement('canvas');
      const context = canvas.getContext('2d');
      const recorder = new MediaRecorder(canvas.captureStream(), {
        mimeType: 'video/webm;codecs=vp8',
      });
      const blobs: Blob[] = [];
      recorder.ondataavailable = ({ data }) => data.size > 0 && blobs.push(data);
      recorder.start(100);
      while (blobs.length < 5) {
        context?.fillRect(blobs.length * 20, 0, 20, canvas.height);
        await new Promise(requestAnimationFrame);
      }
      await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).stop());
      const bytes = new Uint8Array(await new Blob(blobs).arrayBuffer());
      window.tuckloftDev.gallery.addAsset({ name, bytes, createdAtMs: Date.UTC(2026, 5, 25) });
    }, fileName);
  }
}
