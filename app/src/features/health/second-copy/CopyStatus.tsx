import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../account/use-now';
import { DevicePicture } from '../../../artwork/DevicePicture';
import { Icon } from '../../../kit/Icon';
import { Notice } from '../../../kit/Notice';
import { Text } from '../../../kit/Text';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { countCopies, describeSecondCopy, getMirrorStatus } from '../node-health';

const PICTURE_SIZE = 80;

interface CopyStatusProps {
  node: StorageNode;
  mirror: StorageNode | null;
}

/** The two devices side by side, and how current the copy is. */
export function CopyStatus({ node, mirror }: CopyStatusProps) {
  const nowMs = useNow();
  const error = getMirrorStatus(node)?.error;
  const mirroredTitle = countCopies(node) === 2 ? 'Kept on two devices' : 'Making the second copy';
  return (
    <View style={styles.status}>
      <View style={styles.devices}>
        <DeviceFigure node={node} caption="Main" />
        <View style={styles.arrow}>
          <Icon name="arrowRight" color={mirror && !error ? 'accent' : 'muted'} />
        </View>
        <DeviceFigure node={mirror} caption="Second copy" />
      </View>
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="section" isCentered>
          {mirror ? mirroredTitle : 'Kept on one device'}
        </Text>
        <Text color="muted" isCentered isTabular>
          {mirror
            ? describeSecondCopy(node, nowMs)
            : 'A copy on another computer repairs damage, and takes over if this disk fails.'}
        </Text>
      </View>
      {error && <Notice tone="warning" message={error} />}
    </View>
  );
}

function DeviceFigure({ node, caption }: { node: StorageNode | null; caption: string }) {
  const colors = useColors();
  return (
    <View style={styles.figure}>
      {node ? (
        <DevicePicture device={node} size={PICTURE_SIZE} isOff={node.status !== 'online'} />
      ) : (
        <View style={[styles.emptyPicture, { borderColor: colors.hairline }]} />
      )}
      <Text variant="detailStrong" isCentered numberOfLines={2} style={styles.name}>
        {node?.name ?? 'None'}
      </Text>
      <Text variant="caption" color="muted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.gutter },
  devices: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  figure: { flex: 1, maxWidth: 2 * PICTURE_SIZE, alignItems: 'center' },
  name: { maxWidth: '100%' },
  arrow: { height: PICTURE_SIZE, justifyContent: 'center' },
  emptyPicture: {
    width: PICTURE_SIZE - spacing.sm,
    height: PICTURE_SIZE - 2 * spacing.md,
    marginVertical: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.input,
  },
  text: { gap: spacing.xs },
});
