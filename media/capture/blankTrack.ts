/** A track of one black frame, as large as the camera's. */
export function blankTrackLike(
  camera: MediaStreamTrack,
): MediaStreamTrack | null {
  const { width = 0, height = 0 } = camera.getSettings();
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', { alpha: false });
  const [track = null] = canvas.captureStream().getVideoTracks();
  context?.fillRect(0, 0, width, height);
  return track;
}
