import { idleMediaState, type Signalling, type Tile } from '../protocol/media';
import type { Room } from '../protocol/rooms';
import { type FromStage, STAGE_VERSION } from '../protocol/stage';
import { StageRoom } from '../src/media/StageRoom';

const ice = { iceServers: [], iceTransportPolicy: 'all' as const };
const room: Room = {
  name: 'room',
  selfId: 'me',
  peers: [],
  place: 'main',
  ice,
};

function bridge() {
  const media = new StageRoom();
  const posted: any[] = [];
  const say = (message: FromStage) =>
    media.receive(JSON.stringify(message), json =>
      posted.push(JSON.parse(json)),
    );
  return {
    media,
    posted,
    say,
    load: (version = STAGE_VERSION) => say({ type: 'ready', version }),
  };
}

test('a stage that loads late, or again, joins muted; the next call starts unmuted', () => {
  const { media, posted, load } = bridge();
  media.join(room);
  media.mute(true);
  load();
  media.detach('renderer died');
  load();
  media.leave();
  expect(posted.map(({ wishes }) => [wishes.room, wishes.muted])).toEqual([
    [room, true],
    [room, true],
    [null, false],
  ]);
});

test('a stage of another version is told nothing, and the older side is named', () => {
  const { media, posted, load } = bridge();
  expect(load(STAGE_VERSION + 1)).toBe('appOutdated');
  expect(load(STAGE_VERSION - 1)).toBe('serverOutdated');
  media.join(room);
  expect(posted).toEqual([]);
});

test('tiles raise participant events, and a late report does not undo Mute', () => {
  const { media, say, load } = bridge();
  const events: string[] = [];
  media.on('participant.joined', ({ id }) => events.push(`+${id}`));
  media.on('participant.left', ({ id }) => events.push(`-${id}`));
  load();
  media.mute(true);
  for (const ids of [['a'], ['a', 'b'], ['b']]) {
    say({
      type: 'state',
      state: { ...idleMediaState, tiles: ids.map(id => ({ id } as Tile)) },
    });
  }
  expect(events).toEqual(['+a', '+b', '-a']);
  expect(media.state.muted).toBe(true);
});

test('the stage hears back when credentials cannot be renewed', async () => {
  const { media, posted, say, load } = bridge();
  const signalling = {
    renewIce: () => Promise.reject(new Error('offline')),
    listen: () => () => {},
  };
  media.signalThrough(signalling as unknown as Signalling);
  load();
  say({ type: 'renewIce' });
  await new Promise(setImmediate);
  expect(posted.at(-1)).toEqual({ type: 'ice', ice: null });
});
