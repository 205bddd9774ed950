import { blankTrackLike } from '../capture/blankTrack';
import { TaskQueue } from '../TaskQueue';
import {
  type SendParameters,
  type StartPhase,
  videoParameters,
} from './encoding';
import type { LossGrade, Size, VideoSource } from './messages';

export type Tracks = Record<
  'microphone' | VideoSource,
  MediaStreamTrack | null
>;

export type Sending = {
  tracks: Tracks;
  /** Whether the peer may receive them. Otherwise no track of these is attached. */
  live: boolean;
  connected: boolean;
  status: { muted: boolean };
  wants: Record<VideoSource, Size>;
  line: LossGrade;
};

const PHASE_ENDS_MS = { opening: 400, fixed: 4000 };
/** Some refusals pass, and some parameters a browser will never take. */
const TRIES = 3;

function shorterSide(track: MediaStreamTrack | null): number {
  const { width = 0, height = 0 } = track?.getSettings() ?? {};
  return Math.min(width, height);
}

/** Keeps one connection's senders in step with what is captured and what the peer draws. */
export class Senders {
  /** No captured track is attached, or on its way to be. */
  withholding = true;
  private readonly queue: TaskQueue;
  private readonly applied = new Map<
    keyof Tracks,
    { key: string; triesLeft: number }
  >();
  private blank: MediaStreamTrack | null = null;
  private phase: StartPhase = 'opening';
  private phaseTimers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly senders: RTCRtpSender[],
    private readonly wanted: () => Sending,
    log: (line: string) => void,
    private readonly onWithheld: () => void = () => {},
  ) {
    this.queue = new TaskQueue(name => log(`sending failed: ${name}`));
  }

  update(): void {
    const [microphone, camera, screen] = this.senders;
    this.queue.add(async () => {
      if (!this.wanted().live) {
        await this.withhold();
        await (camera && this.warmUp(camera));
      }
      this.withholding &&= !this.wanted().live;
      const changes = [
        camera && this.attach(camera, 'camera'),
        camera && this.configure(camera, 'camera'),
        microphone && this.attach(microphone, 'microphone'),
        microphone && this.configure(microphone, 'microphone'),
        screen && this.attach(screen, 'screen'),
        screen && this.configure(screen, 'screen'),
      ];
      // One that fails must not let the next update overtake the rest.
      await Promise.allSettled(changes);
      if (camera?.track !== this.blank) {
        this.blank?.stop();
      }
      const { live, connected } = this.wanted();
      if (live && connected && camera?.track) {
        this.timeStart();
      }
      await Promise.all(changes);
    });
  }

  stop(): void {
    this.queue.stop();
    this.blank?.stop();
    this.phaseTimers.forEach(clearTimeout);
  }

  /** Comes before anything that could fail or be slow. Video will open small again, for a quick first frame. */
  private async withhold(): Promise<void> {
    if (this.withholding) {
      return;
    }
    await Promise.all(this.senders.map(sender => sender.replaceTrack(null)));
    this.phaseTimers.splice(0).forEach(clearTimeout);
    this.phase = 'opening';
    this.blank?.stop();
    this.blank = null;
    this.withholding = true;
    this.onWithheld();
  }

  /**
   * An encoder is set up by its first frame, and drops it. So while the call rings or is held it is switched
   * off and shown a blank one: the camera's would leak if the peer's next offer switched it on.
   */
  private async warmUp(sender: RTCRtpSender): Promise<void> {
    const { camera } = this.wanted().tracks;
    if (camera && !this.blank) {
      await this.configure(sender, 'camera');
      this.blank = blankTrackLike(camera);
    }
  }

  private timeStart(): void {
    const enter = (phase: StartPhase) => () => {
      this.phase = phase;
      this.update();
    };
    if (this.phaseTimers.length === 0) {
      this.phaseTimers = [
        setTimeout(enter('fixed'), PHASE_ENDS_MS.opening),
        setTimeout(enter('released'), PHASE_ENDS_MS.fixed),
      ];
    }
  }

  private parametersFor(source: keyof Tracks): SendParameters {
    const { tracks, wants, live, status, line } = this.wanted();
    if (source === 'microphone') {
      // A muted track is silent already. Encoding that silence for five peers still costs.
      return { encoding: { active: !status.muted, priority: 'high' } };
    }
    const wanted = videoParameters(
      source,
      wants[source],
      shorterSide(tracks[source]),
      this.phase,
      line,
    );
    wanted.encoding.active &&= live;
    return wanted;
  }

  private async configure(
    sender: RTCRtpSender,
    source: keyof Tracks,
  ): Promise<void> {
    const { encoding, ...rest } = this.parametersFor(source);
    const key = JSON.stringify([encoding, rest]);
    const last = this.applied.get(source);
    const attempt = last?.key === key ? last : { key, triesLeft: TRIES };
    if (this.wanted().tracks[source] && attempt.triesLeft > 0) {
      this.applied.set(source, attempt);
      attempt.triesLeft -= 1;
      const parameters = sender.getParameters();
      await sender.setParameters({
        ...parameters,
        ...rest,
        encodings: parameters.encodings.map(each => ({ ...each, ...encoding })),
      });
      attempt.triesLeft = 0;
    }
  }

  private async attach(
    sender: RTCRtpSender,
    source: keyof Tracks,
  ): Promise<void> {
    const { live, tracks } = this.wanted();
    const standIn = source === 'camera' ? this.blank : null;
    const track = live ? tracks[source] : standIn;
    if (sender.track !== track) {
      await sender.replaceTrack(track);
    }
  }
}
