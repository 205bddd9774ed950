import type { Quality, Signalling, Tile } from '../protocol/media';
import { mayReceive } from '../protocol/places';
import type { IceConfig, IncomingSignal, Peer, Room } from '../protocol/rooms';
import { ActiveSpeaker } from './ActiveSpeaker';
import type { FailureCause } from './peer/diagnose';
import type { Size, VideoSource } from './peer/messages';
import { NO_TRACKS, type Outgoing, PeerLink } from './peer/PeerLink';
import type { Tracks } from './peer/Senders';
import { TICK_MS } from './peer/Watchdog';
import { attribute, isBad } from './quality';
import { ServerEcho } from './ServerEcho';

/** A tile with what it takes to draw it. */
export type Person = {
  tile: Tile;
  tracks: Tracks;
  failure: FailureCause | null;
  /** The ids of the others whom this person says they cannot reach. */
  cutOffFrom: string[];
};

export type MeshView = {
  people: Person[];
  withheldFrom: string[];
  speakerId: string | null;
  talkingIds: string[];
  quality: Quality;
};

export type MeshOptions = {
  /** Null while the socket is down. */
  signalling(): Signalling | null;
  capture(): {
    tracks: Tracks;
    status: Omit<Outgoing['status'], 'echoMs' | 'cutOffFrom'>;
  };
  log(line: string): void;
  onChange(): void;
};

const RENEWAL_PATIENCE_MS = 1500;
/** All that someone who may not see or hear this side learns of its devices. */
const UNTOLD = {
  muted: false,
  camera: 'on',
  sharingScreen: false,
} as const;

/** One room: a link to each of the others, all closed together. */
export class Mesh {
  private readonly links = new Map<string, PeerLink>();
  private readonly speaker = new ActiveSpeaker();
  private readonly echo = new ServerEcho(data =>
    this.send(this.room.selfId, data),
  );
  private readonly timer = setInterval(() => this.tick(), TICK_MS);
  private ice: IceConfig;
  private renewal: Promise<boolean> | null = null;
  private linksMade = 0;

  constructor(private room: Room, private readonly options: MeshOptions) {
    this.ice = room.ice;
  }

  get view(): MeshView {
    const seated = this.seated.flatMap(peer => {
      const link = this.links.get(peer.id);
      return link ? [{ peer, link }] : [];
    });
    const { own, others } = attribute(
      seated.map(({ peer, link }) => ({
        id: peer.id,
        quality: link.quality,
        echoMs: link.status.echoMs,
      })),
      this.echo.meanMs,
    );
    return {
      people: seated.map(({ peer, link }) =>
        personOf(peer, link, !this.plays(peer), others[peer.id]),
      ),
      withheldFrom: seated
        .filter(({ peer, link }) => !this.sendsTo(peer.id) && link.withholding)
        .map(({ peer }) => peer.id),
      speakerId: this.speaker.id,
      talkingIds: seated
        .map(({ peer }) => peer.id)
        .filter(id => this.speaker.isTalking(id)),
      quality: own,
    };
  }

  isFor({ name, selfId }: Room): boolean {
    return name === this.room.name && selfId === this.room.selfId;
  }

  setRoom(room: Room): void {
    if (JSON.stringify(room.ice) !== JSON.stringify(this.room.ice)) {
      this.ice = room.ice;
    }
    const absent = this.room.peers.filter(({ connected }) => !connected);
    this.room = room;
    const ids = room.peers.map(({ id }) => id);
    for (const [id, link] of this.links) {
      if (!ids.includes(id)) {
        link.close();
        this.links.delete(id);
      }
    }
    for (const peer of room.peers) {
      if (!this.links.has(peer.id)) {
        this.links.set(peer.id, this.linkTo(peer));
      } else if (peer.connected && absent.some(({ id }) => id === peer.id)) {
        this.links.get(peer.id)?.greet();
      }
    }
    this.speaker.keepAmong([...this.levels().keys()]);
    this.update();
  }

  receive({ room, from, data }: IncomingSignal): void {
    if (room !== this.room.name) {
      return;
    }
    if (from === this.room.selfId) {
      this.echo.receive(data);
    } else {
      this.links.get(from)?.receive(data);
    }
  }

  want(id: string, source: VideoSource, size: Size): void {
    this.links.get(id)?.want(source, size);
  }

  /** Call when what is captured has changed. */
  update(): void {
    this.links.forEach(link => link.update());
  }

  resume(): void {
    this.renewal = null;
    this.room.peers.forEach(({ id, connected }) =>
      this.links.get(id)?.resume(connected),
    );
  }

  close(): void {
    clearInterval(this.timer);
    this.links.forEach(link => link.close());
    this.links.clear();
  }

  /** Nobody is shown, and so nothing is played, until the server has confirmed both seats. */
  private get seated(): Peer[] {
    const { place, peers } = this.room;
    return place === 'ringing'
      ? []
      : peers.filter(peer => peer.place !== 'ringing');
  }

  private unreachable(): string[] {
    return this.seated
      .filter(
        ({ id, connected }) =>
          connected && this.links.get(id)?.path === 'failed',
      )
      .map(({ id }) => id);
  }

  private sendsTo(id: string): boolean {
    const peer = this.room.peers.find(each => each.id === id);
    return peer !== undefined && mayReceive(peer, 'live', this.room.place);
  }

  /** An altered peer may send what it should not. */
  private plays({ place }: Peer): boolean {
    return mayReceive(this.room, 'live', place);
  }

  /** The loudness of those who are heard. With nobody to hear, anyone may be drawn large. */
  private levels(): Map<string, number> {
    const heard = this.seated.filter(peer => this.plays(peer));
    return new Map(
      heard.length > 0
        ? heard.map(({ id }) => [id, this.links.get(id)?.level ?? 0])
        : this.seated.map(({ id }) => [id, 0]),
    );
  }

  private linkTo({ id, kind }: Peer): PeerLink {
    const label = `${kind} ${++this.linksMade}`;
    return new PeerLink({
      offers: this.room.selfId < id,
      firstSize: this.room.peers.length > 1 ? 'thumbnail' : 'large',
      ice: () => this.ice,
      renewIce: () => (this.renewal ??= this.renewIce()),
      send: signal => this.send(id, signal),
      outgoing: () => {
        const { tracks, status } = this.options.capture();
        const live = this.sendsTo(id);
        return {
          live,
          tracks,
          status: {
            ...(live ? status : UNTOLD),
            echoMs: this.echo.meanMs,
            cutOffFrom: live ? this.unreachable() : [],
          },
        };
      },
      log: line => this.options.log(`${label}: ${line}`),
      onStall: () => this.options.signalling()?.probe(),
      onChange: this.options.onChange,
    });
  }

  private send(to: string, data: Record<string, unknown>): void {
    this.options.signalling()?.send({ room: this.room.name, to, data });
  }

  private async renewIce(): Promise<boolean> {
    const renewed = await Promise.race([
      this.options
        .signalling()
        ?.renewIce()
        .catch(() => null),
      new Promise<null>(resolve =>
        setTimeout(resolve, RENEWAL_PATIENCE_MS, null),
      ),
    ]);
    this.ice = renewed ?? this.ice;
    this.renewal = null;
    return Boolean(renewed);
  }

  private tick(): void {
    const online = this.options.signalling() !== null;
    const links = [...this.links];
    this.speaker.tick(this.levels());
    this.echo.tick(online && links.some(([, link]) => isBad(link.quality)));
    // A connection that closes meanwhile refuses to give statistics.
    Promise.allSettled(links.map(([, link]) => link.tick(online))).then(
      this.options.onChange,
    );
  }
}

function personOf(
  { id, displayName, kind, connected }: Peer,
  link: PeerLink,
  apart: boolean,
  quality: Quality = 'unknown',
): Person {
  const { muted, camera, sharingScreen } = apart ? UNTOLD : link.status;
  // Media does not need the socket, so a lost one matters only once the path is lost too.
  const path =
    connected || link.path === 'connected' ? link.path : 'reconnecting';
  return {
    tile: {
      id,
      displayName,
      kind,
      path,
      muted,
      camera,
      sharingScreen,
      quality,
      apart,
    },
    tracks: apart ? NO_TRACKS : link.tracks,
    failure: path === 'failed' ? link.failure : null,
    cutOffFrom: path === 'connected' && !apart ? link.status.cutOffFrom : [],
  };
}
