import { HOUR } from '#common/calendar.js';

export const every = HOUR;

export { sweepFiles as run } from '../../services/files/sweeping.js';
