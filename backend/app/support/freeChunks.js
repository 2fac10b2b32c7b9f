import v8 from 'node:v8';
import vm from 'node:vm';
import { MB } from '#common/limits.js';

v8.setFlagsFromString('--expose-gc');
const collect = vm.runInNewContext('gc');

let uncollected = 0;

/**
 * Call with the size of each chunk that a long stream is done with. Left alone, V8 lets about 50 MB of spent
 * buffers pile up first. Collecting only young objects takes about a millisecond.
 */
export function freeChunks(bytes) {
  uncollected += bytes;
  if (uncollected < 4 * MB) return;
  uncollected = 0;
  collect({ type: 'minor' });
}
