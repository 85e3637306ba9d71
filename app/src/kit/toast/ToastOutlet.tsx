import { createContext, useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';
import { darkColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { ColorSchemeContext } from '../../theme/use-colors';
import { Button } from '../Button';
import { Text } from '../Text';
import { useRequiredContext } from '../use-required-context';
import type { ToastAction } from './use-toast';

const TAB_BAR_CLEARANCE = 80;

interface ToastContent {
  message: string;
  action?: ToastAction;
}

export interface ToastState {
  content: ToastContent | null;
  /** Measured height of the latest toast. */
  height: number;
  /** Mounted outlets, oldest first. */
  outletIds: string[];
}

export const ToastStoreContext = createContext<StoreApi<ToastState> | null>(null);

/**
 * Draws the current toast. A `Modal` covers the app's own outlet, so it mounts another one, and
 * only the newest outlet draws.
 */
export function ToastOutlet() {
  const store = useRequiredContext(ToastStoreContext, 'ToastStoreContext');
  const { content, outletIds } = useStore(store);
  const outletId = useId();

  useEffect(() => {
    store.setState((state) => ({ outletIds: [...state.outletIds, outletId] }));
    return () =>
      store.setState((state) => ({ outletIds: state.outletIds.filter((id) => id !== outletId) }));
  }, [store, outletId]);

  if (!content || outletIds.at(-1) !== outletId) return null;
  return (
    <Toast
      {...content}
      onClose={() => store.setState({ content: null })}
      onLayout={(event) => store.setState({ height: event.nativeEvent.layout.height })}
    />
  );
}

/** The height of the visible toast, or 0, for lifting a floating button above it. */
export function useToastHeight(): number {
  const store = useRequiredContext(ToastStoreContext, 'ToastStoreContext');
  return useStore(store, ({ content, height }) => (content ? height : 0));
}

interface ToastProps extends ToastContent, Pick<ViewProps, 'onLayout'> {
  onClose(): void;
}

function Toast({ message, action, onClose, onLayout }: ToastProps) {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.layer, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
        <View role="status" onLayout={onLayout} style={[styles.toast, !action && styles.passive]}>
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
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    zIndex: 2,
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
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: darkColors.outline,
    borderRadius: radii.notice,
    backgroundColor: darkColors.tile,
    boxShadow: '0 6px 20px #00000040',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
});
