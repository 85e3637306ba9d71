import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type { Access } from '@tuckloft/core/contract/models/membership';
import type { Clock } from '@tuckloft/core/ports/clock';
import { getSpaceAccess } from '@tuckloft/core/rules/access';
import { ACCESS_LEASE_MS } from '@tuckloft/core/rules/limits';
import type { StoreApi } from 'zustand/vanilla';
import type { StoredFile } from '../catalog/stored-file';
import { createNotReadyError } from '../storage/storage-state';
import type { AccessState } from './access-store';

/** Who makes a request. It grants nothing: every gate call reads the current access list. */
export interface Caller {
  userId: string;
  deviceName: string;
  /** Null when the hub acts for the user. */
  devicePublicKey: string | null;
}

export type ListedUser = AccessList['users'][number];

/** Every method denies by throwing a `TuckloftError`. Hidden and absent resources give the same error. */
export interface Gate {
  identifyPeer(peerPublicKey: string): Caller;
  requireUser(caller: Caller): ListedUser;
  requireOwner(caller: Caller): void;
  authorizeSpace(caller: Caller, spaceId: string, access: Access): void;
  /** Returns the live entry. */
  authorizeFile(caller: Caller, fileId: string, access: Access): Promise<StoredFile>;
}

export interface GateParts {
  access: StoreApi<AccessState>;
  clock: Clock;
  /** Throws `disk_missing` unless the storage is open. */
  requireStorage(): void;
  isCopiedSpace(spaceId: string): boolean;
  findFile(fileId: string): Promise<StoredFile | null>;
}

export function createGate(parts: GateParts): Gate {
  const { access, clock, requireStorage, isCopiedSpace, findFile } = parts;

  function hasLease(): boolean {
    const { leaseStartedAtMs } = access.getState();
    // The expiry timer does not run while a computer sleeps, so the time is compared too.
    return leaseStartedAtMs !== null && clock.now() < leaseStartedAtMs + ACCESS_LEASE_MS;
  }

  function requireUser({ userId, devicePublicKey }: Caller): ListedUser {
    const user = access.getState().accessList?.users.find((entry) => entry.userId === userId);
    const isDeviceListed =
      devicePublicKey === null ||
      user?.devices.some((device) => device.publicKey === devicePublicKey);
    if (!user || !isDeviceListed) throw new TuckloftError('access_removed');
    if (user.role !== 'owner' && !hasLease()) {
      throw new TuckloftError('node_offline', 'The storage device cannot reach the server');
    }
    return user;
  }

  function authorizeSpace(caller: Caller, spaceId: string, requiredAccess: Access): void {
    const user = requireUser(caller);
    const { accessList } = access.getState();
    const space = accessList?.spaces.find(({ id }) => id === spaceId);
    const grantedAccess = accessList && space && getSpaceAccess(user, space, accessList);
    if (!grantedAccess) throw new TuckloftError('not_found');
    if (requiredAccess === 'readwrite' && grantedAccess === 'read') {
      throw new TuckloftError('read_only');
    }
    requireStorage();
    // A promotion lists the space before its files have moved out of `Copies`.
    if (isCopiedSpace(spaceId)) throw createNotReadyError();
  }

  return {
    requireUser,
    authorizeSpace,
    identifyPeer(peerPublicKey) {
      for (const { userId, devices } of access.getState().accessList?.users ?? []) {
        const device = devices.find(({ publicKey }) => publicKey === peerPublicKey);
        if (!device) continue;
        const caller = { userId, deviceName: device.name, devicePublicKey: peerPublicKey };
        requireUser(caller);
        return caller;
      }
      throw new TuckloftError('access_removed');
    },
    requireOwner(caller) {
      if (requireUser(caller).role !== 'owner') {
        throw new TuckloftError('forbidden', 'Only the owner of the device can do that');
      }
    },
    async authorizeFile(caller, fileId, requiredAccess) {
      requireUser(caller);
      requireStorage();
      const file = await findFile(fileId);
      if (!file) throw new TuckloftError('not_found');
      authorizeSpace(caller, file.spaceId, requiredAccess);
      return file;
    },
  };
}
