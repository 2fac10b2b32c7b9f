import { limitProblem } from '#common/files.js';
import { Refusal } from '../support/refusal.js';

export function checkSize(purpose, size) {
  const problem = limitProblem({ purpose, size });
  if (problem) throw new Refusal(size === 0 ? 422 : 413, problem.code, problem);
}

/** The size that a client states proves nothing. */
export async function* limited(stream, purpose) {
  let size = 0;
  try {
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      checkSize(purpose, size);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(408, 'upload_interrupted');
  }
  checkSize(purpose, size);
}
