import { buildUpsertStatement } from '@tuckloft/core/file-index/file-table';
import { countTimelineItems } from '@tuckloft/core/timeline/timeline-layout';
import { listTimelineDays } from '@tuckloft/core/timeline/timeline-queries';
import { expect, it } from 'vitest';
import { createLargeLibrary } from '../../support/data/large-library';
import { setUpBackupSuite } from './backup-suite';

const ITEM_COUNT = 60_000;
const startBackupSystem = setUpBackupSuite();

it('has the whole queue and Timeline of 60,000 items after a restart with no network', async () => {
  const { phone, device, privateSpaceId } = await startBackupSystem();
  const bytes = new Uint8Array(1);
  for (let index = 0; index < ITEM_COUNT; index++) phone.addPhoto({ bytes });
  device.switchNetwork('offline');
  await phone.backup.sources.scanSources();
  await device.account.database.runBatch(
    createLargeLibrary(privateSpaceId, ITEM_COUNT).map(buildUpsertStatement),
  );

  await device.restart();
  const days = await listTimelineDays(device.account.database, {
    spaceId: privateSpaceId,
    viewerOffsetMinutes: 0,
  });
  expect(countTimelineItems(days)).toBe(ITEM_COUNT);
  expect((await phone.listItems('pending')).length).toBe(ITEM_COUNT);
}, 180_000);
