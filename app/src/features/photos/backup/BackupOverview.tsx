import { sumCounts } from '@tuckloft/core/backup/backup-state';
import { formatNumber } from '@tuckloft/core/format/format-count';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useNow } from '../../../account/use-now';
import { formatRelativeTime } from '../../../format/format-date';
import { Button } from '../../../kit/Button';
import { FormGroup } from '../../../kit/FormGroup';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { useBackupState } from '../use-photos';
import type { BackupSummary } from './describe-backup';
import { useBackupSettings } from './use-backup-settings';
import { useBackupSummary } from './use-backup-summary';

const RING_SIZE = 60;
const RING_WIDTH = 5;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const RING_LENGTH = 2 * Math.PI * RING.r;

export function BackupOverview() {
  const summary = useBackupSummary();
  const nowMs = useNow();
  const { settings, backUpNow } = useBackupSettings();
  const counts = sumCounts(useBackupState((state) => state.counts));
  const progress = useBackupState((state) => state.progress);
  // The ledger's counts are refreshed when a pass ends; until then its progress is added.
  const backedUpCount = counts.verified + counts.uploaded + (progress?.verifiedCount ?? 0);
  const pendingCount = progress ? progress.totalCount - progress.doneCount : counts.pending;
  const fraction =
    progress?.fraction ?? backedUpCount / Math.max(1, backedUpCount + pendingCount + counts.failed);

  return (
    <FormGroup
      note={
        settings.lastRunAt
          ? `Last checked ${formatRelativeTime(settings.lastRunAt, nowMs)}. Items that you have since removed here are not counted.`
          : undefined
      }
    >
      <View style={styles.content}>
        <View style={styles.status}>
          <StatusRing summary={summary} fraction={fraction} />
          <View style={styles.fill}>
            <Text role="status" variant="title">
              {summary.title}
            </Text>
            <Text variant="detail" color="muted" isTabular>
              {summary.detail}
            </Text>
          </View>
        </View>
        <View style={styles.figures}>
          <Figure label="Backed up" count={backedUpCount} />
          <Figure label="Pending" count={pendingCount} />
          <Figure label="Failed" count={Math.max(counts.failed, progress?.failedCount ?? 0)} />
        </View>
        <Button label="Back up now" onPress={backUpNow} />
      </View>
    </FormGroup>
  );
}

function StatusRing({ summary, fraction }: { summary: BackupSummary; fraction: number }) {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label="Backed up"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.ring}
    >
      <View style={styles.ringTrack}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={colors.pressed} />
          {fraction > 0 && (
            <Circle
              {...RING}
              stroke={colors[summary.color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Icon name={summary.icon} size={26} color={summary.color} />
    </View>
  );
}

function Figure({ label, count }: { label: string; count: number }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${count}`} style={styles.fill}>
      <Text variant="section" isCentered isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter, minHeight: 66 },
  figures: { flexDirection: 'row' },
  fill: { flex: 1 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ringTrack: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
