import fs from 'node:fs/promises';
import mediaInfoFactory from 'mediainfo.js';
import { limitProblem } from '#common/files.js';
import { Refusal } from '../support/refusal.js';
import { removeLocation } from './videoLocation.js';

async function measure(handle, size) {
  const mediaInfo = await mediaInfoFactory();
  const read = async (length, position) =>
    (await handle.read({ buffer: Buffer.alloc(length), position })).buffer;
  const { media } = await mediaInfo.analyzeData(size, read).finally(() => mediaInfo.close());
  const tracks = media?.track ?? [];
  const video = tracks.find((track) => track['@type'] === 'Video');
  const durationSec = Math.max(...tracks.map(({ Duration }) => Duration || 0));
  if (!video || !durationSec) throw new Refusal(415, 'video_type');
  const sides = [video.Width, video.Height];
  const [width, height] = Math.abs(video.Rotation) % 180 === 90 ? sides.reverse() : sides;
  return { width, height, durationSec };
}

/** Checks a video's length and erases its location. Only small parts of it are in memory at a time. */
export async function cleanVideo({ files }, received) {
  const handle = await fs.open(received.path, 'r+');
  try {
    await removeLocation(handle, received.sizeBytes);
    const facts = await measure(handle, received.sizeBytes);
    const problem = limitProblem({ purpose: 'video', size: received.sizeBytes, ...facts });
    if (problem) throw new Refusal(413, problem.code, problem);
    return { file: await files.remeasure(received), ...facts };
  } finally {
    await handle.close();
  }
}
