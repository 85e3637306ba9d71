import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../kit/Badge';
import { Sheet } from '../../../kit/Sheet';
import { Text } from '../../../kit/Text';
import { spacing } from '../../../theme/metrics';

const SHORTCUT_GROUPS: Record<string, Record<string, string[]>> = {
  Browse: {
    'Move between items': ['↑', '↓', '←', '→'],
    Open: ['Enter'],
    'Go up one folder': ['Backspace'],
    Search: ['/'],
    'Switch between list and grid': ['V'],
  },
  Select: {
    'Add or remove an item': ['Ctrl', 'Click'],
    'Select a range': ['Shift', 'Click or arrow'],
    'Select all': ['Ctrl', 'A'],
    'Stop selecting': ['Esc'],
  },
  Act: {
    'Upload files': ['U'],
    'New folder': ['N'],
    Download: ['D'],
    Move: ['M'],
    Copy: ['C'],
    Rename: ['F2'],
    Details: ['I'],
    Delete: ['Delete'],
    'Undo a delete': ['Ctrl', 'Z'],
  },
};

export function ShortcutsSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      {Object.entries(SHORTCUT_GROUPS).map(([title, shortcuts]) => (
        <View key={title} style={styles.group}>
          <Text role="heading" aria-level={3} variant="detailStrong" color="muted">
            {title}
          </Text>
          {Object.entries(shortcuts).map(([label, keys]) => (
            <View key={label} style={styles.row}>
              <Text variant="detail" style={styles.label}>
                {label}
              </Text>
              {keys.map((key) => (
                <Badge key={key} label={key} />
              ))}
            </View>
          ))}
        </View>
      ))}
      <Text variant="caption" color="muted" style={styles.group}>
        On a Mac, use Command instead of Ctrl.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
