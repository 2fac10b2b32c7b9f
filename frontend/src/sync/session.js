import { endSession } from '../services/accounts';
import { setCredentials } from '../services/api';
import { readSecret, removeSecret, writeSecret } from '../services/device/secrets';
import { deviceStorage } from '../services/device/storage';
import { watchOtherTabs } from '../services/device/tabs';
import { createStore } from './store';
import { startUserSync, wipeUser } from './userSync';

const TOKEN = 'sessionToken';

/**
 * Who is signed in on this device, and their running sync. `state` holds `{user, sync, expired}`, where `user` is
 * undefined until `restore` has read the storage, and null when signed out.
 *
 * Every change is stored first and then followed, so other browser tabs and the next start follow it the same way.
 */
export function createSession() {
  const state = createStore({ user: undefined, expired: false });
  let lastChange = Promise.resolve();

  async function follow() {
    const [token, stored, expired] = await Promise.all([
      readSecret(TOKEN),
      deviceStorage.read('user'),
      deviceStorage.read('expired'),
    ]);
    const user = token ? stored : null;
    const { user: shown, sync } = state.get();
    setCredentials(user && { token, onExpired: () => expire(token) });
    if (user && user.id === shown?.id) return state.set({ ...state.get(), user });

    state.set({ user: user ? undefined : null, expired: Boolean(expired) });
    await sync?.stop();
    // A stored user without a token is one whose wipe has not finished.
    const leaver = shown ?? (!token && stored);
    if (leaver) await wipeUser(leaver.id, { keepUnsent: expired === leaver.id });
    if (leaver && !token) await deviceStorage.remove('user');
    if (user) state.set({ user, sync: await startUserSync(user.id), expired: false });
  }

  function change(store) {
    const changed = lastChange.then(store).then(follow);
    lastChange = changed.catch(() => {});
    return changed;
  }

  const expire = (token) =>
    change(async () => {
      if ((await readSecret(TOKEN)) !== token) return;
      await deviceStorage.write('expired', state.get().user.id);
      await removeSecret(TOKEN);
    });

  const restore = () => change(() => {});
  watchOtherTabs(TOKEN, restore);

  return {
    state,
    restore,

    signIn: ({ token, user }) =>
      change(async () => {
        await deviceStorage.remove('expired');
        await deviceStorage.write('user', user);
        await writeSecret(TOKEN, token);
      }),

    /** Takes the server's latest record of the signed-in user. */
    setUser: (user) =>
      change(async () => {
        if ((await deviceStorage.read('user'))?.authId === user.authId)
          await deviceStorage.write('user', user);
      }),

    /** Works offline too: the device forgets the token whether or not the server hears of it. */
    signOut() {
      endSession().catch(() => {});
      setCredentials(null);
      return change(async () => {
        await deviceStorage.remove('expired');
        await removeSecret(TOKEN);
      });
    },
  };
}
