import { MINUTE } from '#common/calendar.js';

export const every = 10 * MINUTE;

export { queueDigests as run } from '../../services/notices/digests.js';
