import AsyncStorage from '@react-native-async-storage/async-storage';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { Account } from '@tuckloft/core/client/account';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { PhotosProvider } from '../features/photos/PhotosProvider';
import { LoadingState } from '../kit/LoadingState';
import { useRequiredContext } from '../kit/use-required-context';
import { RuntimeContext } from '../platform/app-runtime';
import { createQueryCache } from '../queries/query-cache';
import { AccountEffects } from './AccountEffects';
import type { PreferencesStore } from './preferences';
import { AccountContext } from './use-account';
import { PreferencesContext } from './use-preferences';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Provides everything that lives as long as one account is signed in. */
export function AccountProvider({ account, children }: AccountProviderProps) {
  const { platform, getPreferences } = useRequiredContext(RuntimeContext, 'RuntimeContext');
  const { showBoundary } = useErrorBoundary();
  const [queryCache] = useState(() =>
    createQueryCache({ account, appVersion: platform.appVersion, storage: AsyncStorage }),
  );
  const [preferences, setPreferences] = useState<PreferencesStore | null>(null);
  useEffect(() => {
    getPreferences(account).then(setPreferences, showBoundary);
  }, [account, getPreferences, showBoundary]);
  if (!preferences) return <LoadingState />;

  return (
    <AccountContext value={account}>
      <PreferencesContext value={preferences}>
        <PersistQueryClientProvider {...queryCache}>
          <AccountEffects />
          <PhotosProvider>{children}</PhotosProvider>
        </PersistQueryClientProvider>
      </PreferencesContext>
    </AccountContext>
  );
}
