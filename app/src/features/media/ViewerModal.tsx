import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAccount } from '../../account/use-account';
import { DialogProvider } from '../../kit/dialogs/DialogProvider';
import { ModalWindow } from '../../kit/ModalWindow';
import { ToastProvider } from '../../kit/toast/ToastProvider';
import { ColorSchemeContext } from '../../theme/use-colors';

interface ViewerModalProps {
  onClose(): void;
  children: ReactNode;
}

/** The viewer's dark, full-screen window. It covers the app's toasts, so it hosts its own. */
export function ViewerModal({ onClose, children }: ViewerModalProps) {
  const { logger } = useAccount();
  return (
    <ModalWindow label="Viewer" onClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <ColorSchemeContext value="dark">
          <ToastProvider logger={logger}>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}
