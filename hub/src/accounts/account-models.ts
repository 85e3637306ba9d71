import type { ClientPlatform } from '@tuckloft/core/contract/models/user';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type Sequelize,
} from 'sequelize';
import { defineIdColumn } from '../database/columns';

export interface UserRecord extends Model<
  InferAttributes<UserRecord>,
  InferCreationAttributes<UserRecord>
> {
  id: CreationOptional<string>;
  email: string;
  displayName: string;
  plusExpiresAt: Date | null;
  createdAt: Date;
}

export function defineUserModel(sequelize: Sequelize) {
  return sequelize.define<UserRecord>('user', {
    id: defineIdColumn(),
    email: DataTypes.TEXT,
    displayName: DataTypes.TEXT,
    plusExpiresAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  });
}

export interface SignInCodeRecord extends Model<InferAttributes<SignInCodeRecord>> {
  email: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export function defineSignInCodeModel(sequelize: Sequelize) {
  return sequelize.define<SignInCodeRecord>('signInCode', {
    email: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}

/** One signed-in installation of an app. */
export interface DeviceRecord extends Model<
  InferAttributes<DeviceRecord>,
  InferCreationAttributes<DeviceRecord>
> {
  id: CreationOptional<string>;
  userId: string;
  tokenHash: string;
  name: string;
  platform: ClientPlatform;
  publicKey: string | null;
  createdAt: Date;
  lastUsedAt: Date;
}

export function defineDeviceModel(sequelize: Sequelize) {
  return sequelize.define<DeviceRecord>('device', {
    id: defineIdColumn(),
    userId: DataTypes.UUID,
    tokenHash: DataTypes.TEXT,
    name: DataTypes.TEXT,
    platform: DataTypes.TEXT,
    publicKey: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });
}
