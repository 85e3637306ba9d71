import type { Grant } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { Avatar } from '../../components/Avatar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { FormGroup } from '../../kit/FormGroup';
import { ListRow } from '../../kit/ListRow';
import { Screen } from '../../kit/Screen';
import { SwitchRow } from '../../kit/SwitchRow';
import { useToast } from '../../kit/toast/use-toast';
import type { ScreenProps } from '../../navigation/screen-params';
import { useGrants } from '../../queries/grants';
import { useNode, useUpdateNode } from '../../queries/nodes';
import { MissingNodeScreen } from '../devices/MissingNodeScreen';
import { InvitesGroup } from './InvitesGroup';
import { MemberRow } from './MemberRow';

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const { nodeId } = route.params;
  const node = useNode(nodeId);
  const grantsQuery = useGrants(nodeId);
  if (!node) return <MissingNodeScreen nodeId={nodeId} />;
  return (
    <Screen
      title="Members"
      layout="grouped"
      banner={<OfflineBanner />}
      onRefresh={grantsQuery.refetch}
    >
      <QueryContent query={grantsQuery} errorTitle="Members could not be loaded">
        {(grants) => <MemberGroups node={node} grants={grants} />}
      </QueryContent>
    </Screen>
  );
}

function MemberGroups({ node, grants }: { node: StorageNode; grants: Grant[] }) {
  const activeGrants = grants.filter(({ revokedAt }) => !revokedAt);
  const revokedGrants = grants.filter(({ revokedAt }) => revokedAt);
  return (
    <>
      <FormGroup
        title={`People on ${node.name}`}
        note="Nobody sees another person’s private space in Tuckloft, not even you."
      >
        <ListRow
          title={node.ownerName}
          detail="Owner (you)"
          leading={<Avatar name={node.ownerName} />}
        />
        {activeGrants.map((grant) => (
          <MemberRow key={grant.id} grant={grant} />
        ))}
      </FormGroup>
      <InvitesGroup node={node} />
      <SharedSpaceGroup node={node} />
      {revokedGrants.length > 0 && (
        <FormGroup title="Former members">
          {revokedGrants.map((grant) => (
            <MemberRow key={grant.id} grant={grant} />
          ))}
        </FormGroup>
      )}
    </>
  );
}

function SharedSpaceGroup({ node }: { node: StorageNode }) {
  const { showError } = useToast();
  const { mutate, isPending, variables } = useUpdateNode(node.id);
  const pendingValue = isPending ? variables.isSharedSpaceEnabled : undefined;
  return (
    <FormGroup note="Turning it off hides the shared files from everyone. Nothing is deleted.">
      <SwitchRow
        label="Shared space"
        value={pendingValue ?? node.isSharedSpaceEnabled}
        onChange={(isSharedSpaceEnabled) =>
          mutate({ isSharedSpaceEnabled }, { onError: showError })
        }
      />
    </FormGroup>
  );
}
