import {
  idleMediaState,
  type MediaState,
  type Tile,
} from '../../protocol/media';
import type { MediaRoomEvents } from './MediaRoom';

type Listeners = {
  [Name in keyof MediaRoomEvents]: Set<(data: MediaRoomEvents[Name]) => void>;
};

const missingFrom = (others: Tile[], tiles: Tile[]): Tile[] =>
  tiles.filter(tile => !others.some(({ id }) => id === tile.id));

/** A room's state, and the events that its changes raise. */
export class RoomEvents {
  state: MediaState = idleMediaState;
  private readonly listeners: Listeners = {
    change: new Set(),
    'participant.joined': new Set(),
    'participant.left': new Set(),
    tap: new Set(),
    point: new Set(),
    photo: new Set(),
    log: new Set(),
  };

  on<Name extends keyof MediaRoomEvents>(
    name: Name,
    listener: (data: MediaRoomEvents[Name]) => void,
  ): () => void {
    this.listeners[name].add(listener);
    return () => {
      this.listeners[name].delete(listener);
    };
  }

  emit<Name extends keyof MediaRoomEvents>(
    name: Name,
    data: MediaRoomEvents[Name],
  ): void {
    this.listeners[name].forEach(listener => listener(data));
  }

  update(change: Partial<MediaState>): void {
    const before = this.state.tiles;
    this.state = { ...this.state, ...change };
    this.emit('change', this.state);
    for (const tile of missingFrom(before, this.state.tiles)) {
      this.emit('participant.joined', tile);
    }
    for (const tile of missingFrom(this.state.tiles, before)) {
      this.emit('participant.left', tile);
    }
  }
}
