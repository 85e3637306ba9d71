import type { Account } from '@tuckloft/core/client/account';
import type { User } from '@tuckloft/core/contract/models/user';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../kit/use-required-context';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account. It is the same object for as long as a screen is mounted. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useUser(): User {
  return useStore(useAccount().userStore, (state) => state.user);
}
