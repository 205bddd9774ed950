import Sound from 'react-native-sound';
import type { Ringer, Ringtone } from './types';

let current: Sound | null = null;

function stop(): void {
  current?.stop().release();
  current = null;
}

function play(tone: Ringtone, repeats: number): void {
  stop();
  const sound = new Sound(`${tone}.wav`, Sound.MAIN_BUNDLE, () => {
    if (current === sound) {
      sound.setNumberOfLoops(repeats).play();
    } else {
      sound.release();
    }
  });
  current = sound;
}

export const ringer: Ringer = {
  unlock() {},
  ring: tone => play(tone, -1),
  preview: tone => play(tone, 0),
  stop,
};
