import { useQuery } from '@tanstack/react-query';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileVersion } from '@tuckloft/core/contract/node/history-routes';
import { useEffect } from 'react';
import { useAccount } from '../../../account/use-account';
import { getFileQueryKey } from '../use-file';

export interface FileHistory {
  file: FileEntry;
  /** The file as it was at each earlier version, newest first. */
  versions: (FileEntry & FileVersion)[];
}

export function useFileHistory(fileId: string) {
  const { files, getSpaceConnection } = useAccount();
  const query = useQuery({
    queryKey: [...getFileQueryKey(fileId), 'versions'],
    async queryFn({ signal }): Promise<FileHistory> {
      const file = await files.getFile(fileId);
      const connection = getSpaceConnection(file.spaceId);
      const { versions } = await connection.call(
        'GET /files/:id/versions',
        { id: fileId },
        { signal },
      );
      // The node is ahead of the replica until the event of a new version arrives.
      const earlierVersions = versions.filter(({ version }) => version < file.version);
      return { file, versions: earlierVersions.map((version) => ({ ...file, ...version })) };
    },
  });

  const { refetch } = query;
  useEffect(
    () =>
      files.subscribeToChanges(({ events }) => {
        if (events.some((event) => event.fileId === fileId)) void refetch();
      }),
    [files, fileId, refetch],
  );
  return query;
}
