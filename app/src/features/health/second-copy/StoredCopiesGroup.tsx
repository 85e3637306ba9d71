import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import type { StoredCopy } from '@tuckloft/core/contract/node/mirror-routes';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { IconButton } from '../../../kit/IconButton';
import { useToast } from '../../../kit/toast/use-toast';
import { useNodeRequest, useStoredCopies } from '../health-queries';

interface StoredCopiesGroupProps {
  node: StorageNode;
}

/** The second copies that `node` keeps for other nodes. */
export function StoredCopiesGroup({ node }: StoredCopiesGroupProps) {
  const dialogs = useDialogs();
  const { showError } = useToast();
  const query = useStoredCopies(node);
  const eraseCopy = useNodeRequest(node.id, 'DELETE /copies/:id');
  if (!query.data?.copies.length) return null;

  async function confirmErasure({ sourceNodeId, sourceName }: StoredCopy) {
    const isConfirmed = await dialogs.confirm({
      title: `Erase the copy of ${sourceName}?`,
      message: `If ${sourceName} is lost, this is the only copy of its files. This cannot be undone.`,
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await eraseCopy.mutateAsync({ id: sourceNodeId });
    await query.refetch();
  }

  return (
    <FormGroup title={`Copies kept on ${node.name}`}>
      {query.data.copies.map((copy) => (
        <FormRow
          key={copy.sourceNodeId}
          label={copy.sourceName}
          detail={`${formatBytes(copy.sizeBytes)} · ${copy.isActive ? 'In use' : 'Stopped'}`}
          trailing={
            !copy.isActive && (
              <IconButton
                icon="deleteForever"
                label={`Erase the copy of ${copy.sourceName}`}
                isDisabled={eraseCopy.isPending}
                onPress={() => void confirmErasure(copy).catch(showError)}
              />
            )
          }
        />
      ))}
    </FormGroup>
  );
}
