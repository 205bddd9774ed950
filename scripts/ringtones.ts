// Synthesises assets/ringtones. Run it with `npx tsx scripts/ringtones.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './lib/bundles';

type Note = { at: number; seconds: number; hertz: number; decay: number };

const SAMPLE_RATE = 16_000;
const LOOP_SECONDS = 2.4;
const FADE_SECONDS = 0.01;

const tones: Record<string, Note[]> = {
  chime: [659, 831, 988, 1319].map((hertz, step) => ({
    at: step * 0.18,
    seconds: 1.4,
    hertz,
    decay: 4,
  })),
  classic: [0, 0.6].flatMap(start =>
    Array.from({ length: 8 }, (_, step) => ({
      at: start + step * 0.05,
      seconds: 0.06,
      hertz: step % 2 ? 1040 : 830,
      decay: 0,
    })),
  ),
  pulse: [587, 587, 784].map((hertz, step) => ({
    at: step * 0.28,
    seconds: 0.5,
    hertz,
    decay: 9,
  })),
};

function level({ at, seconds, hertz, decay }: Note, time: number): number {
  const age = time - at;
  const fade = Math.min(age, seconds - age, FADE_SECONDS) / FADE_SECONDS;
  const phase = 2 * Math.PI * hertz * age;
  const wave = Math.sin(phase) + Math.sin(2 * phase) / 4;
  return fade > 0 ? wave * fade * Math.exp(-decay * age) : 0;
}

/** Mono 16-bit PCM, which iOS, Android and every browser loop without a gap. */
function wav(notes: Note[]): Buffer {
  const samples = Array.from({ length: SAMPLE_RATE * LOOP_SECONDS }, (_, n) =>
    notes.reduce((sum, note) => sum + level(note, n / SAMPLE_RATE), 0),
  );
  const gain = 26_000 / Math.max(...samples.map(Math.abs));
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF....WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, n) =>
    file.writeInt16LE(Math.round(sample * gain), 44 + n * 2),
  );
  return file;
}

for (const [name, notes] of Object.entries(tones)) {
  writeFileSync(join(root, 'assets/ringtones', `${name}.wav`), wav(notes));
}
