import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { Appearance } from 'react-native';
import { ColorSchemeContext } from './use-colors';

function subscribeToScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Follows the system with one subscription for the whole app. */
export function SystemColorScheme({ children }: PropsWithChildren) {
  // react-native-web's useColorScheme misses a change that arrives during a render.
  const scheme = useSyncExternalStore(subscribeToScheme, Appearance.getColorScheme);
  return (
    <ColorSchemeContext value={scheme === 'dark' ? 'dark' : 'light'}>{children}</ColorSchemeContext>
  );
}
