import type { IncomingMessage, Server as HttpServer } from 'node:http';
import proxyAddress from '@fastify/proxy-addr';
import { Server, type Socket } from 'socket.io';
import type { BaseConfig } from '../config';
import { assertOwnOrigin } from '../http/origin';
import { resolveAddress } from '../http/proxy';
import { RATE_WINDOW_SECONDS, type Rates } from '../http/rates';
import type { DeskServer } from './hub';

export const MAX_MESSAGE_BYTES = 128 * 1024;
/** A handshake, and the answers to pings while it is judged. */
export const MAX_UNIDENTIFIED_PACKETS = 5;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
/** Commands past the rate are refused. At this multiple of it, even refusing costs too much. */
const FLOOD_FACTOR = 2;
/** A large message counts as one for each of these, since it costs that much more to read. */
const BYTES_PER_MESSAGE = 4096;

type Connection = Socket['conn'];
type Packet = { data?: { length?: number } };

export function addressOf(
  request: IncomingMessage,
  { trustedProxies }: BaseConfig,
): string {
  return proxyAddress(request, trustedProxies);
}

/**
 * Counted below Socket.IO, so that repeated handshakes and stray acknowledgements count too,
 * and for each person, so that reconnecting gives no fresh allowance.
 */
function dropWhenFlooding(
  io: DeskServer,
  { commandsPerSecond }: BaseConfig,
  rates: Rates,
): void {
  const limit = commandsPerSecond * RATE_WINDOW_SECONDS * FLOOD_FACTOR;
  const people = new WeakMap<Connection, string>();
  io.on('connection', socket => {
    people.set(socket.conn, socket.data.principal.id);
    socket.on('disconnect', () => people.delete(socket.conn));
  });
  io.engine.on('connection', (connection: Connection) => {
    let unidentified = 0;
    connection.on('packet', ({ data }: Packet) => {
      const person = people.get(connection);
      const points = 1 + Math.floor((data?.length ?? 0) / BYTES_PER_MESSAGE);
      const isFlooding = person
        ? rates.add(`packets ${person}`, points) > limit
        : ++unidentified > MAX_UNIDENTIFIED_PACKETS;
      if (isFlooding) {
        cut(connection);
      }
    });
  });
}

/** A client that has stopped reading would otherwise have all of its events kept in memory. */
function dropWhenStalled(connection: Connection): void {
  let unsent = 0;
  connection.on('drain', () => {
    unsent = 0;
  });
  connection.on('packetCreate', ({ data }: Packet) => {
    unsent += data?.length ?? 0;
    if (unsent > MAX_UNSENT_BYTES) {
      cut(connection);
    }
  });
}

/** A polite close waits half a minute for the other side, and reads all the while. */
function cut(connection: Connection): void {
  connection.request.socket.destroy();
  connection.close(true);
}

/** Socket.IO over WebSocket alone, with the limits that apply before anyone is identified. */
export function createSocketServer(
  server: HttpServer,
  config: BaseConfig,
  rates: Rates,
): DeskServer {
  const io: DeskServer = new Server(server, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: 10_000,
    pingTimeout: 5000,
    connectTimeout: 10_000,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    allowRequest(request, answer) {
      try {
        assertOwnOrigin(config.publicUrl, request.headers);
        rates.count('sockets', resolveAddress(request, config));
      } catch (refusal) {
        return answer(String(refusal), false);
      }
      answer(null, true);
    },
  });
  dropWhenFlooding(io, config, rates);
  io.engine.on('connection', dropWhenStalled);
  return io;
}
