import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatDateTime } from '../../../format/format-date';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { useToast } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useUpdateNode } from '../../../queries/nodes';
import { useIsDiskReachable, usePromoteMirror } from '../health-queries';

interface MirrorActionGroupsProps {
  node: StorageNode;
  mirror: StorageNode;
}

export function MirrorActionGroups(props: MirrorActionGroupsProps) {
  return (
    <>
      <PromoteGroup {...props} />
      <StopGroup {...props} />
    </>
  );
}

function describePromotion({ name, health }: StorageNode): string {
  const lastSyncedAt = health.mirror?.lastSyncedAt;
  const coverage = lastSyncedAt
    ? `It has everything up to ${formatDateTime(lastSyncedAt)}.`
    : 'The copy never finished, so files will be missing.';
  return `${coverage} Backups continue there, and ${name} becomes read-only. Check Members afterwards: some people may need a new invitation. This cannot be undone.`;
}

function PromoteGroup({ node, mirror }: MirrorActionGroupsProps) {
  const dialogs = useDialogs();
  const { showToast, showError } = useToast();
  const { openScreen } = useAppNavigation();
  const promoteMirror = usePromoteMirror(node.id);
  const isMirrorReachable = useIsDiskReachable(mirror);

  async function confirmPromotion() {
    const isConfirmed = await dialogs.confirm({
      title: `Make ${mirror.name} the main device?`,
      message: describePromotion(node),
      confirmLabel: 'Make main',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await promoteMirror.mutateAsync();
    openScreen('Devices');
    showToast(`${mirror.name} is now the main device`);
  }

  return (
    <FormGroup
      note={
        isMirrorReachable
          ? `For when ${node.name} is lost, broken or being replaced.`
          : `${mirror.name} must be online, with its disk connected.`
      }
    >
      <FormRow
        tone="accent"
        label={`Make ${mirror.name} the main device`}
        isDisabled={!isMirrorReachable || promoteMirror.isPending}
        onPress={() => void confirmPromotion().catch(showError)}
      />
    </FormGroup>
  );
}

function StopGroup({ node, mirror }: MirrorActionGroupsProps) {
  const dialogs = useDialogs();
  const { showError } = useToast();
  const updateNode = useUpdateNode(node.id);

  async function confirmStop() {
    const isConfirmed = await dialogs.confirm({
      title: 'Stop the second copy?',
      message: `New files will be kept only on ${node.name}, and damage is no longer repaired from ${mirror.name}.`,
      confirmLabel: 'Stop',
      isDestructive: true,
    });
    if (isConfirmed) await updateNode.mutateAsync({ mirrorNodeId: null });
  }

  return (
    <FormGroup note={`What is already copied stays on ${mirror.name} until you erase it there.`}>
      <FormRow
        tone="danger"
        label="Stop the second copy"
        isDisabled={updateNode.isPending}
        onPress={() => void confirmStop().catch(showError)}
      />
    </FormGroup>
  );
}
