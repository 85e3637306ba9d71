import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatError } from '../../format/format-error';
import { Button } from '../../kit/Button';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { Notice } from '../../kit/Notice';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';
import { useNodeRequest } from './health-queries';
import { countCopies } from './node-health';

interface MissingFilesSheetProps {
  node: StorageNode;
  onClose(): void;
}

/** The owner's answer to the health state `filesMissing`. */
export function MissingFilesSheet({ node, onClose }: MissingFilesSheetProps) {
  const dialogs = useDialogs();
  const request = useNodeRequest(node.id, 'POST /storage/missing-files');
  const pendingDecision = request.isPending ? request.variables.decision : null;

  function sendDecision(decision: 'rescan' | 'forget') {
    request.mutate(
      { decision },
      {
        onSuccess({ areFilesMissing }) {
          if (!areFilesMissing) onClose();
        },
      },
    );
  }

  async function confirmRemoval() {
    const secondCopyNote =
      countCopies(node) === 2 ? ' You can then put back what the second copy has.' : '';
    const isConfirmed = await dialogs.confirm({
      title: 'Forget the missing files?',
      message: `They leave everyone’s lists, and phones that still have them back them up again.${secondCopyNote}`,
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) sendDecision('forget');
  }

  const buttons = (
    <>
      <Button
        label="Look again"
        isLoading={pendingDecision === 'rescan'}
        isDisabled={request.isPending}
        onPress={() => sendDecision('rescan')}
      />
      <Button
        variant="danger"
        label="Forget missing files"
        isLoading={pendingDecision === 'forget'}
        isDisabled={request.isPending}
        onPress={() => void confirmRemoval()}
      />
    </>
  );

  return (
    <Sheet title="Files are missing" onClose={onClose} footer={buttons}>
      <Text color="muted">
        Many files on {node.name} are gone or cannot be read. If they were moved by mistake or the
        disk came loose, put that right and look again. Until you decide, they stay in your lists.
      </Text>
      {request.data?.areFilesMissing && (
        <Notice tone="warning" message="The files are still missing." />
      )}
      {request.error && <Notice tone="danger" message={formatError(request.error)} />}
    </Sheet>
  );
}
