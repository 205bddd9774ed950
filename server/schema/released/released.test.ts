import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { download } from '../../content/testing/files';
import { brokenInvariants } from '../../sessions/testing/invariants';
import { manualClock } from '../../testing/clocks';
import { emptyDatabase } from '../../testing/database';
import { scratchFolder, startServer } from '../../testing/setup';
import { refresh, signIn } from '../../testing/signIn';
import type { Day } from './testing/day';

const UPGRADE_MS = 20 * 60 * 1000;

/** Today's server on what 0.1.0 stored, started some time after that one was stopped. */
async function upgrade() {
  const { url: databaseUrl, drop } = await emptyDatabase();
  onTestFinished(drop);
  const stored = (suffix: string) =>
    gunzipSync(
      readFileSync(
        join(
          __dirname,
          '0.1.0',
          (databaseUrl ? 'postgres' : 'sqlite') + suffix,
        ),
      ),
    );
  const dataDir = scratchFolder();
  if (databaseUrl) {
    execFileSync('psql', ['--set=ON_ERROR_STOP=1', databaseUrl], {
      input: stored('.gz'),
    });
  } else {
    writeFileSync(join(dataDir, 'video-desk.sqlite'), stored('.gz'));
  }
  const text = stored('.json.gz').toString();
  const { stoppedAt, origin }: Day = JSON.parse(text);

  // The OpenID library reads the system's date, by which the stored tokens would lapse one day.
  vi.setSystemTime(stoppedAt + UPGRADE_MS);
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const clock = manualClock(Date.now());
  const server = await startServer({ dataDir, databaseUrl, clock });
  const day: Day = JSON.parse(text.replaceAll(origin, server.url));
  const as = (name: string) =>
    server.client(day.people[name].id, day.people[name].token);
  return { server, day, as };
}

test('every read gives what 0.1.0 gave, and every file is the same but for what a camera wrote in it', async () => {
  const { day, as } = await upgrade();
  for (const { by, path, answer } of day.reads) {
    expect
      .soft(await as(by).must('GET', path), `${path}, read by ${by}`)
      .toMatchObject(answer);
  }
  for (const [id, bytes] of Object.entries(day.files)) {
    const file = await download(as('ada'), id);
    const stored = Buffer.from(bytes as string, 'base64');
    if (stored.includes('Exif')) {
      const { autoOrient } = await sharp(stored).metadata();
      expect(await sharp(file.bytes).metadata()).toMatchObject(autoOrient);
      expect(file.bytes.includes('Exif')).toBe(false);
    } else {
      expect(file.bytes).toEqual(stored);
    }
  }

  const { items } = await as('ada').must('GET', '/calls');
  expect(
    items.map(call => `${call.partyName}, ${call.agentName}: ${call.notes}`),
  ).toEqual(
    expect.arrayContaining([
      'Carmen Ruiz, Ada Okafor: Refunded €40 — "twice charged" 🙂',
      'Wanda Warm, Ada Okafor: Introduced Ben.',
      'Wanda Warm, Ben Larsen: Ring on Monday.',
      'Colin Cold, Cleo Park: Booked for the 3rd.',
      'Rita Requeued, Ben Larsen: Repeat prescription.',
      'Émile Zoë, Ada Okafor: Results are on their way.',
    ]),
  );
});

test('passwords and sign-ins of 0.1.0 still work, and a deactivated agent stays out', async () => {
  const { server, day, as } = await upgrade();
  const { email, password } = day.account;
  const nameOf = async ({ access_token: token }) =>
    (await server.client('', token).must('GET', '/me')).displayName;
  expect(await nameOf(await signIn(server.url, email, password))).toBe(
    'Ada Okafor',
  );
  expect(await nameOf(await refresh(server.url, day.refreshToken))).toBe('Eve');
  expect((await as('dev').http('GET', '/calls')).status).toBe(401);
});

test('a call that was live under 0.1.0 goes on, with its chat and document, and is wrapped up', async () => {
  const { server, day, as } = await upgrade();
  const sessionId = day.liveSessionId;
  const [ben, lena] = [await as('ben').connect(), await as('lena').connect()];
  await server.advance(10_000);
  expect(ben.state.seat!.session).toMatchObject({
    id: sessionId,
    state: 'live',
    participants: [
      { displayName: 'Lena Live', connected: true },
      { displayName: 'Ben Larsen', connected: true },
    ],
  });
  const synced = async (command: string) =>
    JSON.stringify(await lena.ask(command, { sessionId }));
  expect(await synced('chat.sync')).toContain('"text":"Hi"');
  expect(await synced('share.sync')).toContain('"title":"Prices"');

  await server.act(ben, 'POST', `/sessions/${sessionId}/leave`);
  const saved = { outcome: 'resolved', notes: 'Across the upgrade.' };
  expect(
    await ben.must('PUT', `/callrecords/${sessionId}`, saved),
  ).toMatchObject({ ...saved, partyName: 'Lena Live', dropped: false });
});

test('a caller who was waiting under 0.1.0 keeps their place and is answered', async () => {
  const { server, as } = await upgrade();
  const walter = await as('walter').connect();
  await server.caller('Newcomer', {
    skill: 'Appointments',
    org: (await as('ada').must('GET', '/me')).organisation,
  });
  const cleo = await as('cleo').connect();
  await server.act(cleo, 'PUT', '/agents/me/status', { status: 'available' });
  const session = await server.accept(cleo);
  expect(session.partyName).toBe('Walter Waiting');
  expect(walter.state.seat!.session.id).toBe(session.id);
});

test('calls of 0.1.0 have their story, their stays and their events', async () => {
  const { server, as } = await upgrade();
  const { items } = await as('ada').must('GET', '/calls');
  const { sessionId } = items.find(call => call.partyName === 'Rita Requeued');
  const { participants, transfers } = await as('ada').must(
    'GET',
    `/sessions/${sessionId}/story`,
  );
  expect(participants.map(({ kind }) => kind)).toEqual([
    'customer',
    'agent',
    'agent',
  ]);
  expect(transfers).toMatchObject([{ warm: false, state: 'accepted' }]);

  const requestId = participants[0].id;
  const stays = await server.db
    .selectFrom('stays')
    .selectAll()
    .where('requestId', '=', requestId)
    .orderBy('turn')
    .execute();
  expect(stays).toMatchObject([
    { cause: 'arrival', state: 'answered', priority: 0 },
    { cause: 'transfer', state: 'answered', priority: 1 },
  ]);
  expect(stays[0].skillId).not.toBe(stays[1].skillId);
  expect(await brokenInvariants(server.db)).toEqual([]);
});

test('calls of 0.1.0 are reported under their skills and their agents', async () => {
  const { as } = await upgrade();
  const { total, skills, agents } = await as('ada').must(
    'GET',
    '/reports/summary?from=2020-01-01&to=2040-01-01',
  );
  const brief = rows =>
    rows.map(row => [row.name, row.answered, row.handled, row.transfers]);
  expect(total).toMatchObject({ offered: 7, answered: 6, abandoned: 1 });
  expect(brief(skills)).toEqual([
    ['Appointments', 0, 0, 0],
    ['Billing', 4, 6, 3],
    ['Pharmacy', 2, 1, 0],
    [null, 0, 1, 0],
  ]);
  expect(brief(agents)).toEqual([
    ['Ada Okafor', 4, 5, 3],
    ['Ben Larsen', 2, 2, 0],
    ['Cleo Park', 0, 1, 0],
  ]);
});

test('everyone whose name 0.1.0 stored can be found and erased', async () => {
  const { server, as } = await upgrade();
  const names = async (table: any, column: string) =>
    (await server.db.selectFrom(table).selectAll().execute())
      .filter(row => row.kind !== 'agent')
      .map(row => row[column])
      .filter(Boolean);
  const boss = await server.addAgent('Bo', {
    role: 'supervisor',
    org: (await as('ada').must('GET', '/me')).organisation,
  });
  // Ends the calls that were live.
  await server.advance(3_600_000);
  const { items } = await boss.must('GET', '/customers');
  const found = items.map(({ name }) => name);
  const invited = await names('invitations', 'displayName');
  expect(invited).not.toEqual([]);
  expect(found).toEqual(expect.arrayContaining(invited));

  for (const { id } of items) {
    await boss.must('DELETE', `/customers/${id}`);
  }

  expect(await names('invitations', 'displayName')).toEqual([]);
  expect(await names('seats', 'displayName')).toEqual([]);
  const parties = await names('callRecords', 'partyName');
  expect(parties.filter(name => found.includes(name))).toEqual([]);
});
