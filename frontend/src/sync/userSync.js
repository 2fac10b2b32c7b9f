import { onlineManager } from '@tanstack/react-query';
import { createQueryClient } from '../config/queryClient';
import { fetchSocketToken } from '../services/accounts';
import { absoluteUrl } from '../services/api';
import { newClientId } from '../services/device/ids';
import { keptFiles } from '../services/device/keptFiles';
import { watchNetwork } from '../services/device/network';
import { userStorage } from '../services/device/storage';
import { uploadMedia } from '../services/media';
import { openOfflineCache } from './offlineCache';
import { openOutbox } from './outbox';
import { createRefresher } from './refresher';
import { createSenders } from './senders';
import { openSocket } from './socket';
import { createStore } from './store';

const socketAddress = async () => absoluteUrl(`/ws?token=${await fetchSocketToken()}`).replace(/^http/, 'ws');

/** The cache, outbox and socket of one signed-in user. `status` holds `{offline, syncedAt}`. */
export async function startUserSync(userId) {
  const queryClient = createQueryClient();
  const state = userStorage(userId, 'state');
  const files = keptFiles(userId);
  const cache = await openOfflineCache(queryClient, userStorage(userId, 'cache'));
  const status = createStore({ offline: false, syncedAt: await state.read('syncedAt') });
  const refresher = createRefresher(queryClient);
  const frameListeners = new Set([refresher.onFrame]);

  function markSynced() {
    status.set({ offline: false, syncedAt: new Date().toISOString() });
    state.write('syncedAt', status.get().syncedAt).catch(cache.evict);
  }
  const markOffline = () => status.set({ ...status.get(), offline: true });

  const outbox = await openOutbox({
    storage: userStorage(userId, 'outbox'),
    files,
    upload: uploadMedia,
    senders: createSenders({ queryClient }),
    makeRoom: cache.evict,
    newId: newClientId,
  });

  const socket = openSocket({
    address: socketAddress,
    onOpen() {
      markSynced();
      outbox.flush();
      queryClient.invalidateQueries();
    },
    onClose: markOffline,
    onFrame(frame) {
      if (frame.type === 'pong') markSynced();
      frameListeners.forEach((listener) => listener(frame));
    },
  });

  const stopWatching = watchNetwork((online) => {
    onlineManager.setOnline(online);
    if (!online) markOffline();
    socket.reconnect();
    outbox.flush();
  });

  return {
    userId,
    queryClient,
    outbox,
    files,
    status,
    reconnect: socket.reconnect,
    /** Returns a function that stops the listening. */
    onFrame(listener) {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },
    async stop() {
      stopWatching();
      socket.stop();
      outbox.stop();
      refresher.stop();
      await cache.close();
      queryClient.clear();
    },
  };
}

/** Removes a user's data from the device. After an expiry the outbox stays, for when that user returns. */
export async function wipeUser(userId, { keepOutbox }) {
  await userStorage(userId, keepOutbox ? 'cache' : null).clear();
  if (!keepOutbox) await keptFiles(userId).clear();
}
