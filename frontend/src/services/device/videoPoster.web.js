const WIDTH = 480;

export async function posterOf(uri) {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    preload: 'metadata',
    src: uri,
  });
  try {
    await new Promise((resolve, reject) => {
      // A seek makes the browser decode a frame without playing.
      video.onloadedmetadata = () => (video.currentTime = 0.01);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(video.error.message));
    });
    const height = (WIDTH * video.videoHeight) / video.videoWidth;
    const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height });
    canvas.getContext('2d').drawImage(video, 0, 0, WIDTH, height);
    return { uri: canvas.toDataURL('image/jpeg') };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
