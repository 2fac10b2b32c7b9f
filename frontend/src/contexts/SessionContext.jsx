import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { endSession } from '../services/accounts';
import { setCredentials } from '../services/api';
import { readSecret, removeSecret, writeSecret } from '../services/device/secrets';
import { deviceStorage } from '../services/device/storage';
import { wipeUser } from '../sync/userSync';

const TOKEN = 'sessionToken';

const SessionContext = createContext(null);

/** `user` is undefined while the stored session is read, and null when signed out. */
export function SessionProvider({ children }) {
  const [state, setState] = useState({ user: undefined, expired: false });

  const actions = useMemo(() => {
    async function leave({ expired }) {
      setCredentials(null);
      const user = await deviceStorage.read('user');
      await Promise.all([removeSecret(TOKEN), deviceStorage.remove('user')]);
      setState({ user: null, expired, left: user });
    }

    function enter({ token, user }) {
      setCredentials({ token, onExpired: () => leave({ expired: true }) });
      setState({ user, expired: false });
    }

    return {
      async restore() {
        const [token, user] = await Promise.all([readSecret(TOKEN), deviceStorage.read('user')]);
        if (token && user) enter({ token, user });
        else setState({ user: null, expired: false });
      },
      async signIn(session) {
        await Promise.all([writeSecret(TOKEN, session.token), deviceStorage.write('user', session.user)]);
        enter(session);
      },
      /** Takes the server's latest record of the signed-in user. */
      async setUser(user) {
        setState((current) => (current.user?.authId === user.authId ? { ...current, user } : current));
        if ((await deviceStorage.read('user'))?.authId === user.authId)
          await deviceStorage.write('user', user);
      },
      /** Works offline too: the device forgets the token whether or not the server hears of it. */
      async signOut() {
        endSession().catch(() => {});
        await leave({ expired: false });
        globalThis.history?.replaceState(null, '', '/app/');
      },
    };
  }, []);

  useEffect(() => {
    actions.restore();
  }, [actions]);

  // By now the user's screens are gone and their sync has stopped, so nothing writes after the wipe.
  useEffect(() => {
    if (state.left) wipeUser(state.left.id, { keepOutbox: state.expired });
  }, [state]);

  const value = useMemo(() => ({ user: state.user, expired: state.expired, ...actions }), [state, actions]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
export const useUser = () => useSession().user;
