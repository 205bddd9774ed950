import type { Seat } from '../protocol/events';
import type { Tile } from '../protocol/media';
import type { Participant } from '../protocol/sessions';
import type { Spotlight, Subject } from '../protocol/spotlight';
import { CallStore, type ServerConnection } from './callStore';

type SpotlightState = {
  /** Changes each time that the subject is put in front of everyone. Null while another is. */
  cue: number | null;
  /** Whose screen it is, while the subject is a screen. */
  presenterId: string | null;
  seenBy: string[];
};

const ELSEWHERE: SpotlightState = { cue: null, presenterId: null, seenBy: [] };

/** Tells one subject's panel when to come forward, and the others whether it has. */
export class CallSpotlight extends CallStore<SpotlightState> {
  private readonly subject: Subject;
  private rev = -1;
  private seen = false;
  private sharingScreen = false;

  constructor(server: ServerConnection, seat: Seat, subject: Subject) {
    super(server, seat, ELSEWHERE);
    this.subject = subject;
  }

  /** The others who do not have the subject in front of them. */
  lookingAway(participants: Participant[]): Participant[] {
    return participants.filter(
      ({ id, connected }) =>
        id !== this.selfId && !(connected && this.state.seenBy.includes(id)),
    );
  }

  /** Whether the screen that everyone is to look at has reached this person. */
  isWatching(tiles: Tile[]): boolean {
    return tiles.some(
      ({ id, sharingScreen }) => sharingScreen && id === this.state.presenterId,
    );
  }

  setSeen(seen: boolean): void {
    if (seen !== this.seen) {
      this.seen = seen;
      this.reportSeen();
    }
  }

  setSharingScreen(sharing: boolean): void {
    if (sharing !== this.sharingScreen) {
      this.sharingScreen = sharing;
      this.server
        .ask('spotlight.screen', { sharing })
        .catch(error => this.retryLater(error));
    }
  }

  protected listen(): (() => void)[] {
    return [this.server.on('spotlight', spotlight => this.receive(spotlight))];
  }

  protected async catchUp(): Promise<void> {
    const spotlight = await this.server.ask('spotlight.sync', {});
    this.receive(spotlight);
    const { sharingScreen: sharing } = this;
    // A reload ends a screen share without a word, and a lost socket ends only its spotlight.
    const isMistaken = sharing
      ? spotlight.subject === 'faces'
      : this.state.presenterId === this.selfId;
    if (isMistaken) {
      await this.server.ask('spotlight.screen', { sharing });
    }
  }

  private receive(spotlight: Spotlight): void {
    const { sessionId, rev, subject, since, presenterId, seenBy } = spotlight;
    if (sessionId !== this.sessionId || rev < this.rev) {
      return;
    }
    this.rev = rev;
    const isOurs = subject === this.subject;
    this.update(isOurs ? { cue: since, presenterId, seenBy } : ELSEWHERE);
    if (seenBy.includes(this.selfId) !== this.seen) {
      this.reportSeen();
    }
  }

  private reportSeen(): void {
    const { cue: since } = this.state;
    if (since !== null) {
      this.server
        .ask('spotlight.seen', { since, seen: this.seen })
        .catch(error => this.retryLater(error));
    }
  }
}
