// The documents that this device holds: in any saved list, as details, and as files.
import { HOUR } from '#common/calendar.js';
import { userStorage } from '../services/device/storage';
import { fetchRecalls } from '../services/documents';
import { forgetFile } from '../services/fileCache';

export const LISTS_KEY = ['documents', 'list'];
export const detailKey = (id) => ['documents', 'detail', id];

/** Recalls are stamped before they commit, so a late one can land behind the newest seen. */
const OVERLAP = HOUR;

const listsOf = (queryClient) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS_KEY })
    .filter(({ state }) => state.data);

const documentsIn = ({ state }) => state.data.pages.flatMap(({ items }) => items);

/** The first listed document that `matches`, from the freshest list that has one. */
export const findSavedDocument = (queryClient, matches) =>
  listsOf(queryClient)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(documentsIn)
    .find(matches);

/** Lists that are not on screen are not fetched again, so they are edited. */
async function forgetDocuments(queryClient, userId, ids) {
  const kept = ({ id }) => !ids.has(id);
  for (const list of listsOf(queryClient).filter((each) => !documentsIn(each).every(kept))) {
    const { data, dataUpdatedAt } = list.state;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.filter(kept) }));
    queryClient.setQueryData(list.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    list.invalidate();
  }
  for (const id of ids) {
    queryClient.removeQueries({ queryKey: detailKey(id), type: 'inactive' });
    queryClient.resetQueries({ queryKey: detailKey(id), predicate: ({ state }) => Boolean(state.data) });
    await forgetFile(userId, id);
  }
}

/** Forgets every document recalled since this device last asked, however long ago that was. Resolves to how many. */
export async function catchUpOnRecalls(queryClient, userId) {
  const state = userStorage(userId, 'state');
  const newest = await state.read('recalledAt');
  const recalls = await fetchRecalls(
    newest ? new Date(Date.parse(newest) - OVERLAP).toISOString() : undefined,
  );
  await forgetDocuments(queryClient, userId, new Set(recalls.map(({ id }) => id)));
  if (recalls.length > 0) await state.write('recalledAt', recalls.at(-1).recalledAt);
  return recalls.length;
}
