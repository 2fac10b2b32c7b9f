import { pick } from '#common/collections.js';

export const mediaResource = (row) =>
  pick(row, ['id', 'status', 'purpose', 'mime', 'sizeBytes', 'sha256', 'width', 'height', 'durationSec']);
