import { Connection } from '../../client/connection';
import { applyStateEvent, emptyDeskState } from '../../client/deskState';
import { codeOf, isTransient } from '../../client/refusals';
import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import { request } from '../http';
import { sayLeft } from './sayLeft';
import { endingOf, isLosingSeat, type VisitState } from './state';

const fresh: VisitState = {
  desk: emptyDeskState,
  link: { status: 'connecting' },
  place: null,
  ownEnding: null,
};

/** One customer's or guest's connection to the server, from the queue to the ending. */
export class VisitClient {
  readonly connection: Connection;
  readonly pass: VisitorPass;
  state = fresh;
  private readonly onChange: (state: VisitState) => void;
  private giveUpTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(pass: VisitorPass, onChange: (state: VisitState) => void) {
    this.pass = pass;
    this.onChange = onChange;
    this.connection = new Connection({
      url: location.origin,
      token: async () => pass.token,
      onState: event => {
        const desk = applyStateEvent(this.state.desk, event);
        const place = desk.visit?.waiting ? this.state.place : null;
        this.update({ desk, place });
        if (desk.visit?.ending) {
          // Once the event is handled. Reconnect then starts from a new socket.
          queueMicrotask(() => this.connection.close());
        }
      },
      onConnectionState: link => this.update({ link }),
    });
    this.connection.on('queue.place', place => this.update({ place }));
  }

  open(): void {
    this.update(fresh);
    this.connection.open();
  }

  /** Hangs up at once, online or not. */
  leave(): void {
    this.update({ ownEnding: this.state.desk.seat ? 'left' : 'left_queue' });
    // Closing first would show the others a dropped connection.
    sayLeft(this.pass, () => this.connection.close());
  }

  /** Gives the wait up, once the server has the address. */
  async askForCallBack(callAddress: string): Promise<void> {
    const { id, token } = this.pass;
    await request('POST', `/requests/${id}/callback`, {
      token,
      body: { callAddress },
    });
    this.update({ ownEnding: 'callback' });
    this.connection.close();
  }

  /** Goes back to the call if it goes on, and otherwise to the queue. */
  async resume(): Promise<void> {
    if (endingOf(this.state) !== 'elsewhere') {
      const { id, token } = this.pass;
      await request('POST', `/requests/${id}/reconnect`, { token }).catch(
        (error: unknown) => {
          // After any other refusal, the snapshot tells how things stand.
          if (isTransient(error) || codeOf(error) === 'session_full') {
            throw error;
          }
        },
      );
    }
    this.open();
  }

  private update(change: Partial<VisitState>): void {
    this.state = { ...this.state, ...change };
    this.watchOutage();
    this.onChange(this.state);
  }

  /** The server frees a seat after its grace, so the page stops promising the call then too. */
  private watchOutage(): void {
    if (isLosingSeat(this.state)) {
      this.giveUpTimer ??= setTimeout(() => {
        this.connection.close();
        this.update({ ownEnding: 'connection_lost' });
      }, periods.seatGrace);
    } else {
      clearTimeout(this.giveUpTimer);
      this.giveUpTimer = undefined;
    }
  }
}
