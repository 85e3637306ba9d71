import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { Overlay } from '../Overlay';
import { Text } from '../Text';

interface DialogProps {
  title: string;
  message?: string;
  buttons: ReactNode;
  isPersistent?: boolean;
  onClose(): void;
  onShow?(): void;
  children?: ReactNode;
}

export function Dialog({ title, message, buttons, children, ...overlayProps }: DialogProps) {
  const colors = useColors();
  return (
    <Overlay label={title} style={styles.center} {...overlayProps}>
      <View
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.group },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '85%',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.dialog,
  },
  content: { gap: spacing.md, padding: spacing.group },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
