import { createContext } from 'react';
import { useRequiredContext } from '../kit/use-required-context';
import type { PreferencesStore } from './preferences';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferencesStore(): PreferencesStore {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
