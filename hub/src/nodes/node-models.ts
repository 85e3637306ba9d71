import type { StorageManifest } from '@tuckloft/core/contract/control/hub-methods';
import type { NodeCapabilities, NodeReport } from '@tuckloft/core/contract/models/node-status';
import type { NodePlatform } from '@tuckloft/core/contract/models/storage-node';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type Sequelize,
} from 'sequelize';
import { defineBigIntColumn } from '../database/columns';

export const LAST_SEEN_PRECISION_MS = 60_000;

export interface NodeRecord extends Model<
  InferAttributes<NodeRecord>,
  InferCreationAttributes<NodeRecord>
> {
  id: string;
  publicKey: string;
  /** Null while the node is unclaimed. */
  ownerId: string | null;
  /** Outlasts a removal, so that the same owner gets the node's settings back. */
  lastOwnerId: string | null;
  pairingId: string | null;
  name: string;
  platform: NodePlatform;
  agentVersion: string;
  capabilities: NodeCapabilities;
  report: NodeReport;
  /** What the disk said when the node last connected. */
  manifest: StorageManifest | null;
  quotaBytes: number | null;
  isSharedSpaceEnabled: CreationOptional<boolean>;
  isReadOnly: CreationOptional<boolean>;
  /** Spaces that another node took over. This node still serves its old copy of them for reading. */
  formerSpaceIds: CreationOptional<string[]>;
  mirrorNodeId: string | null;
  /** The version of the node's access list. */
  accessVersion: CreationOptional<number>;
  /** Increases with every change that an app would show. */
  revision: CreationOptional<number>;
  /** At most `LAST_SEEN_PRECISION_MS` before the start of the node's newest lease. */
  lastSeenAt: Date;
}

export function defineNodeModel(sequelize: Sequelize) {
  return sequelize.define<NodeRecord>('node', {
    id: { type: DataTypes.UUID, primaryKey: true },
    publicKey: DataTypes.TEXT,
    ownerId: DataTypes.UUID,
    lastOwnerId: DataTypes.UUID,
    pairingId: DataTypes.UUID,
    name: DataTypes.TEXT,
    platform: DataTypes.TEXT,
    agentVersion: DataTypes.TEXT,
    capabilities: DataTypes.JSONB,
    report: DataTypes.JSONB,
    manifest: DataTypes.JSONB,
    quotaBytes: defineBigIntColumn('quotaBytes'),
    isSharedSpaceEnabled: { type: DataTypes.BOOLEAN, defaultValue: true },
    isReadOnly: { type: DataTypes.BOOLEAN, defaultValue: false },
    formerSpaceIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
    mirrorNodeId: DataTypes.UUID,
    accessVersion: defineBigIntColumn('accessVersion', 0),
    revision: defineBigIntColumn('revision', 0),
    lastSeenAt: DataTypes.DATE,
  });
}

/** Retained after expiry, so that a late claim gets a specific error. */
export interface PairingCodeRecord extends Model<InferAttributes<PairingCodeRecord>> {
  codeHash: string;
  nodeId: string;
  expiresAt: Date;
}

export function definePairingCodeModel(sequelize: Sequelize) {
  return sequelize.define<PairingCodeRecord>('pairingCode', {
    codeHash: { type: DataTypes.TEXT, primaryKey: true },
    nodeId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
  });
}
