/** Requests and decisions are part of the record, so their messages stay. */
export const isDeletable = ({ kind, deletedAt }) => !deletedAt && kind !== 'request' && kind !== 'decision';
