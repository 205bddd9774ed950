import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { Title, titleFromFileName } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';
import type { BaseConfig } from '../base/config';
import { diskMayHold } from '../base/db/disk';
import { parseInput } from '../base/http/refusals';
import type { Flight } from './inFlight';
import { type CheckedFile, checkFile } from './inspect';

export type Upload = CheckedFile & { title: string };

/** Uploads leave this much of the disk for calls. */
const RESERVED_BYTES = 16 * 1024 * 1024;

/** An upload's body, for the OpenAPI file. */
export const uploadSchema = {
  consumes: ['multipart/form-data'],
  body: z.object({ title: z.optional(Title), file: z.file() }),
};

async function receive(
  request: FastifyRequest,
  part: MultipartFile,
  flight: Flight,
): Promise<Buffer> {
  const bytes = await flight.collect(part.file).catch((error: unknown) => {
    // A browser does not read the answer until it has sent the rest.
    request.raw.unpipe().resume();
    throw error instanceof Refusal ? error : new Refusal('file_missing');
  });
  if (part.file.truncated) {
    throw new Refusal('file_too_large');
  }
  return bytes;
}

/** Reads a multipart form: `file`, and an optional `title` that defaults to the file's name. */
export async function readUpload(
  request: FastifyRequest,
  config: BaseConfig,
  flight: Flight,
): Promise<Upload> {
  const part = request.isMultipart()
    ? await request.file().catch(() => undefined)
    : undefined;
  if (!part) {
    throw new Refusal('file_missing');
  }
  const bytes = await receive(request, part, flight);
  const file = await checkFile(bytes, flight.signal);
  // SQLite writes it twice: to its log, and then to the database.
  if (!(await diskMayHold(config, 2 * file.bytes.length + RESERVED_BYTES))) {
    throw new Refusal('disk_full');
  }
  const field = part.fields.title;
  // Browsers send a quotation mark in a file's name as %22.
  const name = part.filename?.replaceAll('%22', '"') ?? '';
  const title =
    field && 'value' in field
      ? field.value
      : titleFromFileName(name) || file.mediaType;
  return { ...file, title: parseInput(Title, title) };
}
