import type { Grant } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { EmptyState } from '../../kit/EmptyState';
import { Screen } from '../../kit/Screen';
import { Text } from '../../kit/Text';
import type { ScreenProps } from '../../navigation/screen-params';
import { useGrants } from '../../queries/grants';
import { useNode } from '../../queries/nodes';
import { spacing } from '../../theme/metrics';
import { MissingNodeScreen } from '../devices/MissingNodeScreen';
import { ActiveMemberGroups } from './ActiveMemberGroups';
import { FormerMemberGroups } from './FormerMemberGroups';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { nodeId, grantId } = route.params;
  const node = useNode(nodeId);
  const grantsQuery = useGrants(nodeId);
  if (!node) return <MissingNodeScreen nodeId={nodeId} />;
  return (
    <Screen layout="grouped" banner={<OfflineBanner />}>
      <QueryContent query={grantsQuery} errorTitle="This member could not be loaded">
        {(grants) => <MemberDetails node={node} grant={grants.find(({ id }) => id === grantId)} />}
      </QueryContent>
    </Screen>
  );
}

function MemberDetails({ node, grant }: { node: StorageNode; grant: Grant | undefined }) {
  if (!grant) {
    return (
      <EmptyState
        icon="person"
        title="Member not found"
        message="They may have deleted their account. Go back to see the current members."
      />
    );
  }
  return (
    <>
      <View>
        <View style={styles.avatar}>
          <Avatar name={grant.displayName} size="profile" />
        </View>
        <Text role="heading" variant="section" isCentered>
          {grant.displayName}
        </Text>
        <Text variant="detail" color="muted" isCentered>
          {grant.email}
        </Text>
      </View>
      {grant.revokedAt ? (
        <FormerMemberGroups grant={grant} revokedAt={grant.revokedAt} />
      ) : (
        <ActiveMemberGroups node={node} grant={grant} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', marginBottom: spacing.md },
});
