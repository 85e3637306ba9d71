import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { useToast } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useNodes, useUpdateNode } from '../../../queries/nodes';
import { getStorageLimit } from '../../devices/node-summary';

interface MirrorChoiceGroupProps {
  node: StorageNode;
}

function canKeepCopy({ role, capabilities, isReadOnly }: StorageNode): boolean {
  return role === 'owner' && capabilities.durableWrites && !isReadOnly;
}

function getFreeBytes(node: StorageNode): number {
  return Math.max(0, getStorageLimit(node) - node.usedBytes);
}

export function MirrorChoiceGroup({ node }: MirrorChoiceGroupProps) {
  const dialogs = useDialogs();
  const { showError } = useToast();
  const { openScreen } = useAppNavigation();
  const updateNode = useUpdateNode(node.id);
  const candidates = useNodes().nodes.filter((each) => each.id !== node.id && canKeepCopy(each));

  async function confirmChoice(mirror: StorageNode) {
    const capacityWarning =
      getFreeBytes(mirror) < node.usedBytes
        ? ` It has only ${formatBytes(getFreeBytes(mirror))} free, so the copy may not finish.`
        : '';
    const isConfirmed = await dialogs.confirm({
      title: `Keep a second copy on ${mirror.name}?`,
      message: `It receives everyone’s files from ${node.name}, about ${formatBytes(node.usedBytes)}.${capacityWarning}`,
      confirmLabel: 'Start copying',
    });
    if (isConfirmed) await updateNode.mutateAsync({ mirrorNodeId: mirror.id });
  }

  return (
    <FormGroup
      title="Choose a computer"
      note="Private files stay private: Tuckloft never lists or opens the copy. As on any device, whoever holds the disk can read it."
    >
      {candidates.map((candidate) => (
        <FormRow
          key={candidate.id}
          icon="computer"
          label={candidate.name}
          detail={`${formatBytes(getFreeBytes(candidate))} free${candidate.status === 'online' ? '' : ' · Offline'}`}
          isDisabled={updateNode.isPending}
          onPress={() => void confirmChoice(candidate).catch(showError)}
        />
      ))}
      <FormRow
        icon="add"
        tone="accent"
        label="Add a computer"
        onPress={() => openScreen('Pairing')}
      />
    </FormGroup>
  );
}
