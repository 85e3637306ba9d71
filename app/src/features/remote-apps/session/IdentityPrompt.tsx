import { StyleSheet } from 'react-native';
import { Button } from '../../../kit/Button';
import { EmptyState } from '../../../kit/EmptyState';
import { Text } from '../../../kit/Text';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import type { IdentityQuestion } from './identity-question';

interface IdentityPromptProps {
  question: IdentityQuestion;
  onConfirm(): void;
}

export function IdentityPrompt({ question, onConfirm }: IdentityPromptProps) {
  const { title, message, confirmLabel, fingerprint, hasChanged } = question;
  const colors = useColors();
  return (
    <EmptyState icon={hasChanged ? 'warning' : 'shield'} title={title} message={message}>
      <Text
        variant="code"
        isCentered
        selectable
        style={[styles.fingerprint, { backgroundColor: colors.surface }]}
      >
        {fingerprint}
      </Text>
      <Button
        label={confirmLabel}
        variant={hasChanged ? 'danger' : 'primary'}
        style={styles.button}
        onPress={onConfirm}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  fingerprint: {
    alignSelf: 'stretch',
    marginVertical: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.notice,
  },
  button: { alignSelf: 'stretch' },
});
