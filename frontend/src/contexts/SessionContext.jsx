import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { createSession } from '../sync/session';

const SessionContext = createContext(null);

const session = createSession();

async function signOut() {
  await session.signOut();
  globalThis.history?.replaceState(null, '', '/app/');
}

/** `user` is undefined while the stored session is read, and null when signed out. */
export function SessionProvider({ children }) {
  const state = useSyncExternalStore(session.state.subscribe, session.state.get);

  useEffect(() => {
    session.restore();
  }, []);

  const value = useMemo(
    () => ({ ...state, signIn: session.signIn, setUser: session.setUser, signOut }),
    [state],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
export const useUser = () => useSession().user;
