import { roomOf } from '../../../client/deskState';
import { mayReceive } from '../../../protocol/places';
import type { Db } from '../../base/db/open';
import type { TestClient } from '../../testing/client';

const readSeats = (db: Db) =>
  db.selectFrom('seats').selectAll().where('leftAt', 'is', null).execute();

/** Going back to the faces tells nobody anything. */
const isContent = ({ name, data }) =>
  /^(chat|share\.item|share\.page|cobrowse\.state)$/.test(name) ||
  (name === 'spotlight' && data.subject !== 'faces');

/**
 * Call before someone says or shows something. The result, called afterwards, lists whatever reached
 * a person who may not receive it, and each chat message that failed to reach one who may.
 */
export async function listenIn(db: Db, clients: TestClient[], by: TestClient) {
  const seats = await readSeats(db);
  const seatOf = ({ id }) => seats.find(({ userId }) => userId === id);
  const heard = new Map(clients.map(each => [each, each.events.length]));
  const sender = seatOf(by);

  return (chat?: { aside?: boolean }) => {
    const chosen = chat?.aside ? 'aside' : 'main';
    const from = chat?.aside === undefined ? sender?.place : chosen;
    return clients.flatMap(client => {
      const seat = seatOf(client);
      const may = (traffic: 'live' | 'message') =>
        !!seat &&
        seat.sessionId === sender?.sessionId &&
        mayReceive(seat, traffic, from!);
      const names = client.events
        .slice(heard.get(client))
        .filter(isContent)
        .map(({ name }) => name);
      const isOwed = chat && client.socket!.connected && may('message');
      return [
        ...names
          .filter(
            name => !may(name.startsWith('cobrowse') ? 'live' : 'message'),
          )
          .map(name => `${name} from ${from} reached ${seat?.place}`),
        ...(isOwed && !names.includes('chat') ? ['chat went missing'] : []),
      ];
    });
  };
}

/** What each connected device would send and play, and its chat history, against the seats. */
export async function leaksAmong(db: Db, clients: TestClient[]) {
  const seats = await readSeats(db);
  const leaks: string[] = [];
  for (const client of clients.filter(({ socket }) => socket!.connected)) {
    const seat = seats.find(({ userId }) => userId === client.id);
    const room = roomOf(client.state)!;
    if (!seat) {
      if (room && room.place !== 'ringing') {
        leaks.push('a device without a seat takes itself to have one');
      }
      continue;
    }
    const misplaced = [
      { id: room.selfId, place: room.place },
      ...room.peers,
    ].some(
      ({ id, place }) =>
        (seats.find(each => each.id === id)?.place ?? 'ringing') !== place,
    );
    if (misplaced) {
      leaks.push('a device has someone in the wrong place');
    }
    if (seat.kind !== 'agent' && seat.place === 'main') {
      const { sessionId } = seat;
      const { data } = await client.ask('chat.sync', { sessionId });
      if (data.some(({ aside }) => aside)) {
        leaks.push('a history holds what was written aside');
      }
    }
  }
  return leaks;
}
