import { TaskQueue } from '../TaskQueue';
import { type StartPhase, videoParameters } from './encoding';
import type { Size, VideoSource } from './messages';

export type Tracks = Record<
  'microphone' | VideoSource,
  MediaStreamTrack | null
>;

export type Sending = {
  tracks: Tracks;
  /** Until then the encoders are made ready, but get no track. */
  live: boolean;
  connected: boolean;
  wants: Record<VideoSource, Size>;
};

const PHASE_ENDS_MS = { opening: 700, held: 4000 };

function shorterSide(track: MediaStreamTrack | null): number {
  const { width = 0, height = 0 } = track?.getSettings() ?? {};
  return Math.min(width, height);
}

/** Keeps one connection's senders in step with what is captured and what the peer draws. */
export class Senders {
  private readonly queue: TaskQueue;
  private readonly applied = { camera: '', screen: '' };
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
      await Promise.all([
        camera && this.sendVideo(camera, 'camera'),
        microphone && this.sendTrack(microphone, 'microphone'),
        screen && this.sendVideo(screen, 'screen'),
      ]);
      if (camera?.track && this.wanted().connected) {
        this.timeStart();
      }
    });
  }

  stop(): void {
    this.queue.stop();
    this.phaseTimers.forEach(clearTimeout);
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

  private async sendVideo(
    sender: RTCRtpSender,
    source: VideoSource,
  ): Promise<void> {
    const { tracks, wants } = this.wanted();
    const wanted = videoParameters(
      source,
      wants[source],
      shorterSide(tracks[source]),
      this.phase,
    );
    const key = JSON.stringify(wanted);
    if (tracks[source] && key !== this.applied[source]) {
      // Noted first, so that parameters which a browser refuses hold up the track only once.
      this.applied[source] = key;
      const parameters = sender.getParameters();
      await sender.setParameters({
        ...parameters,
        encodings: parameters.encodings.map(each => ({
          ...each,
          ...wanted.encoding,
        })),
        degradationPreference: wanted.degradationPreference,
      });
    }
    await this.sendTrack(sender, source);
  }

  private async sendTrack(
    sender: RTCRtpSender,
    source: keyof Tracks,
  ): Promise<void> {
    const { live, tracks } = this.wanted();
    const track = live ? tracks[source] : null;
    if (sender.track !== track) {
      await sender.replaceTrack(track);
    }
  }
}
