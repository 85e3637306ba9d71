import type { Logger } from '@tuckloft/core/ports/logger';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatError } from '../../format/format-error';
import { darkColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { ColorSchemeOverride } from '../../theme/use-colors';
import { Button } from '../Button';
import { Text } from '../Text';
import { ToastContext, type ToastAction, type Toasts } from './use-toast';

const MESSAGE_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 10_000;
const TAB_BAR_CLEARANCE = 80;

interface ToastContent {
  message: string;
  action?: ToastAction;
}

interface ToastProviderProps {
  logger: Logger;
  children: ReactNode;
}

export function ToastProvider({ logger, children }: ToastProviderProps) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: (message, action) => setContent({ message, action }),
      showError(error) {
        logger.warn({ err: error }, 'user action failed');
        setContent({ message: formatError(error) });
      },
    }),
    [logger],
  );

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={toasts}>
      {children}
      {content && <Toast {...content} onClose={() => setContent(null)} />}
    </ToastContext>
  );
}

function Toast({ message, action, onClose }: ToastContent & { onClose(): void }) {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeOverride value="dark">
      <View style={[styles.layer, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
        <View role="status" style={[styles.toast, !action && styles.passive]}>
          <Text variant="detail" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              variant="plain"
              size="small"
              label={action.label}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </View>
      </View>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.notice,
    backgroundColor: darkColors.tile,
    boxShadow: '0 6px 20px #00000040',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
});
