import { onlineManager } from '@tanstack/react-query';
import { nowInstant } from '#common/calendar.js';
import { createQueryClient } from '../config/queryClient';
import { fetchSocketToken } from '../services/accounts';
import { absoluteUrl } from '../services/api';
import { isInForeground, watchAppState } from '../services/device/foreground';
import { keptFiles } from '../services/device/keptFiles';
import { watchNetwork } from '../services/device/network';
import { closeUserStorage, openUserStorage, userStorage } from '../services/device/storage';
import { clearFileCache, forgetFile } from '../services/fileCache';
import { uploadMedia } from '../services/media';
import { createCatchUp } from './catchUp';
import { createDelivery } from './delivery';
import { createHistories } from './histories';
import { openOfflineCache } from './offlineCache';
import { openOutbox } from './outbox';
import { createRefresher } from './refresher';
import { createSenders } from './senders';
import { openSocket } from './socket';
import { createStore } from './store';

const MESSAGE_EVENTS = ['message.created', 'message.updated'];

const socketAddress = async () => absoluteUrl(`/ws?token=${await fetchSocketToken()}`).replace(/^http/, 'ws');

/** Starts the cache, outbox and socket of one signed-in user. `status` holds `{offline, syncedAt}`. */
export async function startUserSync(userId) {
  openUserStorage(userId);
  const queryClient = createQueryClient();
  const state = userStorage(userId, 'state');
  const outboxStorage = userStorage(userId, 'outbox');
  const files = keptFiles(userId);
  const histories = createHistories({ queryClient, forgetFile: (id) => forgetFile(userId, id) });
  const cache = await openOfflineCache(queryClient, userStorage(userId, 'cache'));
  const status = createStore({ offline: false, syncedAt: await state.read('syncedAt') });
  const refresher = createRefresher(queryClient);
  const catchUp = createCatchUp({ queryClient, histories, onSynced: markSynced });
  const frameListeners = new Set([refresher.onFrame]);
  let level = false;

  function markSynced() {
    level = true;
    status.set({ offline: false, syncedAt: nowInstant() });
    state.write('syncedAt', status.get().syncedAt).catch(cache.evict);
  }

  function onReachable() {
    level = false;
    status.set({ ...status.get(), offline: false });
    outbox.flush();
    catchUp.run();
  }

  const socket = openSocket({
    address: socketAddress,
    onOpen: onReachable,
    onBlocked: onReachable,
    onUnreachable() {
      catchUp.stop();
      status.set({ ...status.get(), offline: true });
    },
    onFrame(frame) {
      if (frame.type === 'pong' && level) markSynced();
      if (MESSAGE_EVENTS.includes(frame.type)) histories.receive(frame.data);
      frameListeners.forEach((listener) => listener(frame));
    },
  });

  const senders = createSenders({ queryClient, socket, histories });
  const outbox = await openOutbox({
    storage: outboxStorage,
    files,
    deliver: createDelivery({ files, upload: uploadMedia, senders }),
    makeRoom: () => Promise.all([cache.evict(), clearFileCache(userId)]),
  });

  const watchers = [
    watchNetwork((online) => {
      onlineManager.setOnline(online);
      socket.connect();
      outbox.flush();
    }),
    watchAppState(() => isInForeground() && socket.connect()),
    outboxStorage.watch(outbox.reload),
  ];

  return {
    queryClient,
    histories,
    outbox,
    files,
    status,
    /** Returns a function that stops the listening. */
    onFrame(listener) {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },
    async stop() {
      watchers.forEach((stopWatching) => stopWatching());
      outbox.stop();
      socket.close();
      catchUp.stop();
      refresher.stop();
      await cache.close();
      await queryClient.cancelQueries();
    },
  };
}

/** Removes a user's data from the device. After an expiry, what they have not yet sent stays for their return. */
export async function wipeUser(userId, { keepUnsent }) {
  closeUserStorage(userId);
  await clearFileCache(userId);
  for (const part of keepUnsent ? ['cache', 'state'] : [null]) await userStorage(userId, part).clear();
  if (!keepUnsent) await keptFiles(userId).clear();
}
