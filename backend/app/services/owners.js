import { readPage } from '../models/pages.js';
import { searching } from '../models/rows.js';
import { selectPeople } from '../models/users.js';
import { personResource } from '../resources/user.js';

export const listOwners = (ctx, actor, { q, ...page }) =>
  readPage(searching(ctx, selectPeople(ctx, actor, 'owner'), 'users.searchText', q), page, {
    by: ['users.sortKey', 'users.id'],
    toItem: personResource,
  });
