const GAP_SECONDS = 0.16;
const RING_SECONDS = 0.6;

/** Browsers let a page that holds the microphone play without a tap. */
function play(notesHz: number[], loudness: number): void {
  const audio = new AudioContext();
  notesHz.forEach((frequency, index) => {
    const start = audio.currentTime + index * GAP_SECONDS;
    const tone = new OscillatorNode(audio, { frequency });
    const fade = new GainNode(audio);
    fade.gain.setValueAtTime(loudness, start);
    fade.gain.exponentialRampToValueAtTime(0.001, start + RING_SECONDS);
    tone.connect(fade).connect(audio.destination);
    tone.start(start);
    tone.stop(start + RING_SECONDS);
  });
  setTimeout(() => audio.close(), 2000);
}

export const chime = (): void => play([659, 880], 0.2);

/** The sign that a held line is alive. */
export const holdTone = (): void => play([440, 440], 0.04);
