const NOTES_HZ = [659, 880];
const GAP_SECONDS = 0.16;
const RING_SECONDS = 0.6;

/** Two soft notes. Browsers let a page that holds the microphone play without a tap. */
export function chime(): void {
  const audio = new AudioContext();
  NOTES_HZ.forEach((frequency, index) => {
    const start = audio.currentTime + index * GAP_SECONDS;
    const tone = new OscillatorNode(audio, { frequency });
    const fade = new GainNode(audio);
    fade.gain.setValueAtTime(0.2, start);
    fade.gain.exponentialRampToValueAtTime(0.001, start + RING_SECONDS);
    tone.connect(fade).connect(audio.destination);
    tone.start(start);
    tone.stop(start + RING_SECONDS);
  });
  setTimeout(() => audio.close(), 2000);
}
