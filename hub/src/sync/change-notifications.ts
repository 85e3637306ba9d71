import type { HubContext } from '../hub-context';

// A notification only ends a long poll early. Losing one delays a change and never hides it.

export function getUserChannel(userId: string): string {
  return `user:${userId}`;
}

function publishToUsers({ bus }: HubContext, userIds: string[]): Promise<unknown> {
  return Promise.all(userIds.map((userId) => bus.publish(getUserChannel(userId), null)));
}

export function notifyUsers(context: HubContext, userIds: string[]): void {
  context.backgroundTasks.startTask('notifying users', () => publishToUsers(context, userIds));
}

export function notifyNodeUsers(context: HubContext, nodeId: string): void {
  context.backgroundTasks.startTask('notifying the users of a node', async () =>
    publishToUsers(context, await context.access.listUserIds(nodeId)),
  );
}
