import { OWNER, type TestFileStore } from './file-store-fixture';
import type { SpaceClient } from './space-client';

/** Prepares a store, and returns the action during which the fault happens. */
export type SweepScenario = (store: TestFileStore) => Promise<() => Promise<unknown>>;

async function uploadFolder(space: SpaceClient): Promise<string> {
  await space.uploadFile('/Trip/a.txt', 'first');
  await space.uploadFile('/Trip/Day 2/b.txt', 'second');
  return (await space.getFile('/Trip')).id;
}

export const SWEEP_SCENARIOS = {
  async upload({ shared }) {
    return () => shared.uploadFile('/Photos/2027/a.txt', 'new');
  },
  // Both contents have the same size and time, so recovery cannot tell them apart by those.
  async edit({ shared }) {
    const file = await shared.uploadFile('/a.txt', 'old');
    return () => shared.editFile(file, 'new');
  },
  async 'conflicting edit'({ shared }) {
    const file = await shared.uploadFile('/a.txt', 'old');
    await shared.editFile(file, 'one');
    return () => shared.editFile(file, 'two');
  },
  async move({ shared }) {
    const fileId = await uploadFolder(shared);
    return () => shared.runOperation({ type: 'move', fileId, parentPath: '/Archive' });
  },
  async 'move between spaces'({ shared }) {
    const fileId = await uploadFolder(shared);
    return () => shared.runOperation({ type: 'move', fileId, spaceId: OWNER.spaceId });
  },
  async copy({ shared }) {
    const fileId = await uploadFolder(shared);
    return () => shared.runOperation({ type: 'copy', fileId, parentPath: '/' });
  },
  async delete({ shared }) {
    const fileId = await uploadFolder(shared);
    return () => shared.deleteFile(fileId);
  },
  async restore({ shared }) {
    const fileId = await uploadFolder(shared);
    await shared.deleteFile(fileId);
    return () => shared.runOperation({ type: 'restore', fileId });
  },
  async 'version restore'({ shared }) {
    const { id } = await shared.editFile(await shared.uploadFile('/a.txt', 'old'), 'new');
    return () => shared.connection.call('POST /files/:id/versions/restore', { id, version: 1 });
  },
  async 'emptying the trash'({ shared }) {
    await shared.deleteFile(await uploadFolder(shared));
    return () => shared.emptyTrash();
  },
} satisfies Record<string, SweepScenario>;
