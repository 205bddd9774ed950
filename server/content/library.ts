import { randomUUID } from 'node:crypto';
import type { ContentEdit, NewContent } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';
import type { Page, PageQuery } from '../../protocol/fields';
import { readPageByName } from '../base/db/byName';
import type { Db } from '../base/db/open';
import { nameKeyOf } from '../base/db/search';
import type { Change } from '../desk/change';
import type { ContentRow } from '../schema/tables/content';
import { releaseFile, storeSource } from './files';
import type { Upload } from './uploads';

export type Author = { orgId: string; createdBy: string };

export function listContent(
  db: Db,
  orgId: string,
  query: PageQuery,
): Promise<Page<ContentRow>> {
  return readPageByName(
    db.selectFrom('contentItems').selectAll().where('orgId', '=', orgId),
    query,
  );
}

export function getContent(
  db: Db,
  orgId: string,
  id: string,
): Promise<ContentRow> {
  return db
    .selectFrom('contentItems')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** The same file or address under the same title, as a retry sends it. */
export function findTwin(
  db: Db,
  orgId: string,
  source: Upload | NewContent,
): Promise<ContentRow | undefined> {
  const namesakes = db
    .selectFrom('contentItems')
    .leftJoin('files', 'files.id', 'fileId')
    .selectAll('contentItems')
    .where('contentItems.orgId', '=', orgId)
    .where('nameKey', '=', nameKeyOf(source.title))
    .where('title', '=', source.title)
    .where('type', '=', source.type);
  return (
    'url' in source
      ? namesakes.where('url', '=', source.url)
      : namesakes.where('digest', '=', source.digest)
  ).executeTakeFirst();
}

export async function addContent(
  db: Db,
  { orgId, createdBy }: Author,
  source: Upload | NewContent,
  now: number,
): Promise<ContentRow> {
  const row = {
    ...(await storeSource(db, orgId, source)),
    id: randomUUID(),
    nameKey: nameKeyOf(source.title),
    createdBy,
    updatedAt: now,
  };
  await db.insertInto('contentItems').values(row).execute();
  return row;
}

export async function editContent(
  { tx, org, now }: Change,
  id: string,
  edit: ContentEdit,
): Promise<ContentRow> {
  const before = await getContent(tx, org.id, id);
  const { title = before.title, type = before.type, url = before.url } = edit;
  const moved = type !== before.type || url !== before.url;
  if (moved && before.url === null) {
    throw new Refusal('upload_fixed');
  }
  const source =
    moved && url ? await storeSource(tx, org.id, { title, type, url }) : {};
  const after = await tx
    .updateTable('contentItems')
    .set({ ...source, title, nameKey: nameKeyOf(title), updatedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await releaseFile(tx, before.fileId);
  return after;
}

export async function deleteContent(
  { tx, org }: Change,
  id: string,
): Promise<void> {
  const { fileId } = await getContent(tx, org.id, id);
  await tx.deleteFrom('contentItems').where('id', '=', id).execute();
  await releaseFile(tx, fileId);
}
