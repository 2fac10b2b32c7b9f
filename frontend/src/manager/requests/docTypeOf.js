import { suggestFiling } from '#common/filing.js';
import { DOC_TYPE_OF_REQUEST } from '#common/requests.js';

/** The folder of a document attached to a request of `type`. A proposal can carry anything, so there the file's name decides. */
export const docTypeOf = (type, { file, docType }) =>
  docType ?? (type === 'other' ? suggestFiling(file.name, []).docType : DOC_TYPE_OF_REQUEST[type]);
