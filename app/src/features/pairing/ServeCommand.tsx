import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { IconButton } from '../../kit/IconButton';
import { Text } from '../../kit/Text';
import { useCopyText } from '../../kit/use-copy-text';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';

/** The command that turns a computer into a storage device of this account's hub. */
export function ServeCommand() {
  const colors = useColors();
  const copyText = useCopyText();
  const command = `tuckloft serve --hub ${useAccount().hubUrl}`;
  return (
    <View style={[styles.box, { backgroundColor: colors.surface }]}>
      <Text variant="code" selectable style={styles.command}>
        {command}
      </Text>
      <IconButton
        icon="copy"
        color="muted"
        label="Copy command"
        onPress={() => copyText(command, 'Command copied')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.input },
  command: { flex: 1, paddingVertical: spacing.md, paddingStart: spacing.md },
});
