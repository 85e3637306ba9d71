import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SessionGate } from './account/SessionGate';
import { StorageModeHost } from './features/storage-mode/StorageModeHost';
import { DialogProvider } from './kit/dialogs/DialogProvider';
import { EmptyState } from './kit/EmptyState';
import { LoadingState } from './kit/LoadingState';
import { MenuProvider } from './kit/menu/MenuProvider';
import { ToastProvider } from './kit/toast/ToastProvider';
import { RuntimeContext, type AppRuntime } from './platform/app-runtime';

interface AppProps {
  /** Called on mounting, and again when the user retries after it rejected. */
  getRuntime(): Promise<AppRuntime>;
  /** Runs before that retry. */
  onRetry?(): void;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function App({ getRuntime, onRetry, children }: AppProps) {
  return (
    <ErrorBoundary FallbackComponent={FailureScreen} onReset={onRetry}>
      <RunningApp getRuntime={getRuntime}>{children}</RunningApp>
    </ErrorBoundary>
  );
}

function RunningApp({ getRuntime, children }: AppProps) {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  useEffect(() => {
    getRuntime().then(setRuntime, showBoundary);
  }, [getRuntime, showBoundary]);
  if (!runtime) return <LoadingState />;

  const { log } = runtime.platform;
  return (
    <RuntimeContext value={runtime}>
      <ErrorBoundary
        FallbackComponent={FailureScreen}
        onError={(err) => log.error({ err }, 'render failed')}
      >
        <StorageModeHost>
          <ToastProvider logger={log}>
            <DialogProvider>
              <MenuProvider>
                <SessionGate />
                {children}
              </MenuProvider>
            </DialogProvider>
          </ToastProvider>
        </StorageModeHost>
      </ErrorBoundary>
    </RuntimeContext>
  );
}

function FailureScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="error"
      title="Tuckloft ran into a problem"
      message="Your files are safe. If this keeps happening, check that this device has free space."
      action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
    />
  );
}
