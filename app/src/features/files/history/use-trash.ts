import { useInfiniteQuery } from '@tanstack/react-query';
import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { TrashItem } from '@tuckloft/core/contract/node/history-routes';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import { useMemo } from 'react';
import { useAccount } from '../../../account/use-account';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { useToast } from '../../../kit/toast/use-toast';
import { useRunChange } from '../actions/use-run-change';
import { fetchAllPages } from '../browser/fetch-pages';
import { describeSubject } from '../entries/describe-entry';
import { getSpaceQueryKey, restoreFiles } from '../space-source';
import { useSpaceChanges } from '../use-space-changes';

export type TrashedFile = TrashItem['file'] & Omit<TrashItem, 'file'>;

function listTrashedFiles(pages: { items: TrashItem[] }[] = []): TrashedFile[] {
  return pages.flatMap(({ items }) => items.map(({ file, ...item }) => ({ ...file, ...item })));
}

export function useTrashListing(spaceId: string) {
  const { getSpaceConnection } = useAccount();
  useSpaceChanges(spaceId);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...getSpaceQueryKey(spaceId), 'trash'],
    queryFn: ({ pageParam, signal }) =>
      getSpaceConnection(spaceId).call(
        'GET /spaces/:id/trash',
        { id: spaceId, cursor: pageParam || undefined },
        { signal },
      ),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    files: useMemo(() => listTrashedFiles(data?.pages), [data]),
    isLoading: !data && isFetching,
    error,
    refetch,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    loadAll: async () => listTrashedFiles(await fetchAllPages(fetchNextPage)),
  };
}

export function useTrashChanges({ node, space }: SpaceLocation) {
  const account = useAccount();
  const { confirm, choose } = useDialogs();
  const { showToast } = useToast();
  const runChange = useRunChange(getSpaceQueryKey(space.id));
  const versionBytes =
    node.spaceUsage.find(({ spaceId }) => spaceId === space.id)?.versionBytes ?? 0;

  async function sendEraseRequests(requests: { fileIds?: string[]; includeVersions?: boolean }[]) {
    const connection = account.getSpaceConnection(space.id);
    let totalFreedBytes = 0;
    for (const request of requests) {
      const { freedBytes } = await connection.call('DELETE /spaces/:id/trash', {
        id: space.id,
        ...request,
      });
      totalFreedBytes += freedBytes;
    }
    showToast(`Freed ${formatBytes(totalFreedBytes)}`);
    return 'done' as const;
  }

  async function eraseFiles(files: TrashedFile[]) {
    const isConfirmed = await confirm({
      title: `Delete ${describeSubject(files)} forever?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const fileIds = files.map(({ id }) => id);
    const requests = [];
    while (fileIds.length > 0) requests.push({ fileIds: fileIds.splice(0, MAX_BATCH_SIZE) });
    await runChange(sendEraseRequests(requests));
  }

  async function emptyTrash() {
    const versionNote =
      versionBytes > 0 ? ` Old versions of files take another ${formatBytes(versionBytes)}.` : '';
    const request = await choose({
      title: 'Empty the trash?',
      message: `Everything in it is deleted forever.${versionNote}`,
      choices: [
        { label: 'Empty trash', value: { includeVersions: false }, isDestructive: true },
        {
          label: 'Also delete old versions',
          value: { includeVersions: true },
          isDestructive: true,
        },
      ],
    });
    if (request) await runChange(sendEraseRequests([request]));
  }

  return {
    /** Only the owner erases from the shared trash. */
    canErase: space.kind === 'private' || node.role === 'owner',
    hasOldVersions: versionBytes > 0,
    restoreFiles: (files: TrashedFile[]) =>
      runChange(restoreFiles(account, files), `Restored ${describeSubject(files)}`),
    eraseFiles,
    emptyTrash,
  };
}
