import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useColors } from '../theme/use-colors';
import { ModalWindow } from './ModalWindow';
import { ToastOutlet } from './toast/ToastOutlet';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  isDimmed?: boolean;
  /** Called on Escape and on Android's Back, and on a press outside the content. */
  onClose(): void;
  /** Ignores presses outside the content, so that a stray tap cannot discard typed text. */
  isPersistent?: boolean;
  /** Called once the layer is on screen and can hold the focus. */
  onShow?(): void;
  /** Positions the content. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer under sheets, menus and dialogs. */
export function Overlay({
  label,
  isDimmed = true,
  isPersistent,
  onClose,
  onShow,
  style,
  children,
}: OverlayProps) {
  const colors = useColors();
  return (
    <ModalWindow label={label} isAnimated={isDimmed} onClose={onClose} onShow={onShow}>
      <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
        {children}
      </KeyboardAvoidingView>
      {/* After the content, because a browser focuses the first element of a dialog. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={isPersistent ? undefined : onClose}
        style={[styles.backdrop, isDimmed && { backgroundColor: colors.scrim }]}
      />
      <ToastOutlet />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto' },
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
});
