import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatCount } from '@tuckloft/core/format/format-count';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { useToast } from '../../../kit/toast/use-toast';
import { useIsDiskReachable, useNodeRequest } from '../health-queries';

interface HeldDeletionsGroupProps {
  node: StorageNode;
  mirror: StorageNode;
}

export function HeldDeletionsGroup({ node, mirror }: HeldDeletionsGroupProps) {
  const dialogs = useDialogs();
  const { showToast, showError } = useToast();
  const request = useNodeRequest(node.id, 'POST /mirror/held-deletions');
  const isSourceReachable = useIsDiskReachable(node);
  const isMirrorReachable = useIsDiskReachable(mirror);
  const heldCount = node.health.mirror?.heldDeletionCount ?? 0;
  if (heldCount === 0) return null;

  const heldFiles = formatCount(heldCount, 'file');
  const areBothReachable = isSourceReachable && isMirrorReachable;

  async function restoreFiles() {
    await request.mutateAsync({ decision: 'restore' });
    showToast(`Putting back ${heldFiles}`);
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${heldFiles} from the second copy?`,
      message: `This may be the last copy. ${mirror.name} erases it after 30 days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await request.mutateAsync({ decision: 'delete' });
  }

  return (
    <FormGroup
      title={`${heldFiles} deleted or lost`}
      note={
        areBothReachable
          ? 'The second copy keeps files that vanish, or that are deleted in large numbers, until you decide. Some may be a member’s, so ask if you are not sure.'
          : 'Both devices must be online before you can decide.'
      }
    >
      <FormRow
        icon="restore"
        tone="accent"
        label={`Put back on ${node.name}`}
        isDisabled={!areBothReachable || request.isPending}
        onPress={() => void restoreFiles().catch(showError)}
      />
      <FormRow
        icon="delete"
        tone="danger"
        label="Delete from the second copy"
        isDisabled={!areBothReachable || request.isPending}
        onPress={() => void confirmDeletion().catch(showError)}
      />
    </FormGroup>
  );
}
