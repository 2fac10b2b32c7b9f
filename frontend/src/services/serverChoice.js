import axios from 'axios';
import { i18n } from '../config/i18n';
import { parseServer, setServerUrl } from '../config/server';
import { api } from './api';

/** Makes a typed address the app's server, once it has answered. Throws an error that is ready to show. */
export async function chooseServer(text) {
  const { origin, problem } = parseServer(text);
  if (problem) throw new Error(i18n.t(`entry.server.${problem}`));
  await axios.get(`${origin}/health`, { timeout: api.defaults.timeout }).catch(() => {
    throw new Error(i18n.t('entry.server.unreachable'));
  });
  setServerUrl(origin);
}
