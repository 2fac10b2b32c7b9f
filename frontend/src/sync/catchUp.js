import { fetchThreads } from '../services/threads';
import { backoff } from '#common/backoff.js';
import { refetchWhere } from './refresher';

/** This many of the most recently active threads are fetched unasked, to be readable offline. */
const THREADS_KEPT_READY = 10;

/** Brings the cache level with the server, and keeps trying until it is. */
export function createCatchUp({ queryClient, histories, onSynced }) {
  let latestRun = 0;
  let timer = null;

  function threadsBehind(recent) {
    const behind = recent.filter(({ id, clock }, index) => {
      const history = histories.read(id);
      return history ? history.cursor !== clock : index < THREADS_KEPT_READY;
    });
    const open = queryClient.getQueryCache().findAll({ queryKey: ['messages'], type: 'active' });
    return new Set([...open.map(({ queryKey }) => queryKey[1]), ...behind.map(({ id }) => id)]);
  }

  async function catchUpThreads() {
    const { items: recent } = await fetchThreads();
    const results = await Promise.allSettled([...threadsBehind(recent)].map(histories.catchUp));
    return !results.some(({ reason }) => reason?.temporary);
  }

  async function refetchTheRest() {
    await refetchWhere(queryClient, (resource) => resource !== 'messages');
    const shown = queryClient.getQueryCache().findAll({ type: 'active' });
    return !shown.some(({ state }) => state.data !== undefined && state.error?.temporary);
  }

  function stop() {
    latestRun += 1;
    clearTimeout(timer);
  }

  async function run(failures = 0) {
    stop();
    const thisRun = latestRun;
    const threadsDone = await catchUpThreads().catch(() => false);
    if (thisRun !== latestRun) return;
    const restDone = await refetchTheRest();
    if (thisRun !== latestRun) return;
    if (threadsDone && restDone) onSynced();
    else timer = setTimeout(run, backoff(failures), failures + 1);
  }

  return { run, stop };
}
