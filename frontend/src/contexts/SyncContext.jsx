import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useSession } from './SessionContext';

const SyncContext = createContext(null);

/** Gives the signed-in user's screens their cache, outbox and socket. */
export function SyncProvider({ children }) {
  const { sync } = useSession();
  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={sync.queryClient}>{children}</QueryClientProvider>
    </SyncContext>
  );
}

export const useSync = () => useContext(SyncContext);
