import type { CobrowseState, Viewing } from '../../protocol/cobrowse';
import {
  type Chunk,
  type ViewerCommand,
  ViewerMessage,
} from '../../protocol/cobrowse/mirror';
import type {
  MirrorClient,
  ViewerSurface,
} from '../../protocol/cobrowse/surface';
import type { Connection } from '../connection';
import { messageReader } from './messageReader';
import type { SharedPlace } from './sharedPlace';

const ASK_AGAIN_MS = 3000;

type Owner = {
  connection: Connection;
  sharedPlace: SharedPlace;
  changed(): void;
};

/** This person's mirror of a page that someone else hosts. */
export class MirroredPage implements MirrorClient {
  private readonly owner: Owner;
  private readonly read = messageReader(ViewerMessage);
  /** Null unless someone else hosts a page that may be seen. */
  private state: CobrowseState | null = null;
  private surface: ViewerSurface | null = null;
  private ready = false;
  /** The stream that is arriving, and the one that is on the screen and in step. */
  private arriving: string | null = null;
  private drawn: string | null = null;
  private askTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(owner: Owner) {
    this.owner = owner;
  }

  get viewing(): Viewing {
    if (!this.surface) {
      return 'away';
    }
    return this.drawn && this.drawn === this.arriving ? 'following' : 'loading';
  }

  attach(surface: ViewerSurface | null): void {
    clearTimeout(this.askTimer);
    this.surface = surface;
    this.ready = false;
    this.drawn = null;
    this.owner.changed();
  }

  update(state: CobrowseState | null): void {
    const before = this.state;
    this.state = state;
    // The last page stays on the screen while the next one loads, and is no longer the shared one.
    if (state?.load !== before?.load && state?.document !== before?.document) {
      this.drawn = null;
    }
  }

  command(command: ViewerCommand): void {
    if (this.ready) {
      this.surface?.post(JSON.stringify(command));
    }
  }

  draw(chunk: Chunk): void {
    if (chunk.kind === 'snapshot') {
      clearTimeout(this.askTimer);
      this.arriving = chunk.stream;
    }
    this.command({ type: 'chunk', chunk });
    this.owner.changed();
  }

  /** Asks for a snapshot, until one comes. */
  catchUp(): void {
    clearTimeout(this.askTimer);
    if (this.ready && this.state) {
      this.owner.connection.send('cobrowse.behind', {});
      this.askTimer = setTimeout(() => this.catchUp(), ASK_AGAIN_MS);
    }
  }

  receive(data: unknown): void {
    const message = this.read(data);
    const { state, surface, owner } = this;
    if (!message || !state || !surface) {
      return;
    }
    if (message.type === 'ready') {
      this.ready = true;
      this.drawn = null;
      this.command({
        type: 'start',
        assetBase: state.assetBase,
        labels: surface.labels,
      });
      owner.sharedPlace.show();
      this.catchUp();
    } else if (message.type === 'drawn') {
      this.drawn = message.stream;
    } else if (message.type === 'behind') {
      this.drawn = null;
      this.catchUp();
    } else if (message.type === 'move') {
      owner.sharedPlace.moved(message.move);
    } else {
      owner.connection.send('cobrowse.input', [state.turn, message.input]);
    }
    owner.changed();
  }
}
