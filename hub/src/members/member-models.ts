import type { Access } from '@tuckloft/core/contract/models/membership';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type Sequelize,
} from 'sequelize';
import { defineBigIntColumn, defineIdColumn } from '../database/columns';
import { defineAttachmentColumns, type NodeAttachment } from '../nodes/node-attachment';

/** Outlives the member's account, so that the owner can still give notice and erase their files. */
export interface GrantRecord
  extends
    NodeAttachment,
    Model<InferAttributes<GrantRecord>, InferCreationAttributes<GrantRecord>> {
  id: CreationOptional<string>;
  userId: string;
  email: string;
  access: Access;
  quotaBytes: number | null;
  lastBackupAt: Date | null;
  createdAt: Date;
  revokedAt: Date | null;
  erasableAt: Date | null;
  /** Set once the notice period has ended, together with a new version of the access list. */
  isErasable: CreationOptional<boolean>;
}

export function defineGrantModel(sequelize: Sequelize) {
  return sequelize.define<GrantRecord>('grant', {
    id: defineIdColumn(),
    ...defineAttachmentColumns(),
    userId: DataTypes.UUID,
    email: DataTypes.TEXT,
    access: DataTypes.TEXT,
    quotaBytes: defineBigIntColumn('quotaBytes'),
    lastBackupAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
    revokedAt: DataTypes.DATE,
    erasableAt: DataTypes.DATE,
    isErasable: { type: DataTypes.BOOLEAN, defaultValue: false },
  });
}

export interface InviteRecord extends Model<InferAttributes<InviteRecord>> {
  code: string;
  nodeId: string;
  access: Access;
  expiresAt: Date;
  usedBy: string | null;
}

export function defineInviteModel(sequelize: Sequelize) {
  return sequelize.define<InviteRecord>('invite', {
    code: { type: DataTypes.TEXT, primaryKey: true },
    nodeId: DataTypes.UUID,
    access: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    usedBy: DataTypes.UUID,
  });
}
