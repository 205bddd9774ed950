import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { serverUrl } from '../api/client';
import { postRevocation } from '../api/signIn';
import { lifecycle } from '../platform/lifecycle';
import { storage } from '../utils/storage';

const RETRY_MS = { first: 1000, longest: 60_000 };

let retryMs = RETRY_MS.first;
let stopWaiting: (() => void) | undefined;

const owedTo = (server: string): string => `revocations ${server} `;

function retryLater(): void {
  stopWaiting?.();
  const timer = setTimeout(sendOwed, retryMs);
  retryMs = Math.min(retryMs * 2, RETRY_MS.longest);
  const stopListening = lifecycle.onNetworkChange(
    online => online && resumeRevoking(),
  );
  stopWaiting = () => {
    clearTimeout(timer);
    stopListening();
  };
}

async function send(tokenHash: string): Promise<void> {
  const name = owedTo(serverUrl()) + tokenHash;
  try {
    await postRevocation({ tokenHash });
    await storage.write(name, null);
  } catch {
    retryLater();
  }
}

async function sendOwed(): Promise<void> {
  stopWaiting?.();
  stopWaiting = undefined;
  const start = owedTo(serverUrl());
  const owed = (await storage.keys()).filter(name => name.startsWith(start));
  await Promise.all(owed.map(name => send(name.slice(start.length))));
}

/** Tells the server of each sign-out that it has not heard of yet. */
export function resumeRevoking(): Promise<void> {
  retryMs = RETRY_MS.first;
  return sendOwed();
}

/** Ends a token's sign-in now, or when the server can be reached. Only its hash waits on the device. */
export async function revoke(token: string): Promise<void> {
  const tokenHash = bytesToHex(sha256(utf8ToBytes(token)));
  // With a full disk it is still sent once.
  await storage.write(owedTo(serverUrl()) + tokenHash, true).catch(() => {});
  retryMs = RETRY_MS.first;
  void send(tokenHash);
}
