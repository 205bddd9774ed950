import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { IncomingMessage, RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';

let certificate: { key: string; cert: string } | undefined;

/** A self-signed certificate for the loopback address, made once for each process. */
export function testCertificate() {
  if (!certificate) {
    const pem = execFileSync(
      'openssl',
      'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=loopback -addext subjectAltName=IP:127.0.0.1,DNS:localhost -keyout - -out -'.split(
        ' ',
      ),
      { encoding: 'utf8', stdio: 'pipe' },
    );
    const [key, cert] = pem.split(/(?=-----BEGIN CERTIFICATE)/);
    certificate = { key, cert };
  }
  return certificate;
}

/** An https site on loopback. Each has a port of its own, so each is another origin. */
export async function startSite(handle: RequestListener) {
  const requests: IncomingMessage[] = [];
  const server = createServer(testCertificate(), (request, response) => {
    requests.push(request);
    handle(request, response);
  });
  const sockets: Socket[] = [];
  server.on('connection', (socket: Socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    host,
    origin: `https://${host}`,
    requests,
    connections: () => sockets.length,
    async close() {
      // `closeAllConnections` misses one that is still in its TLS handshake.
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
export type Site = Awaited<ReturnType<typeof startSite>>;

/** Lets a test server's gateway reach these sites, the way an operator lists an intranet. */
export function loopbackIntranet() {
  return { intranet: ['127.0.0.1'], ca: testCertificate().cert };
}
