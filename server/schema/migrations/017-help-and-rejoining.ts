import { type Kysely, type Migration, sql } from 'kysely';
import { fingerprint } from '../../base/secrets';
import { migrationOf } from './sql';

const columns = migrationOf(`
  ALTER TABLE seats ADD COLUMN "asksForHelp" INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE invitations RENAME COLUMN code TO "codeHash";
  ALTER TABLE invitations ADD COLUMN "addressHash" TEXT;
  ALTER TABLE invitations ADD COLUMN "visitId" TEXT;
  CREATE INDEX invitations_by_visit ON invitations ("visitId") WHERE "visitId" IS NOT NULL;
`);

// An invitation's code was stored as it was. A link that has been sent works on by its fingerprint.
export const helpAndRejoining: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await columns.up(db);
    const { rows } = await sql<{
      id: string;
      code: string;
    }>`select id, "codeHash" as code from invitations where "codeHash" is not null`.execute(
      db,
    );
    for (const { id, code } of rows) {
      const hash = fingerprint(code);
      await sql`update invitations set "codeHash" = ${hash} where id = ${id}`.execute(
        db,
      );
    }
  },
};
