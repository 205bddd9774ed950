import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server as HttpServer } from 'node:http';
import proxyAddress from '@fastify/proxy-addr';
import { Server, type Socket } from 'socket.io';
import type { Config } from '../config';
import { assertOwnOrigin } from '../http/origin';
import { RATE_WINDOW_SECONDS, type Rates } from '../http/rates';
import type { DeskServer } from './hub';

export const MAX_MESSAGE_BYTES = 128 * 1024;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
/** Commands past the rate are refused. At this multiple of it, even refusing costs too much. */
const FLOOD_FACTOR = 2;
/** A large message counts as one for each of these, since it costs that much more to read. */
const BYTES_PER_MESSAGE = 4096;

type Connection = Socket['conn'];
type Packet = { data?: { length?: number } };

export function addressOf(
  request: IncomingMessage,
  { trustedProxies }: Config,
): string {
  return proxyAddress(request, trustedProxies);
}

/** Counted below Socket.IO, so that repeated handshakes and stray acknowledgements count too. */
function dropWhenFlooding(
  connection: Connection,
  { commandsPerSecond }: Config,
  rates: Rates,
): void {
  const key = randomUUID();
  const limit = commandsPerSecond * RATE_WINDOW_SECONDS * FLOOD_FACTOR;
  connection.on('packet', ({ data }: Packet) => {
    const points = 1 + Math.floor((data?.length ?? 0) / BYTES_PER_MESSAGE);
    if (rates.add(key, points) > limit) {
      cut(connection);
    }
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
  config: Config,
  rates: Rates,
): DeskServer {
  const io: DeskServer = new Server(server, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: 5000,
    pingTimeout: 5000,
    connectTimeout: 10_000,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    allowRequest(request, answer) {
      try {
        assertOwnOrigin(config.publicUrl, request.headers);
        rates.count('sockets', addressOf(request, config));
      } catch (refusal) {
        return answer(String(refusal), false);
      }
      answer(null, true);
    },
  });
  io.engine.on('connection', (connection: Connection) => {
    dropWhenFlooding(connection, config, rates);
    dropWhenStalled(connection);
  });
  return io;
}
