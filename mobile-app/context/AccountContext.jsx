import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

const AccountContext = createContext(null);

export function AccountProvider({ account, children }) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.cache.client}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export const useAccount = () => useContext(AccountContext);

export const useOutbox = (select) => useStore(useAccount().outbox.store, select);

export const useWaitingWrites = () => useOutbox((state) => state.waiting);
