import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../account/use-now';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { useNodes } from '../../queries/nodes';
import { spacing } from '../../theme/metrics';
import { countCopies, listHealthProblems, summarizeHealth } from './node-health';

const ICON_SIZE = 14;
const APPEARANCES = {
  danger: { icon: 'error', iconColor: 'danger', textColor: 'danger' },
  warning: { icon: 'warning', iconColor: 'warning', textColor: 'warning' },
  info: { icon: 'lock', iconColor: 'muted', textColor: 'muted' },
  twoCopies: { icon: 'shield', iconColor: 'good', textColor: 'muted' },
  oneCopy: { icon: 'storage', iconColor: 'muted', textColor: 'muted' },
} as const;

interface HealthLineProps {
  node: StorageNode;
}

/** The node's most serious problem, or else its copies and last check. */
export function HealthLine({ node }: HealthLineProps) {
  const nowMs = useNow();
  const [problem] = listHealthProblems(node, nowMs);
  const sources = useNodes().nodes.filter(({ mirrorNodeId }) => mirrorNodeId === node.id);
  const sourceNames = sources.map(({ name }) => name).join(', ');
  const hasOwnFiles = node.spaceUsage.some(({ fileCount }) => fileCount > 0);
  const summary =
    sourceNames && !hasOwnFiles ? `Second copy of ${sourceNames}` : summarizeHealth(node, nowMs);
  const healthyKind = countCopies(node) === 2 ? 'twoCopies' : 'oneCopy';
  const { icon, iconColor, textColor } = APPEARANCES[problem?.tone ?? healthyKind];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={ICON_SIZE} color={iconColor} />
      <Text variant="caption" color={textColor} isTabular style={styles.text}>
        {problem?.title ?? summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  text: { flex: 1 },
});
