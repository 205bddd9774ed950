import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import type { NotesKey } from '../../protocol/auth';

export type Sealed = { keyId: string; sealed: string };

const cipher = managedNonce(xchacha20poly1305);

export function isSealed(value: unknown): value is Sealed {
  return 'sealed' in Object(value);
}

export function seal(value: unknown, { id, secret }: NotesKey): Sealed {
  const bytes = utf8ToBytes(JSON.stringify(value));
  return {
    keyId: id,
    sealed: bytesToHex(cipher(hexToBytes(secret)).encrypt(bytes)),
  };
}

/** Null if this is not the key that sealed it. */
export function unseal({ sealed }: Sealed, { secret }: NotesKey): unknown {
  try {
    const bytes = cipher(hexToBytes(secret)).decrypt(hexToBytes(sealed));
    // Hermes has no TextDecoder.
    return JSON.parse(
      decodeURIComponent(bytesToHex(bytes).replace(/../g, '%$&')),
    );
  } catch {
    return null;
  }
}
