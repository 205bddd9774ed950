import { randomUUID } from 'node:crypto';
import type { NewContent } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { DescribedRow, FileRow } from '../schema/tables/content';
import type { CheckedFile } from './inspect';
import { writeParts } from './parts';
import { addStoredBytes, assertRoomFor } from './storageCap';
import type { Upload } from './uploads';

function columnsOf({
  mediaType,
  digest,
  bytes,
}: CheckedFile): Pick<FileRow, 'mediaType' | 'digest' | 'size' | 'unchecked'> {
  return { mediaType, digest, size: bytes.length, unchecked: 0 };
}

/** Keeps an upload's bytes, or a remote file's address, and returns the columns that describe it. */
export async function storeSource(
  db: Db,
  orgId: string,
  source: Upload | NewContent,
): Promise<Omit<DescribedRow, 'id'>> {
  const { title, type } = source;
  const url = 'url' in source ? source.url : null;
  if (type === 'link') {
    return { orgId, title, type, url, fileId: null };
  }
  const fileId = randomUUID();
  const file = db.insertInto('files');
  if ('url' in source) {
    await file.values({ id: fileId, orgId, sourceUrl: url }).execute();
  } else {
    await assertRoomFor(db, orgId, source.bytes.length);
    await file.values({ id: fileId, orgId, ...columnsOf(source) }).execute();
    await writeParts(db, fileId, source.bytes);
    await addStoredBytes(db, orgId, source.bytes.length);
  }
  return { orgId, title, type, url, fileId };
}

export function getFile(db: Db, id: string): Promise<FileRow> {
  return db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Does nothing if another reader came first, or the file has been erased. */
export async function replaceUnchecked(
  db: Db,
  id: string,
  file: CheckedFile,
): Promise<void> {
  const before = await db
    .selectFrom('files')
    .select(['orgId', 'size'])
    .where('id', '=', id)
    .where('unchecked', '=', 1)
    .executeTakeFirst();
  if (before) {
    await updateRow(db, 'files', id, columnsOf(file));
    await writeParts(db, id, file.bytes);
    await addStoredBytes(db, before.orgId, file.bytes.length - before.size);
  }
}

/** Erases a file, unless the library or a call still has it. */
export async function releaseFile(
  db: Db,
  fileId: string | null,
): Promise<void> {
  const erased = await db
    .deleteFrom('files')
    .where('id', '=', fileId)
    .where(({ and, not, exists, selectFrom }) =>
      and(
        (['contentItems', 'sharedItems'] as const).map(table =>
          not(
            exists(
              selectFrom(table).select('fileId').where('fileId', '=', fileId),
            ),
          ),
        ),
      ),
    )
    .returning(['orgId', 'size'])
    .executeTakeFirst();
  if (erased) {
    await addStoredBytes(db, erased.orgId, -erased.size);
  }
}
