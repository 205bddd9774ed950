import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, isIP } from 'node:net';
import { connect as connectTls } from 'node:tls';

// As much of STUN and TURN (RFC 8489, RFC 8656) as it takes to be given a relayed address.

const ALLOCATE = 0x0003;
const ALLOCATED = 0x0103;
const COOKIE = Buffer.from('2112a442', 'hex');
const HEADER_BYTES = 20;
const INTEGRITY_BYTES = 24;
const USERNAME = 0x06;
const INTEGRITY = 0x08;
const ERROR = 0x09;
const REALM = 0x14;
const NONCE = 0x15;
const TRANSPORT = 0x19;
const UDP = Buffer.from([17, 0, 0, 0]);
const TIMEOUT_MS = 5000;

type Channel = { ask(request: Buffer): Promise<Buffer>; close(): void };

function pair(first: number, second: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt16BE(first);
  bytes.writeUInt16BE(second, 2);
  return bytes;
}

const padded = (length: number): number => Math.ceil(length / 4) * 4;

function attribute(type: number, value: Buffer): Buffer {
  return Buffer.concat(
    [pair(type, value.length), value],
    4 + padded(value.length),
  );
}

function attributeIn(message: Buffer, type: number): Buffer {
  for (let at = HEADER_BYTES; at + 4 <= message.length; ) {
    const length = message.readUInt16BE(at + 2);
    if (message.readUInt16BE(at) === type) {
      return message.subarray(at + 4, at + 4 + length);
    }
    at += 4 + padded(length);
  }
  throw new Error('What answered is not a relay that asks for credentials.');
}

function allocateRequest(attributes: Buffer[] = [], key?: Buffer): Buffer {
  const body = Buffer.concat([attribute(TRANSPORT, UDP), ...attributes]);
  const head = pair(ALLOCATE, body.length + (key ? INTEGRITY_BYTES : 0));
  const message = Buffer.concat([head, COOKIE, randomBytes(12), body]);
  const signature = key && createHmac('sha1', key).update(message).digest();
  return signature
    ? Buffer.concat([message, attribute(INTEGRITY, signature)])
    : message;
}

function openChannel(turnUrl: string): Channel {
  const url = new URL(turnUrl.replace(':', '://'));
  const isTls = url.protocol === 'turns:';
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || (isTls ? 5349 : 3478);
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  if (isTls || url.searchParams.get('transport') === 'tcp') {
    const stream = isTls
      ? connectTls({ host, port, servername: isIP(host) ? undefined : host })
      : connect({ host, port });
    return {
      async ask(request) {
        stream.write(request);
        return (await once(stream, 'data', { signal }))[0];
      },
      close: () => stream.destroy(),
    };
  }
  const socket = createSocket(isIP(host) === 6 ? 'udp6' : 'udp4');
  return {
    async ask(request) {
      socket.send(request, port, host);
      return (await once(socket, 'message', { signal }))[0];
    },
    close: () => socket.close(),
  };
}

/** Resolves if the relay at this `turn:` or `turns:` address takes the credentials. */
export async function allocate(
  turnUrl: string,
  { username, credential }: { username: string; credential: string },
): Promise<void> {
  const channel = openChannel(turnUrl);
  try {
    const challenge = await channel.ask(allocateRequest());
    const realm = attributeIn(challenge, REALM);
    const key = createHash('md5')
      .update(`${username}:${realm}:${credential}`)
      .digest();
    const proof = [
      attribute(USERNAME, Buffer.from(username)),
      attribute(REALM, realm),
      attribute(NONCE, attributeIn(challenge, NONCE)),
    ];
    const answer = await channel.ask(allocateRequest(proof, key));
    if (answer.readUInt16BE() !== ALLOCATED) {
      const error = attributeIn(answer, ERROR);
      const code = error.readUInt8(2) * 100 + error.readUInt8(3);
      throw new Error(
        code === 401
          ? "It refused the credentials. Check that TURN_SECRET is coturn's secret, and that the clocks agree."
          : `It answered with error ${code}.`,
      );
    }
  } finally {
    channel.close();
  }
}
