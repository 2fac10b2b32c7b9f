import { tokyoDay } from './calendar.js';

/** From 00:00 in Tokyo on the day after the due date, for as long as the request is pending. */
export const isOverdue = ({ status, dueDate }, today = tokyoDay()) =>
  status === 'pending' && Boolean(dueDate) && dueDate < today;

export const canReissue = ({ status, replacedById }) =>
  !replacedById && (status === 'rejected' || status === 'withdrawn');

/** An owner is reminded of a request at most once a day. */
export const wasRemindedOn = ({ history }, day) =>
  history.some(({ event, at }) => event === 'reminded' && tokyoDay(at) === day);

/** The folder that a request's documents go to unless the sender picks another. */
export const DOC_TYPE_OF_REQUEST = {
  repair_quote: 'quotation',
  occupancy_application: 'application',
  other: 'other',
};

/** "さくらハイツ 101", or the property alone. */
export const placeOf = ({ propertyName, roomLabel }) => [propertyName, roomLabel].filter(Boolean).join(' ');
