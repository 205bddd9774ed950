import { fileTypeFromBuffer } from 'file-type';
import { mediaTypes } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';
import { decode } from './decode';

export type CheckedFile = {
  type: 'pdf' | 'image';
  mediaType: string;
  bytes: Buffer;
};

export type Metadata = 'kept' | 'removed';

/** What a file is by its first bytes, whatever its name or its sender claims. */
export async function identifyFile(bytes: Buffer): Promise<CheckedFile> {
  if (bytes.length === 0) {
    throw new Refusal('file_empty');
  }
  // The detector throws on some files that end early.
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  // Readers allow a PDF's header anywhere in its first kilobyte, and some scanners use that.
  const isLatePdf = !found && bytes.subarray(0, 1024).includes('%PDF-');
  const mediaType = isLatePdf
    ? 'application/pdf'
    : found?.mime.replace('apng', 'png') ?? '';
  if (!mediaTypes.includes(mediaType)) {
    throw new Refusal(
      mediaType.startsWith('image/hei') ? 'file_heic' : 'file_unsupported',
    );
  }
  const type = mediaType === 'application/pdf' ? 'pdf' : 'image';
  return { type, mediaType, bytes };
}

/** Refuses a file that would not open, and names the cause. `metadata` is an image's. */
export async function checkFile(
  bytes: Buffer,
  metadata: Metadata,
): Promise<CheckedFile> {
  const file = await identifyFile(bytes);
  const decoder =
    file.type === 'image' && metadata === 'removed' ? 'bareImage' : file.type;
  const replacement = await decode(decoder, bytes);
  return replacement.length > 0 ? { ...file, bytes: replacement } : file;
}
