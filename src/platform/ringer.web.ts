import chime from '../../assets/ringtones/chime.wav';
import classic from '../../assets/ringtones/classic.wav';
import pulse from '../../assets/ringtones/pulse.wav';
import type { Ringer, Ringtone } from './types';

const FILES: Record<Ringtone, string> = { chime, classic, pulse };

const RETRY_MS = 500;

// Safari allows playback element by element, so every tone goes through this one.
const player = new Audio();
let ringing = false;
let retry: ReturnType<typeof setTimeout> | undefined;

function play(tone: Ringtone, loop: boolean): void {
  clearTimeout(retry);
  ringing = loop;
  player.loop = loop;
  player.src = FILES[tone];
  player.play().catch(({ name }: DOMException) => {
    // A reloaded tab has had no tap, but may play once the offer has opened the camera.
    if (ringing && name === 'NotAllowedError') {
      retry = setTimeout(() => play(tone, loop), RETRY_MS);
    }
  });
}

export const ringer: Ringer = {
  unlock() {
    if (!ringing) {
      play('chime', false);
      player.pause();
    }
  },
  ring: tone => play(tone, true),
  preview: tone => play(tone, false),
  stop() {
    clearTimeout(retry);
    ringing = false;
    player.pause();
  },
};
