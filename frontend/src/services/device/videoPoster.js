import { createVideoPlayer } from 'expo-video';

const LONG_SIDE = 640;

/** A video's first frame, as a source for expo-image. */
export async function posterOf(uri) {
  const player = createVideoPlayer(null);
  try {
    // iOS gives no frames until the player has its item.
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: LONG_SIDE, maxHeight: LONG_SIDE });
    return frame ?? null;
  } finally {
    player.release();
  }
}
