import type { Seat } from '../protocol/events';
import type { Participant } from '../protocol/sessions';
import type { Spotlight, Subject } from '../protocol/spotlight';
import { CallStore, type ServerConnection } from './callStore';

type SpotlightState = {
  /** Changes each time that the subject is put in front of everyone. Null while another is. */
  cue: number | null;
  seenBy: string[];
};

/** Tells one subject's panel when to come forward, and the others whether it has. */
export class CallSpotlight extends CallStore<SpotlightState> {
  private readonly subject: Subject;
  private rev = -1;
  private seen = false;
  private sharingScreen = false;

  constructor(server: ServerConnection, seat: Seat, subject: Subject) {
    super(server, seat, { cue: null, seenBy: [] });
    this.subject = subject;
  }

  /** The others who do not have the subject in front of them. */
  lookingAway(participants: Participant[]): Participant[] {
    return participants.filter(
      ({ id, connected }) =>
        id !== this.selfId && !(connected && this.state.seenBy.includes(id)),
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
    // A reload ends a screen share without a word.
    if (spotlight.presenterId === this.selfId && !this.sharingScreen) {
      await this.server.ask('spotlight.screen', { sharing: false });
    }
  }

  private receive({ sessionId, rev, subject, since, seenBy }: Spotlight): void {
    if (sessionId !== this.sessionId || rev < this.rev) {
      return;
    }
    this.rev = rev;
    const isOurs = subject === this.subject;
    this.update({ cue: isOurs ? since : null, seenBy: isOurs ? seenBy : [] });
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
