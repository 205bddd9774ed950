import { createHash } from 'node:crypto';
import { type Kysely, type Migration, sql } from 'kysely';
import { migrationOf } from './sql';

const PART_BYTES = 256 * 1024;

const additions = migrationOf(`
  ALTER TABLE files ADD COLUMN size INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE files ADD COLUMN digest TEXT;
  ALTER TABLE files ADD COLUMN unchecked INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE "storageCaps" (
    "orgId" TEXT PRIMARY KEY REFERENCES organisations,
    megabytes INTEGER NOT NULL
  );

  CREATE TABLE "fileParts" (
    "fileId" TEXT NOT NULL REFERENCES files ON DELETE CASCADE,
    start INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY ("fileId", start)
  );
`);

// Library images were stored with whatever the camera wrote in them.
const finish = migrationOf(`
  ALTER TABLE files DROP COLUMN bytes;
  UPDATE files SET unchecked = 1 WHERE "mediaType" LIKE 'image/%';
  CREATE INDEX file_sizes ON files ("orgId", size);
`);

/** Emptied first, so that its parts take its room. */
async function moveIntoParts(db: Kysely<unknown>, id: string): Promise<void> {
  const { rows } = await sql<{
    bytes: Buffer;
  }>`select bytes from files where id = ${id}`.execute(db);
  const { bytes } = rows[0]!;
  const digest = createHash('sha256').update(bytes).digest('hex');
  await sql`update files set bytes = null, size = ${bytes.length}, digest = ${digest}
    where id = ${id}`.execute(db);
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const part = bytes.subarray(start, start + PART_BYTES);
    await sql`insert into "fileParts" values (${id}, ${start}, ${part})`.execute(
      db,
    );
  }
}

export const fileParts: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await additions.up(db);
    const { rows } = await sql<{
      id: string;
    }>`select id from files where bytes is not null`.execute(db);
    for (const { id } of rows) {
      await moveIntoParts(db, id);
    }
    await finish.up(db);
  },
};
