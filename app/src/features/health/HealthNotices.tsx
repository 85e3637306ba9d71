import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { useState } from 'react';
import { useNow } from '../../account/use-now';
import type { ButtonAction } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DamagedFilesSheet } from './DamagedFilesSheet';
import { MissingFilesSheet } from './MissingFilesSheet';
import { listHealthProblems, type HealthProblem } from './node-health';

interface HealthNoticesProps {
  node: StorageNode;
}

/** One notice per problem, with the action that the user may take about it. */
export function HealthNotices({ node }: HealthNoticesProps) {
  const nowMs = useNow();
  const { openScreen } = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'damage' | 'filesMissing' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function getAction(kind: HealthProblem['kind']): ButtonAction | undefined {
    if (kind === 'damage') return { label: 'Show', onPress: () => setOpenSheet(kind) };
    if (node.role !== 'owner') return undefined;
    if (kind === 'filesMissing') return { label: 'Resolve', onPress: () => setOpenSheet(kind) };
    if (kind !== 'heldDeletions') return undefined;
    return { label: 'Review', onPress: () => openScreen('SecondCopy', { nodeId: node.id }) };
  }

  return (
    <>
      {listHealthProblems(node, nowMs).map(({ kind, ...notice }) => (
        <Notice key={kind} {...notice} action={getAction(kind)} />
      ))}
      {openSheet === 'damage' && <DamagedFilesSheet node={node} onClose={closeSheet} />}
      {openSheet === 'filesMissing' && <MissingFilesSheet node={node} onClose={closeSheet} />}
    </>
  );
}
