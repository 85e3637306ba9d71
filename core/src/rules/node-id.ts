import { v5 as createNameBasedUuid } from 'uuid';

const NODE_ID_NAMESPACE = '6f0d7c52-3b1e-4c8a-9a57-d2c41e8b7f30';

/** A node's id is a function of its public key, so it survives the loss of the hub's database. */
export function deriveNodeId(publicKey: string): string {
  return createNameBasedUuid(publicKey, NODE_ID_NAMESPACE);
}
