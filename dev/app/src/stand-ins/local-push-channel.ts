import type { AppNotification } from '@tuckloft/app/src/features/notifications/notifier';
import type { PushChannel } from '@tuckloft/app/src/features/notifications/push-channel';
import type { Account } from '@tuckloft/core/client/account';
import type { SyncEvent } from '@tuckloft/core/contract/models/sync-event';
import { formatCount } from '@tuckloft/core/format/format-count';

/** Raises a message, while the app is open, when another device adds files to a shared space. */
export function createLocalPushChannel(account: Account): PushChannel {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage: (handler) =>
      account.files.subscribeToChanges(({ events }) => {
        const message = describeSharedAdditions(account, events);
        if (isRegistered && message) handler(message);
      }),
  };
}

function describeSharedAdditions(
  { nodes, device }: Account,
  events: SyncEvent[],
): AppNotification | null {
  const files = events
    .filter(
      ({ op, spaceId }) => op === 'create' && nodes.findSpace(spaceId)?.space.kind === 'shared',
    )
    .map(({ payload }) => payload.file)
    .filter((file) => !file.isFolder && file.modifiedByDevice !== device.name);
  const [firstFile] = files;
  if (!firstFile) return null;
  const subject = files.length === 1 ? firstFile.name : formatCount(files.length, 'file');
  return {
    id: 'shared-files',
    title: 'New in Shared',
    body: `${firstFile.modifiedByDevice} added ${subject}.`,
  };
}
