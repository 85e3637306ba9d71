import { useStore } from 'zustand';
import { EmptyState } from '../kit/EmptyState';
import { useToast } from '../kit/toast/use-toast';
import { AccountNavigator } from '../navigation/AccountNavigator';
import { SignInNavigator } from '../navigation/SignInNavigator';
import { useForegroundEffect } from '../platform/use-foreground-effect';
import { AccountProvider } from './AccountProvider';
import { useClient } from './use-client';

/** Shows the screens that fit the state of the session. */
export function SessionGate() {
  const { status, account } = useStore(useClient().sessionStore);
  if (status === 'locked') return <LockedScreen />;
  if (!account) return <SignInNavigator />;
  return (
    <AccountProvider key={account.id} account={account}>
      <AccountNavigator />
    </AccountProvider>
  );
}

function LockedScreen() {
  const client = useClient();
  const { showError } = useToast();
  const restoreSession = () => void client.restoreSession().catch(showError);
  useForegroundEffect(restoreSession);
  return (
    <EmptyState
      icon="lock"
      title="Your sign-in cannot be read yet"
      message="Unlock this device, then try again. You have not been signed out."
      action={{ label: 'Try again', onPress: restoreSession }}
    />
  );
}
