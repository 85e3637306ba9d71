import type { RemoteApp, RemoteAppSettings } from '@tuckloft/core/contract/models/remote-app';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type Sequelize,
} from 'sequelize';

export interface RemoteAppRecord extends Model<
  InferAttributes<RemoteAppRecord>,
  InferCreationAttributes<RemoteAppRecord>
> {
  id: CreationOptional<string>;
  nodeId: string;
  /** A removed node can be paired by somebody else, who must not see the earlier owner's entries. */
  ownerId: string;
  secretRef: CreationOptional<string>;
  settings: RemoteAppSettings;
}

export function defineRemoteAppModel(sequelize: Sequelize) {
  return sequelize.define<RemoteAppRecord>(
    'RemoteApp',
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      nodeId: DataTypes.UUID,
      ownerId: DataTypes.UUID,
      secretRef: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4 },
      settings: DataTypes.JSONB,
    },
    { tableName: 'remote_apps' },
  );
}

export function toRemoteApp({ id, nodeId, secretRef, settings }: RemoteAppRecord): RemoteApp {
  return { ...settings, id, nodeId, secretRef };
}
