import type { Db } from '../base/db/open';

// A file is kept in parts, so that serving it takes little memory and never holds up a call.

/** What is stored depends on this. */
const PART_BYTES = 256 * 1024;

export async function writeParts(
  db: Db,
  fileId: string,
  bytes: Buffer,
): Promise<void> {
  await db.deleteFrom('fileParts').where('fileId', '=', fileId).execute();
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const part = bytes.subarray(start, start + PART_BYTES);
    await db
      .insertInto('fileParts')
      .values({ fileId, start, bytes: part })
      .execute();
  }
}

/** The bytes from `start` up to `end`. It fails if the file is erased meanwhile. */
export async function* readParts(
  db: Db,
  fileId: string,
  start: number,
  end: number,
): AsyncGenerator<Buffer> {
  for (let at = start - (start % PART_BYTES); at < end; at += PART_BYTES) {
    const { bytes } = await db
      .selectFrom('fileParts')
      .select('bytes')
      .where('fileId', '=', fileId)
      .where('start', '=', at)
      .executeTakeFirstOrThrow();
    yield bytes.subarray(Math.max(start - at, 0), end - at);
  }
}
