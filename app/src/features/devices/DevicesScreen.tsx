import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Button } from '../../kit/Button';
import { Screen } from '../../kit/Screen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNodes, useRefreshNodes } from '../../queries/nodes';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/use-layout';
import { NodesPendingState } from '../spaces/NodesPendingState';
import { AccessRemovedNotice } from './AccessRemovedNotice';
import { DeviceRow } from './DeviceRow';
import { NoDevicesState } from './NoDevicesState';

export function DevicesScreen() {
  return (
    <Screen
      title="Devices"
      hasLargeTitle
      layout="scroll"
      banner={<OfflineBanner />}
      onRefresh={useRefreshNodes()}
    >
      <AccessRemovedNotice />
      <DeviceList />
    </Screen>
  );
}

function DeviceList() {
  const { nodes, isLoaded } = useNodes();
  const { hasTwoColumns } = useLayout();
  if (!isLoaded) return <NodesPendingState />;
  if (nodes.length === 0) {
    return (
      <NoDevicesState>
        <AddButtons isMainAction />
      </NoDevicesState>
    );
  }
  return (
    <>
      <View style={styles.grid}>
        {nodes.map((node) => (
          <View key={node.id} style={{ width: hasTwoColumns ? '50%' : '100%' }}>
            <DeviceRow node={node} />
          </View>
        ))}
      </View>
      <View style={styles.buttons}>
        <AddButtons />
      </View>
    </>
  );
}

function AddButtons({ isMainAction }: { isMainAction?: boolean }) {
  const { openScreen } = useAppNavigation();
  return (
    <>
      <Button
        variant={isMainAction ? 'primary' : 'quiet'}
        size={isMainAction ? 'regular' : 'small'}
        icon="add"
        label="Add device"
        onPress={() => openScreen('Pairing')}
      />
      <Button
        variant="plain"
        size="small"
        label="I have an invitation"
        onPress={() => openScreen('JoinDevice')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.gutter },
});
