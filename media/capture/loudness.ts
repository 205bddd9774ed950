export const LOUDNESS_EVERY_MS = 80;

/** Reports a microphone's peak level, from 0 to 1, even while it is muted. Returns the way to stop. */
export function watchLoudness(
  track: MediaStreamTrack,
  onPeak: (peak: number) => void,
): () => void {
  // Muting silences the track itself. This copy goes no further than the analyser.
  const copy = Object.assign(track.clone(), { enabled: true });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(new MediaStream([copy])).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    // A context that waits for a tap hears nothing, which is not silence.
    if (context.state === 'running') {
      analyser.getFloatTimeDomainData(samples);
      onPeak(samples.reduce((most, each) => Math.max(most, Math.abs(each)), 0));
    }
  }, LOUDNESS_EVERY_MS);
  return () => {
    clearInterval(timer);
    copy.stop();
    void context.close();
  };
}
