import type { Receipt } from '@tuckloft/core/contract/hub/plan-routes';
import { DataTypes, type InferAttributes, type Model, type Sequelize } from 'sequelize';

export interface PurchaseRecord extends Model<InferAttributes<PurchaseRecord>> {
  store: Receipt['store'];
  transactionId: string;
  /** Null after the account is deleted. The row stays, so that the receipt cannot be used again. */
  userId: string | null;
  purchasedAt: Date;
}

export function definePurchaseModel(sequelize: Sequelize) {
  return sequelize.define<PurchaseRecord>('purchase', {
    store: { type: DataTypes.TEXT, primaryKey: true },
    transactionId: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    purchasedAt: DataTypes.DATE,
  });
}
