import axios from 'axios';
import { MAX_PAGE } from '#common/limits.js';
import { i18n } from '../config/i18n';
import { serverUrl } from '../config/server';

/** The one error that services throw. `status` is 0 when no answer came. `message` is ready to show. */
export class ApiError extends Error {
  constructor(status, body) {
    super(body?.message ?? i18n.t(status ? 'app.serverTrouble' : 'app.unreachable'));
    Object.assign(this, {
      status,
      code: body?.code,
      fields: body?.fields,
      retryAfterSec: body?.retryAfterSec,
    });
  }

  /** True if the same call may work later, unchanged. */
  get temporary() {
    return [0, 401, 408, 429].includes(this.status) || this.status >= 500;
  }
}

let credentials = null;

/** `{token, onExpired}` while signed in, or null. */
export function setCredentials(next) {
  credentials = next;
}

export const absoluteUrl = (path) => `${serverUrl()}${path}`;

export const requestHeaders = () => ({
  'Accept-Language': i18n.language,
  ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
});

/** The error for a failed call. A 401 ends the session, unless the call was made under an earlier one. */
export function failureOf(status, body, sentHeaders) {
  if (status === 401 && sentHeaders.Authorization === requestHeaders().Authorization)
    credentials?.onExpired();
  return new ApiError(status, body);
}

/** Calls resolve to the reply's body. */
export const api = axios.create({ timeout: 15_000 });

api.interceptors.request.use(
  (config) => {
    config.baseURL = serverUrl();
    config.headers.set(requestHeaders());
    return config;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(
  ({ data }) => data,
  ({ response, config }) =>
    Promise.reject(failureOf(response?.status ?? 0, response?.data, config?.headers ?? {})),
);

/** Every item of a list that is known to be short, such as one owner's properties. */
export async function getAll(path, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, { params: { ...params, limit: MAX_PAGE, cursor } });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
