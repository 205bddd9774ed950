import type { IceConfig } from '../../protocol/rooms';
import { TaskQueue } from '../TaskQueue';
import { configure } from './configure';
import type { HandshakeSignal } from './messages';
import { tuneRemoteSdp } from './sdp';

export type HandshakeOptions = {
  /** Exactly one of each pair makes the offers, so they never collide. */
  offers: boolean;
  ice(): IceConfig;
  /** Resolves to false if the server did not reply. */
  renewIce(): Promise<boolean>;
  send(signal: HandshakeSignal): void;
  log(line: string): void;
  /** A new connection, which replaces any before it. */
  onConnection(connection: RTCPeerConnection): void;
  onNegotiated(): void;
};

/** Microphone, camera and screen, in this order. Tracks come and go without renegotiation. */
const TRANSCEIVERS = ['audio', 'video', 'video'];

const randomId = (): string => Math.random().toString(36).slice(2);

/** Negotiates one RTCPeerConnection over signalling that may lose or repeat anything. */
export class Handshake {
  connection!: RTCPeerConnection;
  localCandidates: RTCIceCandidateInit[] = [];
  readonly remoteCandidates = new Set<string | undefined>();
  private readonly instance = randomId();
  private readonly queue: TaskQueue;
  private connectionId: string | null = null;
  private answeredBy: string | null = null;
  private round = 0;
  private remote: { type: RTCSdpType; sdp: string } | null = null;
  private repeatingSpeech = false;

  constructor(private readonly options: HandshakeOptions) {
    this.queue = new TaskQueue(name =>
      options.log(`handshake failed: ${name}`),
    );
    this.createConnection();
    this.queue.add(() => (options.offers ? this.offer() : this.sendState()));
  }

  get awaitingAnswer(): boolean {
    return this.connection.signalingState === 'have-local-offer';
  }

  receive(signal: HandshakeSignal): void {
    this.queue.add(() =>
      this.options.offers
        ? this.hearAnswerer(signal)
        : this.hearOfferer(signal),
    );
  }

  /** Says everything again, in case it was lost. */
  repeat(): void {
    this.queue.add(() => this.sendState());
  }

  /** Looks for a new path, and keeps the connection. */
  restartIce(): void {
    this.queue.add(() =>
      this.options.offers
        ? this.offerRestart()
        : this.sendState({ restart: true }),
    );
  }

  /** Makes a new connection. The answerer follows when the new offer arrives. */
  startOver(): void {
    this.queue.add(() =>
      this.options.offers
        ? this.offerAfresh()
        : this.sendState({ afresh: true }),
    );
  }

  /** Changes only how this side sends, so the peer need not hear of it. */
  repeatSpeech(on: boolean): void {
    if (on !== this.repeatingSpeech) {
      this.repeatingSpeech = on;
      this.options.log(on ? 'repeating speech' : 'no longer repeating speech');
      this.queue.add(() => this.describeAgain());
    }
  }

  close(): void {
    this.queue.stop();
    this.connection.close();
  }

  private createConnection(): void {
    this.connection?.close();
    this.connection = configure(
      this.options.ice(),
      configuration => new RTCPeerConnection(configuration),
    );
    this.connection.onicecandidate = ({ candidate }) => {
      if (candidate?.candidate) {
        this.localCandidates.push(candidate.toJSON());
        this.queue.add(() => this.sendState({ sdp: undefined }));
      }
    };
    this.answeredBy = null;
    this.remote = null;
    this.round = 0;
    if (this.options.offers) {
      this.connectionId = randomId();
      TRANSCEIVERS.forEach(kind => this.connection.addTransceiver(kind));
    }
    this.options.onConnection(this.connection);
  }

  private async renewCredentials(): Promise<boolean> {
    const renewed = await this.options.renewIce();
    configure(this.options.ice(), configuration =>
      this.connection.setConfiguration(configuration),
    );
    return renewed;
  }

  private beginRound(round: number): void {
    this.round = round;
    this.localCandidates = [];
    this.remoteCandidates.clear();
  }

  private async offer(options?: RTCOfferOptions): Promise<void> {
    const offer = await this.connection.createOffer(options);
    this.beginRound(this.round + 1);
    await this.connection.setLocalDescription(offer);
    this.sendState();
  }

  private async offerRestart(): Promise<void> {
    // With a dead socket the offer would reach nobody, and only disturb the old path.
    if (await this.renewCredentials()) {
      this.options.log('restarting ICE');
      await this.offer({ iceRestart: true });
    }
  }

  private offerAfresh(): Promise<void> {
    this.options.log('starting over');
    this.createConnection();
    return this.offer();
  }

  private async hearAnswerer(signal: HandshakeSignal): Promise<void> {
    const reloaded = this.answeredBy && signal.by !== this.answeredBy;
    if (
      reloaded ||
      (signal.afresh && signal.connection === this.connectionId)
    ) {
      return this.offerAfresh();
    }
    if (!this.isCurrent(signal)) {
      // They lack the latest offer, or it is still on its way.
      return signal.connection === null || signal.restart
        ? this.sendState()
        : undefined;
    }
    if (signal.sdp && this.awaitingAnswer) {
      this.answeredBy = signal.by;
      await this.describeRemote('answer', signal.sdp);
      this.options.onNegotiated();
    }
    if (signal.restart) {
      await this.offerRestart();
    } else if (!this.awaitingAnswer) {
      this.addCandidates(signal);
    }
  }

  private async hearOfferer(signal: HandshakeSignal): Promise<void> {
    const isNew =
      signal.connection !== this.connectionId || signal.round > this.round;
    if (signal.sdp && isNew) {
      await this.answer(signal, signal.sdp);
    }
    if (this.isCurrent(signal)) {
      if (signal.sdp) {
        this.sendState();
      }
      this.addCandidates(signal);
    }
  }

  private async answer(signal: HandshakeSignal, sdp: string): Promise<void> {
    if (signal.connection === this.connectionId) {
      await this.renewCredentials();
    } else if (this.connectionId) {
      this.createConnection();
    }
    this.connectionId = signal.connection;
    await this.describeRemote('offer', sdp);
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    this.beginRound(signal.round);
    await this.connection.setLocalDescription();
    this.options.onNegotiated();
  }

  private describeRemote(type: RTCSdpType, sdp: string): Promise<void> {
    this.remote = { type, sdp };
    return this.connection.setRemoteDescription({
      type,
      sdp: tuneRemoteSdp(sdp, this.repeatingSpeech),
    });
  }

  /** Replays the last round here alone, since `setParameters` accepts RED and then ignores it. */
  private async describeAgain(): Promise<void> {
    const { remote, connection } = this;
    if (remote?.type === 'offer') {
      await this.describeRemote('offer', remote.sdp);
      await connection.setLocalDescription();
    } else if (remote && !this.awaitingAnswer) {
      await connection.setLocalDescription();
      await this.describeRemote('answer', remote.sdp);
    }
  }

  private isCurrent({ connection, round }: HandshakeSignal): boolean {
    return connection === this.connectionId && round === this.round;
  }

  private addCandidates({ candidates }: HandshakeSignal): void {
    for (const candidate of candidates) {
      if (!this.remoteCandidates.has(candidate.candidate)) {
        this.remoteCandidates.add(candidate.candidate);
        // One gathered just before a restart is refused, and the rest still serve.
        this.connection.addIceCandidate(candidate).catch(() => {});
      }
    }
  }

  private sendState(overrides?: Partial<HandshakeSignal>): void {
    this.options.send({
      by: this.instance,
      connection: this.connectionId,
      round: this.round,
      sdp: this.connection.localDescription?.sdp,
      candidates: [...this.localCandidates],
      ...overrides,
    });
  }
}
