import chime from '../../assets/ringtones/chime.wav';
import classic from '../../assets/ringtones/classic.wav';
import pulse from '../../assets/ringtones/pulse.wav';
import type { Ringer, Ringtone } from './types';

const FILES: Record<Ringtone, string> = { chime, classic, pulse };

// Safari allows playback element by element, so every tone goes through this one.
const player = new Audio();
let ringing = false;

function play(tone: Ringtone, loop: boolean): void {
  ringing = loop;
  player.loop = loop;
  player.src = FILES[tone];
  // It fails when stopped early, or before any tap; the sheet shows regardless.
  player.play().catch(() => {});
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
    ringing = false;
    player.pause();
  },
};
