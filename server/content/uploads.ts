import type { FastifyRequest } from 'fastify';
import { Title, titleFromFileName } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';
import { parseInput } from '../base/http/refusals';
import { type CheckedFile, checkFile, type Metadata } from './inspect';

export type Upload = CheckedFile & { title: string };

/** Reads a multipart form: `file`, after an optional `title` that defaults to the file's name. */
export async function readUpload(
  request: FastifyRequest,
  metadata: Metadata,
): Promise<Upload> {
  const part = request.isMultipart()
    ? await request.file().catch(() => undefined)
    : undefined;
  if (!part) {
    throw new Refusal('file_missing');
  }
  const bytes = await part.toBuffer().catch(() => {
    throw new Refusal(part.file.truncated ? 'file_too_large' : 'file_missing');
  });
  const file = await checkFile(bytes, metadata);
  const field = part.fields.title;
  // Browsers send a quotation mark in a file's name as %22.
  const name = part.filename?.replaceAll('%22', '"') ?? '';
  const title =
    field && 'value' in field
      ? field.value
      : titleFromFileName(name) || file.mediaType;
  return { ...file, title: parseInput(Title, title) };
}
