import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { maybeRow, oneRow, type Param } from '../base/db/prepared';
import type { OrgRow } from '../schema/tables/desk';

// For reading outside a command. Inside one, it is `change.org`.

export const getOrg = oneRow((db, id: Param<string>) =>
  db.selectFrom('organisations').selectAll().where('id', '=', id),
);

export const findOrgBySlug = maybeRow((db, slug: Param<string>) =>
  db.selectFrom('organisations').selectAll().where('slug', '=', slug),
);

export async function getOrgBySlug(db: Db, slug: string): Promise<OrgRow> {
  const org = await findOrgBySlug(db, slug);
  if (!org) {
    throw new Refusal('unknown_organisation');
  }
  return org;
}
