import type { SpaceKind } from '@tuckloft/core/contract/models/space';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type Sequelize,
} from 'sequelize';
import { defineIdColumn } from '../database/columns';
import { defineAttachmentColumns, type NodeAttachment } from '../nodes/node-attachment';

export interface SpaceRecord
  extends
    NodeAttachment,
    Model<InferAttributes<SpaceRecord>, InferCreationAttributes<SpaceRecord>> {
  id: CreationOptional<string>;
  kind: SpaceKind;
  /** Null for a shared space, and for a private one until its person joins the node again. */
  ownerUserId: string | null;
  ownerEmail: string | null;
  listingId: CreationOptional<string>;
  attachedAt: Date;
}

export function defineSpaceModel(sequelize: Sequelize) {
  return sequelize.define<SpaceRecord>('space', {
    id: defineIdColumn(),
    ...defineAttachmentColumns(),
    kind: DataTypes.TEXT,
    ownerUserId: DataTypes.UUID,
    ownerEmail: DataTypes.TEXT,
    listingId: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4 },
    attachedAt: DataTypes.DATE,
  });
}
