import { createVideoPlayer } from 'expo-video';

const LONG_SIDE = 640;
const TRIES = 30;
const BETWEEN_TRIES = 100;

/** A video's first frame, as a source for expo-image. */
export async function posterOf(uri) {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    // iOS gives no frames until the player has its item, which a busy main thread hands over after that has resolved.
    for (let tries = 0; tries < TRIES; tries += 1) {
      const [frame] = await player.generateThumbnailsAsync([0], {
        maxWidth: LONG_SIDE,
        maxHeight: LONG_SIDE,
      });
      if (frame) return frame;
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_TRIES));
    }
    return null;
  } finally {
    player.release();
  }
}
