import type { Access, Role } from '../contract/models/membership';
import type { Space } from '../contract/models/space';

export interface AccessSubject {
  userId: string;
  role: Role;
}

export interface NodePolicy {
  isSharedSpaceEnabled: boolean;
  isReadOnly: boolean;
}

/** The access rule that the hub and nodes both apply. Returns null when the space is hidden. */
export function getSpaceAccess(
  subject: AccessSubject,
  space: Pick<Space, 'kind' | 'ownerUserId'>,
  policy: NodePolicy,
): Access | null {
  const isVisible =
    space.kind === 'shared' ? policy.isSharedSpaceEnabled : space.ownerUserId === subject.userId;
  if (!isVisible) return null;
  return subject.role === 'read' || policy.isReadOnly ? 'read' : 'readwrite';
}
