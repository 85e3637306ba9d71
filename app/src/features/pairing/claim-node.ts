import type { Account } from '@tuckloft/core/client/account';
import { normalizeHubUrl } from '@tuckloft/core/client/hub-url';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import type { PairingLink } from '@tuckloft/core/rules/pairing-link';

type PairingAccount = Pick<Account, 'hub' | 'hubUrl'> & {
  connections: Pick<Account['connections'], 'pinKey'>;
};

/** Claims a node by its typed code, or by its QR code, which also names its hub and key. */
export async function claimNode(
  account: PairingAccount,
  source: string | PairingLink,
): Promise<StorageNode> {
  const { hub, hubUrl, connections } = account;
  if (typeof source === 'string')
    return (await hub.call('POST /nodes/claim', { code: source })).node;

  const nodeHubUrl = normalizeHubUrl(source.hubUrl);
  if (nodeHubUrl !== hubUrl) {
    throw new TuckloftError(
      'invalid_request',
      `That device uses another server, ${nodeHubUrl}. Start it with ${hubUrl} instead.`,
    );
  }
  const node = await claimNode(account, source.code);
  if (node.publicKey !== source.publicKey) {
    // The hub named a node other than the one in front of the user, so nothing may be sent to it.
    await hub.call('DELETE /nodes/:id', { id: node.id });
    throw new TuckloftError('key_mismatch');
  }
  await connections.pinKey(node.id, source.publicKey);
  return node;
}
