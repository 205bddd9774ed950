import { createHash, randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../base/db/migrate';
import { postgresDialect } from '../../base/db/postgres';
import { sqliteDialect } from '../../base/db/sqlite';
import { readParts } from '../../content/parts';
import { readStorage } from '../../content/storageCap';
import { getOpenInvitation } from '../../invitations/links';
import { ensureSkill } from '../../orgs/create';
import { emptyDatabase } from '../../testing/database';
import { migrations } from '.';

async function migrateTo(db, name) {
  const earlier = Object.entries(migrations).filter(([key]) => key <= name);
  await migrate(db, Object.fromEntries(earlier));
}

async function databaseAt(name) {
  const { url, drop } = await emptyDatabase();
  const dialect = url ? postgresDialect(url) : sqliteDialect(':memory:');
  const db = new Kysely<any>({ dialect });
  onTestFinished(() => db.destroy().then(drop));
  await migrateTo(db, name);
  return db;
}

test('uploads keep their bytes in parts, and images are marked to lose their location', async () => {
  const db = await databaseAt('007-exclusive-indexes');
  const bytes = randomBytes(600_000);
  await sql`insert into organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`.execute(
    db,
  );
  await sql`insert into files values ('far', 'org', 'https://example.com/', null, null),
    ('pdf', 'org', null, 'application/pdf', ${bytes}), ('photo', 'org', null, 'image/jpeg', ${bytes})`.execute(
    db,
  );

  await migrate(db, migrations);

  const digest = createHash('sha256').update(bytes).digest('hex');
  expect(
    await db.selectFrom('files').selectAll().orderBy('id').execute(),
  ).toMatchObject([
    { sourceUrl: 'https://example.com/', size: 0, unchecked: 0 },
    { size: 600_000, digest, unchecked: 0 },
    { size: 600_000, digest, unchecked: 1 },
  ]);
  expect((await readStorage(db, 'org')).used).toBe(1_200_000 / 2 ** 20);
  expect(bytes.equals(await buffer(readParts(db, 'pdf', 0, 600_000)))).toBe(
    true,
  );
});

test('skills sort as a reader expects, and are still found by name', async () => {
  const db = await databaseAt('007-exclusive-indexes');
  const names = ['Ecole', 'Épargne', 'Ørsted', 'Tax', 'Taxation', 'Zone'];
  await sql`insert into organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`.execute(
    db,
  );
  for (const name of names) {
    await sql`insert into skills (id, "orgId", name, "nameKey") values (${name}, 'org', ${name}, ${name.toLowerCase()})`.execute(
      db,
    );
  }

  await migrate(db, migrations);

  const skills = await db
    .selectFrom('skills')
    .select('name')
    .orderBy('nameKey')
    .execute();
  expect(skills.map(({ name }) => name)).toEqual(names);
  expect(await ensureSkill(db, 'org', 'ÉPARGNE')).toBe('Épargne');
  expect(await ensureSkill(db, 'org', 'Epargne')).not.toBe('Épargne');
});

test('006 keeps each offer, skill and rank', async () => {
  const db = await databaseAt('005-cobrowse');
  for (const statement of [
    `organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`,
    `skills (id, "orgId", name, "nameKey") values ('billing', 'org', 'Billing', 'billing')`,
    `agents (id, "orgId", "authIssuer", email, "displayName", role, "lastStatusAt") values
      ('ada', 'org', 'local', 'ada', 'Ada', 'agent', 7), ('ben', 'org', 'local', 'ben', 'Ben', 'agent', 8)`,
    `"agentSkills" values ('ada', 'billing', 3, 7), ('ben', 'billing', 5, null)`,
    `offers values ('offer', 'org', 'ben', 'call', 'session', null, null, null, '{}', 'open', 1, 2, 3)`,
  ]) {
    await sql.raw(`insert into ${statement}`).execute(db);
  }
  const read = table =>
    db.selectFrom(table).selectAll().orderBy('agentId').execute();
  const offers = await read('offers');

  await migrate(db, migrations);

  expect(await read('offers')).toEqual(offers);
  expect(await read('agentSkills')).toEqual([
    { agentId: 'ada', skillId: 'billing', level: 3 },
    { agentId: 'ben', skillId: 'billing', level: 5 },
  ]);
  expect(await read('ranks')).toEqual([
    { agentId: 'ada', skillId: 'billing', level: 3, readySince: 7 },
  ]);
  await expect(
    db
      .insertInto('offers')
      .values({ ...offers[0], id: 'second' })
      .execute(),
  ).rejects.toThrow(/unique/i);
});

test('007 keeps each seat, and still allows one for each person and one open offer for each request', async () => {
  const db = await databaseAt('006-lighter-offers');
  const insert = statement => sql.raw(`insert into ${statement}`).execute(db);
  const seat = (id, leftAt) =>
    `participants values ('call', '${id}', 'org', 'agent', null, 'ada', 'Ada', 1, 1, ${leftAt}, null)`;
  const offer = (agent, state) =>
    `offers values ('${agent}', 'org', '${agent}', 'call', 'call', 'request', null, null, '{}', '${state}', 1, 2, 3)`;
  for (const statement of [
    `organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`,
    `sessions values ('call', 'org', 'call', 'inbound', null, 'live', 'Carmen', null, 1, null)`,
    seat('former', 2),
    seat('present', null),
    offer('ada', 'declined'),
    offer('ben', 'open'),
  ]) {
    await insert(statement);
  }
  const read = () =>
    db.selectFrom('participants').selectAll().orderBy('id').execute();
  const seats = await read();

  await migrateTo(db, '007-exclusive-indexes');

  expect(await read()).toEqual(seats);
  await expect(insert(seat('second', null))).rejects.toThrow(/unique/i);
  await expect(insert(offer('cleo', 'open'))).rejects.toThrow(/unique/i);
});

test('008 drops unsalted hashes of addresses, and keeps each password', async () => {
  const db = await databaseAt('007-exclusive-indexes');
  for (const statement of [
    `organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`,
    `agents (id, "orgId", "authIssuer", email, "displayName", role, "lastStatusAt")
      values ('ada', 'org', 'local', 'ada', 'Ada', 'agent', 7)`,
    `passwords values ('ada', 'scrypt', 'unsalted')`,
    `"passwordAttempts" values ('ada', 'unsalted', 1, 9)`,
  ]) {
    await sql.raw(`insert into ${statement}`).execute(db);
  }

  await migrate(db, migrations);

  const read = table => db.selectFrom(table).selectAll().execute();
  expect(await read('passwordAttempts')).toEqual([]);
  expect(await read('passwords')).toEqual([
    { agentId: 'ada', hash: 'scrypt', familiarAddress: null },
  ]);
});

test('an open link keeps working, and its code is no longer stored', async () => {
  const db = await databaseAt('007-exclusive-indexes');
  const code = randomBytes(24).toString('base64url');
  await sql`insert into organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`.execute(
    db,
  );
  await sql`insert into sessions (id, "orgId", "roomName", direction, state, "partyName", "startedAt")
    values ('call', 'org', 'call', 'inbound', 'live', 'Carmen', 1)`.execute(db);
  await sql`insert into invitations (id, "orgId", "sessionId", "inviterName", "displayName", kind, code, state, arrival, "expiresAt")
    values ('ask', 'org', 'call', 'Ada', 'Ines', 'contact', ${code}, 'pending', 1, 600000)`.execute(
    db,
  );

  await migrate(db, migrations);

  const link = await getOpenInvitation(db, code, 2);
  expect(link.displayName).toBe('Ines');
  expect(JSON.stringify(link)).not.toContain(code);
});

test('records from before the search are found by name, reference, notes and skill', async () => {
  const db = await databaseAt('018-follow-ups');
  for (const statement of [
    `insert into organisations (id, slug, name) values ('org', 'clinic', 'Clinic')`,
    `insert into skills (id, "orgId", name, "nameKey") values ('tax', 'org', 'Tax', 'tax')`,
    `insert into agents (id, "orgId", "authIssuer", email, "displayName", role, "lastStatusAt")
      values ('ada', 'org', 'here', 'ada@example.com', 'Ada', 'agent', 0)`,
    `insert into customers (id, "orgId", reference, name, "createdAt") values ('zoe', 'org', 'ACC 1042', 'Zoë', 0)`,
    `with recursive calls(n) as (select 1 union all select n + 1 from calls where n < 2500)
      insert into sessions (id, "orgId", "roomName", direction, state, "partyName", "startedAt")
      select 'call ' || n, 'org', 'room ' || n, 'inbound', 'ended', 'Zoë', n / 7 from calls`,
    `update sessions set "customerId" = 'zoe', "skillName" = 'Tax' where id = 'call 2500'`,
    `insert into "callRecords" ("sessionId", "agentId", "orgId", direction, "partyName", "skillName", "startedAt", notes)
      select id, 'ada', 'org', direction, "partyName", "skillName", "startedAt", 'Café "Süd"' from sessions`,
  ]) {
    await sql.raw(statement).execute(db);
  }

  await migrate(db, migrations);

  const kinds = await db
    .selectFrom('callRecords')
    .select(['partyText', 'notesText', 'skillId'])
    .distinct()
    .orderBy('partyText')
    .execute();
  expect(kinds).toEqual([
    { partyText: 'zoe ', notesText: 'cafe sud', skillId: null },
    { partyText: 'zoe acc1042', notesText: 'cafe sud', skillId: 'tax' },
  ]);
});
