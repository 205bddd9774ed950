import type { PathState, Quality } from '../../protocol/media';
import { worst } from '../quality';
import { diagnose, type FailureCause } from './diagnose';
import { Handshake, type HandshakeOptions } from './Handshake';
import { LineGrade } from './LineGrade';
import {
  readSignal,
  type Size,
  type Status,
  type VideoSource,
} from './messages';
import { PathMeter } from './PathMeter';
import { Senders, type Tracks } from './Senders';
import { StatusChannel } from './StatusChannel';
import { TICK_MS, Watchdog } from './Watchdog';

export type Outgoing = {
  /** Whether this peer may receive the tracks. */
  live: boolean;
  tracks: Tracks;
  status: Omit<Status, 'wants' | 'quality' | 'line'>;
};

export type PeerLinkOptions = Omit<
  HandshakeOptions,
  'onConnection' | 'onNegotiated'
> & {
  /** What both sides assume that the other draws, until it says. */
  firstSize: Size;
  outgoing(): Outgoing;
  onStall(): void;
  onChange(): void;
};

const CLOSE_WATCH_MS = 80;
const NOTHING = { camera: 'hidden', screen: 'hidden' } as const;
export const NO_TRACKS: Tracks = {
  microphone: null,
  camera: null,
  screen: null,
};

/** The link to one other person. It outlives the connections that it makes. */
export class PeerLink {
  tracks = NO_TRACKS;
  /** Why the path has failed, while it has. */
  failure: FailureCause | null = null;
  private readonly wants: Record<VideoSource, Size>;
  private readonly watchdog = new Watchdog();
  private readonly handshake: Handshake;
  private readonly grade = new LineGrade();
  private meter = new PathMeter();
  private readonly channel: StatusChannel;
  private senders: Senders | null = null;
  private measuring = false;
  private loggedPath: PathState = 'connecting';

  constructor(private readonly options: PeerLinkOptions) {
    this.wants = { camera: options.firstSize, screen: 'large' };
    this.channel = new StatusChannel(
      options.firstSize,
      () => ({
        ...options.outgoing().status,
        wants: this.wants,
        quality: this.meter.quality,
        line: this.grade.line,
      }),
      () => this.hear(),
    );
    this.handshake = new Handshake({
      ...options,
      onConnection: connection => this.adopt(connection),
      onNegotiated: () => this.startSending(),
    });
  }

  get status(): Status {
    return this.channel.theirs;
  }

  get path(): PathState {
    return this.watchdog.path;
  }

  get withholding(): boolean {
    return this.senders?.withholding ?? true;
  }

  /** The worse of the two directions. */
  get quality(): Quality {
    return this.path === 'connected'
      ? worst(this.meter.quality, this.status.quality)
      : 'unknown';
  }

  get level(): number {
    return this.path === 'connected' && !this.status.muted
      ? this.meter.level
      : 0;
  }

  receive(data: Record<string, unknown>): void {
    const signal = readSignal(data);
    if (signal) {
      this.handshake.receive(signal);
    }
  }

  want(source: VideoSource, size: Size): void {
    this.wants[source] = size;
    this.channel.sendChanges();
  }

  /** Call when `outgoing` has changed. */
  update(): void {
    this.senders?.update();
    this.channel.sendChanges();
  }

  /** The peer's socket has come. A guest is seated before it does, and so misses the first offer. */
  greet(): void {
    if (this.path === 'connecting') {
      this.handshake.repeat();
    }
  }

  /** The socket is back, perhaps from another address. */
  resume(peerConnected: boolean): void {
    const remedy = this.watchdog.socketReturned(peerConnected);
    if (remedy) {
      this.handshake[remedy]();
    }
  }

  async tick(online: boolean): Promise<void> {
    // Repeating the status proves the path even when no media flows.
    this.channel.repeat();
    // On a busy machine readings would otherwise arrive together, and look like silence.
    if (this.measuring) {
      return;
    }
    this.measuring = true;
    const { meter } = this;
    meter.add(
      await this.handshake.connection.getStats().finally(() => {
        this.measuring = false;
      }),
    );
    if (meter.heard) {
      this.guardSpeech();
      this.watchdog.heardTick();
      this.hear();
      if (this.handshake.awaitingAnswer) {
        this.handshake.repeat();
      }
    } else {
      this.recover(online);
      this.notePath();
      await this.watchClosely();
    }
  }

  close(): void {
    this.senders?.stop();
    this.handshake.close();
  }

  /** Each side grades what it receives: it waits longer for that, and the other repeats it. */
  private guardSpeech(): void {
    const { grade, meter, handshake } = this;
    grade.tick(meter.lastingLoss);
    const [speech] = handshake.connection.getReceivers();
    if (speech) {
      speech.jitterBufferTarget = grade.waitMs(meter.roundTripMs);
    }
    handshake.repeatSpeech(this.status.line !== 'clean');
  }

  private recover(online: boolean): void {
    const remedy = this.watchdog.silentTick();
    if (this.path !== 'connected') {
      this.meter.forget();
      this.senders?.update();
    }
    if (this.path !== 'connecting' || remedy) {
      this.options.onStall();
    }
    if (!remedy || !online) {
      return;
    }
    // The evidence is fullest just before the next attempt clears it.
    if (this.path === 'failed' && (!this.failure || remedy !== 'repeat')) {
      this.failure = this.diagnose();
    }
    this.handshake[remedy]();
  }

  /** Looks for the path's return between ticks, since no event tells of it. */
  private async watchClosely(): Promise<void> {
    const { meter, handshake } = this;
    for (
      let waited = CLOSE_WATCH_MS;
      waited < TICK_MS && this.path === 'reconnecting';
      waited += CLOSE_WATCH_MS
    ) {
      await new Promise(resolve => setTimeout(resolve, CLOSE_WATCH_MS));
      if (meter.hasNews(await handshake.connection.getStats())) {
        this.hear();
      }
    }
  }

  private diagnose(): FailureCause {
    const { connection, localCandidates, remoteCandidates } = this.handshake;
    const cause = diagnose({
      ice: this.options.ice(),
      replied: connection.remoteDescription !== null,
      localCandidates: localCandidates.map(({ candidate }) => candidate),
      remoteCandidates: [...remoteCandidates],
    });
    if (cause !== this.failure) {
      this.options.log(`cannot connect: ${cause}`);
    }
    return cause;
  }

  private notePath(): void {
    if (this.path !== this.loggedPath) {
      this.loggedPath = this.path;
      this.options.log(this.path);
    }
    if (this.path !== 'failed') {
      this.failure = null;
    }
  }

  private adopt(connection: RTCPeerConnection): void {
    this.senders?.stop();
    this.senders = null;
    this.tracks = NO_TRACKS;
    this.meter = new PathMeter();
    this.watchdog.restarted();
    this.measuring = false;
    this.channel.openOn(connection);
    connection.onconnectionstatechange = () => {
      if (connection.connectionState === 'connected') {
        this.hear();
      }
    };
  }

  private hear(): void {
    this.watchdog.heard();
    this.notePath();
    this.senders?.update();
    this.options.onChange();
  }

  private startSending(): void {
    if (this.senders) {
      return;
    }
    const { connection } = this.handshake;
    const transceivers = connection.getTransceivers();
    const [microphone = null, camera = null, screen = null] = transceivers.map(
      ({ receiver }) => receiver.track,
    );
    this.tracks = { microphone, camera, screen };
    this.senders = new Senders(
      transceivers.map(({ sender }) => sender),
      () => ({
        ...this.options.outgoing(),
        connected: connection.connectionState === 'connected',
        // Video sent into an outage only piles up. Resumed, it opens with a key frame,
        // which the receiver would ask for only every 3 s.
        wants: this.path === 'reconnecting' ? NOTHING : this.status.wants,
        line: this.status.line,
      }),
      this.options.log,
      this.options.onChange,
    );
    this.senders.update();
    this.options.onChange();
  }
}
