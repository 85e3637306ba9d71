import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback } from 'react';
import { App } from '../App';
import { AppFrame } from '../AppFrame';
import type { AppRuntime } from '../platform/app-runtime';

interface PhoneAppProps {
  getRuntime(): Promise<AppRuntime>;
}

export function PhoneApp({ getRuntime }: PhoneAppProps) {
  const loadRuntimeAndHideSplash = useCallback(
    () => getRuntime().finally(hideSplashScreen),
    [getRuntime],
  );
  return (
    <AppFrame>
      <App getRuntime={loadRuntimeAndHideSplash} />
    </AppFrame>
  );
}
