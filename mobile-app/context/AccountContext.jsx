import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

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

/** The waiting writes that pass `isRelevant`. Other writes cause no render. */
export const useWaitingWrites = (isRelevant) =>
  useOutbox(useShallow(({ waiting }) => waiting.filter(isRelevant)));

export const useWaitingWritesOfKind = (...prefixes) =>
  useWaitingWrites(({ kind }) => prefixes.some((prefix) => kind.startsWith(prefix)));

/** How many of the user's changes exist only on this phone. */
export const useUnsentCount = () =>
  useOutbox(
    ({ waiting, refused }) => [...waiting, ...refused].filter(({ isQuiet }) => !isQuiet).length,
  );

export const useRefusedWrite = (entryId) =>
  useOutbox(({ refused }) => refused.find(({ id }) => id === entryId));
