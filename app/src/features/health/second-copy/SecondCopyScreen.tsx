import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../kit/Screen';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useNode, useRefreshNodes } from '../../../queries/nodes';
import { MissingNodeScreen } from '../../devices/MissingNodeScreen';
import { CopyStatus } from './CopyStatus';
import { HeldDeletionsGroup } from './HeldDeletionsGroup';
import { MirrorActionGroups } from './MirrorActionGroups';
import { MirrorChoiceGroup } from './MirrorChoiceGroup';
import { StoredCopiesGroup } from './StoredCopiesGroup';

export function SecondCopyScreen({ route }: ScreenProps<'SecondCopy'>) {
  const { nodeId } = route.params;
  const node = useNode(nodeId);
  const mirror = useNode(node?.mirrorNodeId ?? undefined);
  const refreshNodes = useRefreshNodes();
  if (node?.role !== 'owner') return <MissingNodeScreen nodeId={nodeId} />;
  return (
    <Screen
      title="Second copy"
      layout="grouped"
      banner={<OfflineBanner />}
      onRefresh={refreshNodes}
    >
      <CopyStatus node={node} mirror={mirror} />
      {mirror && <HeldDeletionsGroup node={node} mirror={mirror} />}
      {mirror ? (
        <MirrorActionGroups node={node} mirror={mirror} />
      ) : (
        <MirrorChoiceGroup node={node} />
      )}
      <StoredCopiesGroup node={node} />
    </Screen>
  );
}
