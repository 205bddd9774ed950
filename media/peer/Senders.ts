import { blankTrackLike } from '../capture/blankTrack';
import { TaskQueue } from '../TaskQueue';
import {
  type SendParameters,
  type StartPhase,
  videoParameters,
} from './encoding';
import type { Size, VideoSource } from './messages';

export type Tracks = Record<
  'microphone' | VideoSource,
  MediaStreamTrack | null
>;

export type Sending = {
  tracks: Tracks;
  /** Until then no track of these is attached. */
  live: boolean;
  connected: boolean;
  status: { muted: boolean };
  wants: Record<VideoSource, Size>;
};

const PHASE_ENDS_MS = { opening: 400, held: 4000 };

function shorterSide(track: MediaStreamTrack | null): number {
  const { width = 0, height = 0 } = track?.getSettings() ?? {};
  return Math.min(width, height);
}

/** Keeps one connection's senders in step with what is captured and what the peer draws. */
export class Senders {
  private readonly queue: TaskQueue;
  private readonly applied = { microphone: '', camera: '', screen: '' };
  private blank: MediaStreamTrack | null = null;
  private phase: StartPhase = 'opening';
  private phaseTimers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly senders: RTCRtpSender[],
    private readonly wanted: () => Sending,
    log: (line: string) => void,
  ) {
    this.queue = new TaskQueue(name => log(`sending failed: ${name}`));
  }

  update(): void {
    const [microphone, camera, screen] = this.senders;
    this.queue.add(async () => {
      if (camera && !this.wanted().live) {
        await this.warmUp(camera);
      }
      await Promise.all([
        camera && this.attach(camera, 'camera'),
        camera && this.configure(camera, 'camera'),
        microphone && this.attach(microphone, 'microphone'),
        microphone && this.configure(microphone, 'microphone'),
        screen && this.attach(screen, 'screen'),
        screen && this.configure(screen, 'screen'),
      ]);
      if (camera?.track !== this.blank) {
        this.blank?.stop();
      }
      const { live, connected } = this.wanted();
      if (live && connected && camera?.track) {
        this.timeStart();
      }
    });
  }

  stop(): void {
    this.queue.stop();
    this.blank?.stop();
    this.phaseTimers.forEach(clearTimeout);
  }

  /**
   * An encoder is set up by its first frame, and drops it. So while the call rings it is switched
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
        setTimeout(enter('held'), PHASE_ENDS_MS.opening),
        setTimeout(enter('released'), PHASE_ENDS_MS.held),
      ];
    }
  }

  private parametersFor(source: keyof Tracks): SendParameters {
    const { tracks, wants, live, status } = this.wanted();
    if (source === 'microphone') {
      // A muted track is silent already. Encoding that silence for five peers still costs.
      return { encoding: { active: !status.muted } };
    }
    const wanted = videoParameters(
      source,
      wants[source],
      shorterSide(tracks[source]),
      this.phase,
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
    if (this.wanted().tracks[source] && key !== this.applied[source]) {
      // Noted first, so that parameters which a browser refuses are tried only once.
      this.applied[source] = key;
      const parameters = sender.getParameters();
      await sender.setParameters({
        ...parameters,
        ...rest,
        encodings: parameters.encodings.map(each => ({ ...each, ...encoding })),
      });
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
