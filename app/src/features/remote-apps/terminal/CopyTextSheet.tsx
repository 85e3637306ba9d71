import { Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { Button } from '../../../kit/Button';
import { Sheet } from '../../../kit/Sheet';
import { Text } from '../../../kit/Text';
import { spacing } from '../../../theme/metrics';
import { textStyles } from '../../../theme/typography';
import { useColors } from '../../../theme/use-colors';

interface CopyTextSheetProps {
  /** The rows that the terminal shows now. */
  text: string;
  onCopyAll(): void;
  onClose(): void;
}

/** xterm cannot select by touch, so its text is offered with the system's own selection handles. */
export function CopyTextSheet({ text, onCopyAll, onClose }: CopyTextSheetProps) {
  const colors = useColors();
  return (
    <Sheet
      title="Select text to copy"
      layout="fill"
      onClose={onClose}
      footer={<Button label="Copy all" onPress={onCopyAll} />}
    >
      {Platform.OS === 'ios' ? (
        // On iOS, a selectable Text can only be copied as a whole.
        <TextInput
          value={text}
          readOnly
          multiline
          style={[textStyles.code, styles.text, { color: colors.text }]}
        />
      ) : (
        <ScrollView>
          <Text variant="code" selectable style={styles.text}>
            {text}
          </Text>
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingHorizontal: spacing.gutter },
});
