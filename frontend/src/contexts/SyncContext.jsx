import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { startUserSync } from '../sync/userSync';

export const SyncContext = createContext(null);

/** Runs one user's cache, outbox and socket for as long as it is mounted. */
export function SyncProvider({ userId, children }) {
  const [sync, setSync] = useState(null);

  useEffect(() => {
    const started = startUserSync(userId);
    started.then(setSync);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && started.then(({ reconnect }) => reconnect()),
    );
    return () => {
      foreground.remove();
      started.then(({ stop }) => stop());
    };
  }, [userId]);

  return (
    sync && (
      <SyncContext value={sync}>
        <QueryClientProvider client={sync.queryClient}>{children}</QueryClientProvider>
      </SyncContext>
    )
  );
}

export const useSync = () => useContext(SyncContext);
