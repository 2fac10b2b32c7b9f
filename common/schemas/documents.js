import { attachment } from './fields.js';

/** A document's title and folder. */
export const filing = attachment.omit({ mediaId: true });

export const documentChanges = filing.partial();
