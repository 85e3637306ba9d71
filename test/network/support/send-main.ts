// Asks the node of one space to send `/video.bin` to another node's space, and exits.
import { randomUUID } from 'node:crypto';
import { withAccount } from '@tuckloft/agent/cli/with-account';

const [sourceSpaceId = '', spaceId = ''] = process.argv.slice(2);

await withAccount(async ({ nodes, getSpaceConnection }) => {
  await nodes.refreshNodes();
  const source = getSpaceConnection(sourceSpaceId);
  const { file } = await source.call('GET /spaces/:id/entry', {
    id: sourceSpaceId,
    path: '/video.bin',
  });
  const { permit } = await getSpaceConnection(spaceId).call('POST /spaces/:id/permits', {
    id: spaceId,
    parentPath: '/',
    sourcePublicKey: nodes.getSpace(sourceSpaceId).node.publicKey,
  });
  await source.call('POST /sends', {
    destination: {
      publicKey: nodes.getSpace(spaceId).node.publicKey,
      spaceId,
      parentPath: '/',
      permit,
    },
    sends: [{ sendId: randomUUID(), fileId: file?.id ?? '' }],
  });
});
