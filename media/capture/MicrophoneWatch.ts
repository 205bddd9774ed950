import { LOUDNESS_EVERY_MS, watchLoudness } from './loudness';

export type MicrophoneHint = 'talkingMuted' | 'silent';

const readings = (ms: number): number => Math.round(ms / LOUDNESS_EVERY_MS);

/** Below the hiss of any room. */
const SILENCE = 0.0002;
const SILENT_AFTER = readings(8000);
const SPEECH = 0.08;
/** Loud for so much of a while is talk, and not a cough or a key. */
const TALK = { loud: readings(900), among: readings(1600) };
const HINT_STAYS = readings(3000);

/** Notices talk into a muted microphone, and one that has given no sound since it opened. */
export class MicrophoneWatch {
  hint: MicrophoneHint | null = null;
  private track: MediaStreamTrack | null = null;
  private muted = false;
  private heard = false;
  private stop: (() => void) | undefined;

  constructor(private readonly onChange: () => void) {}

  follow(track: MediaStreamTrack | null, muted: boolean): void {
    if (track === this.track && muted === this.muted) {
      return;
    }
    this.stop?.();
    this.heard &&= track === this.track;
    this.track = track;
    this.muted = muted;
    this.hint = null;
    this.stop =
      track && (muted || !this.heard)
        ? watchLoudness(track, muted ? this.forTalk() : this.forSilence())
        : undefined;
  }

  private forTalk(): (peak: number) => void {
    let recent: number[] = [];
    let sinceTalk = Infinity;
    return peak => {
      recent = [...recent.slice(1 - TALK.among), peak];
      const loud = recent.filter(each => each >= SPEECH).length;
      sinceTalk = loud >= TALK.loud ? 0 : sinceTalk + 1;
      this.say(sinceTalk < HINT_STAYS ? 'talkingMuted' : null);
    };
  }

  /** One sound settles it, since many headsets give pure silence whenever their wearer listens. */
  private forSilence(): (peak: number) => void {
    let count = 0;
    return peak => {
      count += 1;
      this.heard = peak > SILENCE;
      if (this.heard) {
        this.stop?.();
        this.stop = undefined;
      }
      this.say(!this.heard && count >= SILENT_AFTER ? 'silent' : null);
    };
  }

  private say(hint: MicrophoneHint | null): void {
    if (hint !== this.hint) {
      this.hint = hint;
      this.onChange();
    }
  }
}
