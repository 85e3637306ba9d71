export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  /** Values of the positional `?` placeholders. */
  params?: SqlValue[];
}

/** SQLite on every platform. A query never observes a batch that is half applied. */
export interface SqlDatabase {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction, which is durable when the promise resolves. */
  runBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}
