const QUALITY = 0.92;
/** A camera that has changed its size needs a moment to focus and find its exposure. */
const SETTLE_MS = 700;
const PATIENCE_MS = 10_000;

async function stillOf(track: MediaStreamTrack): Promise<Blob> {
  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = new MediaStream([track]);
  try {
    await Promise.race([
      video.play(),
      new Promise((_resolve, reject) =>
        setTimeout(
          reject,
          PATIENCE_MS,
          new Error('The camera gave no picture'),
        ),
      ),
    ]);
    await new Promise(resolve => setTimeout(resolve, SETTLE_MS));
    if (track.readyState !== 'live' || track.muted) {
      throw new Error('The camera stopped');
    }
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    canvas.getContext('2d')!.drawImage(video, 0, 0);
    return await new Promise((resolve, reject) =>
      canvas.toBlob(
        photo => (photo ? resolve(photo) : reject(new Error('No photo'))),
        'image/jpeg',
        QUALITY,
      ),
    );
  } finally {
    video.srcObject = null;
  }
}

/**
 * A JPEG at the largest size that the camera gives a page. The track is raised to that for a
 * moment, since a phone opens one camera at a time, and few browsers have `ImageCapture`.
 */
export async function takePhoto(track: MediaStreamTrack | null): Promise<Blob> {
  if (!track) {
    throw new Error('The camera is off');
  }
  const usual = track.getConstraints();
  // Firefox before 132 lists none, and gives the nearest size that it has.
  const { width, height } = track.getCapabilities?.() ?? {};
  await track.applyConstraints({
    width: width?.max ?? 8192,
    height: height?.max ?? 8192,
  });
  try {
    return await stillOf(track);
  } finally {
    await track.applyConstraints(usual).catch(() => {});
  }
}
