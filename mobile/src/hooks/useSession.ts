import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import type { Account, SessionState } from '../services/account/session';

/** Provided by the root navigator, so that a screen never renders without its account. */
export const AccountContext = createContext<Account | null>(null);

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}
