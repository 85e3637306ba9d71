import { DataTypes } from 'sequelize';

/** Ties a space or a grant to a node in a way that survives the node's removal. */
export interface NodeAttachment {
  /** The owner of the node. No other account can ever attach this row. */
  accountId: string;
  /** Null while the node is removed, which hides the row from every query by node. */
  nodeId: string | null;
  /** Rows of one account with the same value belong to one disk, and are attached together. */
  lastNodeId: string;
}

export function createAttachment(nodeId: string, accountId: string) {
  return { accountId, nodeId, lastNodeId: nodeId } satisfies NodeAttachment;
}

export function defineAttachmentColumns() {
  return { accountId: DataTypes.UUID, nodeId: DataTypes.UUID, lastNodeId: DataTypes.UUID };
}
