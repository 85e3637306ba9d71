import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type { Vault } from '@tuckloft/vault/create-vault';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DevicePicture } from '../../artwork/DevicePicture';
import { EmptyState } from '../../kit/EmptyState';
import { LoadingState } from '../../kit/LoadingState';
import { Notice } from '../../kit/Notice';
import { ProgressBar } from '../../kit/ProgressBar';
import { Text } from '../../kit/Text';
import { spacing } from '../../theme/metrics';
import { formatStorageUse, getStorageLimit, isNearlyFull } from '../devices/node-summary';
import { PairingCard } from './PairingCard';

/** The pairing code of an unclaimed node, or the state of a claimed one. */
export function NodeStatus({ vault }: { vault: Vault }) {
  const { pairing, connectionError } = useStore(vault.hubStatus);
  const accessList = useStore(vault.context.access, (state) => state.accessList);
  if (accessList) return <ServingStatus vault={vault} accessList={accessList} />;
  if (pairing) return <PairingCard {...pairing} />;
  if (!connectionError) return <LoadingState message="Getting a pairing code…" />;
  return (
    <EmptyState
      icon="offline"
      title="No pairing code yet"
      message={`${connectionError}. Check the Wi-Fi and the server address below. Tuckloft keeps trying.`}
    />
  );
}

function ServingStatus({ vault, accessList }: { vault: Vault; accessList: AccessList }) {
  const { isConnected, connectionError } = useStore(vault.hubStatus);
  const report = useStore(vault.report);
  const storage = { ...report, quotaBytes: accessList.quotaBytes };
  const device = { platform: vault.context.platform, name: accessList.nodeName };
  return (
    <>
      <View style={styles.summary}>
        <DevicePicture device={device} size={112} isOff={!isConnected} />
        <Text role="heading" aria-level={2} variant="section" isCentered>
          {device.name}
        </Text>
        <Text variant="detailStrong" color={isConnected ? 'good' : 'muted'} isCentered>
          {isConnected ? 'Serving your files' : 'Connecting…'}
        </Text>
      </View>
      {connectionError !== null && (
        <Notice
          tone="warning"
          icon="offline"
          message={`${connectionError}. Other devices cannot reach this one until it reconnects.`}
        />
      )}
      {report.health.disk === 'missing' ? (
        <Notice tone="danger" message="The stored files cannot be opened. Restart this device." />
      ) : (
        <View style={styles.usage}>
          <ProgressBar
            label="Storage used"
            value={storage.usedBytes}
            total={getStorageLimit(storage)}
            color={isNearlyFull(storage) ? 'warning' : 'accent'}
          />
          <Text variant="detail" color="muted" isCentered isTabular>
            {formatStorageUse(storage)}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  usage: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
