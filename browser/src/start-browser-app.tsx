import { App } from '@tuckloft/app/src/App';
import { AppFrame } from '@tuckloft/app/src/AppFrame';
import { EmptyState } from '@tuckloft/app/src/kit/EmptyState';
import type { AppRuntime } from '@tuckloft/app/src/platform/app-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import { enableKeyboardControls } from './keyboard-controls';
import './page.css';
import { acquireTabLock, type TabLock } from './tab-lock';

interface BrowserAppOptions {
  createRuntime(): Promise<AppRuntime>;
  /** Drawn above the app. */
  overlay?: ReactNode;
}

export function startBrowserApp(options: BrowserAppOptions): void {
  // Hides inactive tabs, which takes their controls out of the keyboard's focus order.
  enableScreens();
  enableKeyboardControls();
  const content = window.isSecureContext ? createSingleTabApp(options) : <InsecurePageNotice />;
  registerRootComponent(() => <AppFrame>{content}</AppFrame>);
}

function createSingleTabApp({ createRuntime, overlay }: BrowserAppOptions): ReactNode {
  let runtime: Promise<AppRuntime> | undefined;
  const tabLock = acquireTabLock(async () => (await runtime)?.client.close());
  const getRuntime = () => (runtime ??= createRuntime());
  // The databases open while the fonts load. `App` shows a failure.
  tabLock.statusStore.subscribe((status) => {
    if (status === 'active') getRuntime().catch(() => undefined);
  });
  return (
    <ActiveTabGate tabLock={tabLock}>
      {/* SQLite's worker does not recover from a failed start, so a retry reloads the page. */}
      <App getRuntime={getRuntime} onRetry={() => location.reload()}>
        {overlay}
      </App>
    </ActiveTabGate>
  );
}

function ActiveTabGate({ tabLock, children }: { tabLock: TabLock; children: ReactNode }) {
  const status = useStore(tabLock.statusStore);
  if (status === 'checking') return null;
  if (status === 'active') return children;
  return (
    <EmptyState
      icon="web"
      title="Tuckloft is open in another tab"
      message="It runs in one tab at a time. Transfers continue in the tab that you choose."
      action={{ label: 'Use here', onPress: tabLock.requestTakeover }}
    />
  );
}

function InsecurePageNotice() {
  return (
    <EmptyState
      icon="lock"
      title="Tuckloft needs a secure address"
      message="Browsers allow encryption and private storage only over HTTPS. Open this server’s https:// address."
    />
  );
}
