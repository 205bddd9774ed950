import { subtle } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../protocol/errors';
import { decode } from './decode';
import type { Decoder } from './decoders';

/** A file that every client can draw, and that does not say where it was taken. */
export type CheckedFile = {
  type: 'pdf' | 'image';
  mediaType: string;
  bytes: Buffer;
  digest: string;
};

const DECODERS: Record<string, Decoder> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpeg',
  'image/png': 'image',
  'image/gif': 'image',
  'image/webp': 'image',
  'image/avif': 'avif',
  'image/heic': 'heic',
  'image/heif': 'heic',
};

/** The digests of files that will do as they are. One on another site is checked each time it opens. */
const passed = new LRUCache<string, true>({ max: 1000 });

/** What a file is by its first bytes, whatever its name or its sender claims. */
async function mediaTypeOf(bytes: Buffer): Promise<string> {
  // The detector throws on some files that end early.
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!found) {
    // Readers allow a PDF's header anywhere in its first kilobyte, and some scanners use that.
    return bytes.subarray(0, 1024).includes('%PDF-') ? 'application/pdf' : '';
  }
  const mediaType = found.mime.replace('apng', 'png').replace('-sequence', '');
  // An AVIF may give the general brand first, and its own among the others.
  return mediaType === 'image/heif' && bytes.subarray(0, 40).includes('avif')
    ? 'image/avif'
    : mediaType;
}

async function describe(bytes: Buffer): Promise<CheckedFile> {
  const mediaType = await mediaTypeOf(bytes);
  const hash = await subtle.digest('SHA-256', bytes);
  return {
    type: mediaType === 'application/pdf' ? 'pdf' : 'image',
    mediaType,
    bytes,
    digest: Buffer.from(hash).toString('hex'),
  };
}

/** Refuses a file that would not open, and names the cause. */
export async function checkFile(
  bytes: Buffer,
  signal: AbortSignal,
): Promise<CheckedFile> {
  if (bytes.length === 0) {
    throw new Refusal('file_empty');
  }
  const file = await describe(bytes);
  const decoder = DECODERS[file.mediaType];
  if (!decoder) {
    throw new Refusal('file_unsupported');
  }
  if (!passed.get(file.digest)) {
    const replacement = await decode(decoder, bytes, signal);
    if (replacement.length > 0) {
      return describe(replacement);
    }
    passed.set(file.digest, true);
  }
  return file;
}
