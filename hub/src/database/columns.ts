import { DataTypes, type Model, type ModelAttributeColumnOptions } from 'sequelize';

export function defineIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

/** The driver returns BIGINT as text. Every value that the hub stores is a safe integer. */
export function defineBigIntColumn(
  attributeName: string,
  defaultValue?: number,
): ModelAttributeColumnOptions {
  return {
    type: DataTypes.BIGINT,
    defaultValue,
    get(this: Model<Record<string, unknown>>) {
      const value = this.getDataValue(attributeName) ?? null;
      return value === null ? null : Number(value);
    },
  };
}
