import { randomUUID } from 'node:crypto';
import type { Agent } from 'node:https';
import type { NewContent } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import type { DescribedRow } from '../schema/tables/content';
import type { CheckedFile } from './inspect';
import { fetchRemoteFile } from './remote';
import type { Upload } from './uploads';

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
  const kept =
    'url' in source
      ? { sourceUrl: url }
      : { mediaType: source.mediaType, bytes: source.bytes };
  await db
    .insertInto('files')
    .values({ id: fileId, orgId, ...kept })
    .execute();
  return { orgId, title, type, url, fileId };
}

/** `agent` reaches the site of a file that is not an upload. */
export async function readFile(
  db: Db,
  agent: Agent,
  id: string,
): Promise<Omit<CheckedFile, 'type'>> {
  const { sourceUrl, mediaType, bytes } = await db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return mediaType && bytes
    ? { mediaType, bytes }
    : fetchRemoteFile(agent, sourceUrl!);
}

/** Erases a file, unless the library or a call still has it. */
export async function releaseFile(
  db: Db,
  fileId: string | null,
): Promise<void> {
  await db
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
    .execute();
}
