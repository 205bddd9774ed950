import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { keyHolder } from '../links/testing/links';
import { startServer } from '../testing/setup';
import { openDiary } from './testing/diary';

async function download(client) {
  const response = await fetch(
    `${client.url}/reports/calls.csv?from=2030-01-07&to=2030-01-07`,
    { headers: { authorization: `Bearer ${client.token}` } },
  );
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  return Buffer.from(await response.arrayBuffer());
}

const rowsOf = (file: Buffer): any[] =>
  parse(file, { bom: true, columns: true });

test('each agent’s part and each unanswered wait is a row, in local time', async () => {
  const server = await startServer();
  const { play, supervisor } = await openDiary(server);
  await supervisor.must('PUT', '/organisation', { timeZone: 'Asia/Kolkata' });
  await play({
    skill: 'Billing',
    waitSec: 12,
    ending: 'answered',
    talkSec: 100,
    transferTo: 'Loans',
    holdSec: 30,
    wrapUpSec: 8,
    outcome: 'escalated',
    rating: 4,
  });
  await play({ skill: 'Loans', waitSec: 45, ending: 'abandoned', name: 'Dev' });

  const file = await download(await keyHolder(server));
  expect(file.toString().replace(/[\da-f-]{36}/g, 'ID')).toBe(
    [
      '\ufeffTime,Direction,Result,Name,Reference,Skill,Agent,Wait (s),Talk (s),Hold (s),Wrap-up (s),Transfers,Outcome,Rating,Request,Session',
      '2030-01-07 14:30:12,inbound,answered,Carmen,,Billing,Ada,12,100,,8,1,escalated,,ID,ID',
      '2030-01-07 14:31:52,inbound,answered,Carmen,,Loans,Bea,0,38,30,8,,escalated,4,ID,ID',
      '2030-01-07 14:33:23,inbound,abandoned,Dev,,Loans,,45,,,,,,,ID,',
      '',
    ].join('\r\n'),
  );
});

test('names in any script come back whole, and none starts a formula', async () => {
  const server = await startServer();
  const { play, supervisor } = await openDiary(server);
  const plain = ['محمد علي', '山田 太郎', 'Zoë "Z" O’Neil, Jr', 'Ann-Marie; B'];
  const formulas = ['=SUM(A1)', '+A1', '-A1', '@A1', '＝A1', 'A;=A1', 'A;"=A1'];
  for (const name of [...plain, ...formulas]) {
    await play({ skill: 'Billing', waitSec: 1, ending: 'abandoned', name });
  }
  const file = await download(supervisor);
  expect(rowsOf(file).map(row => row.Name)).toEqual([
    ...plain,
    "'=SUM(A1)",
    "'+A1",
    "'-A1",
    "'@A1",
    "'＝A1",
    "A;'=A1",
    'A;\'"=A1',
  ]);
});

test('a long day loses and repeats nothing where its slices meet', async () => {
  const server = await startServer();
  const { play, supervisor } = await openDiary(server);
  await play({ skill: 'Billing', waitSec: 1, ending: 'abandoned' });
  const event = await server.db
    .selectFrom('callEvents')
    .select(['orgId', 'at', 'kind', 'requestId', 'skillId'])
    .where('kind', '=', 'abandoned')
    .executeTakeFirstOrThrow();
  // Runs of 300 share a millisecond, which is more than a slice of the file holds.
  for (let run = 1; run <= 20; run += 1) {
    await server.db
      .insertInto('callEvents')
      .values(Array(300).fill({ ...event, at: event.at + run }))
      .execute();
  }
  expect(rowsOf(await download(supervisor))).toHaveLength(6001);
  const { total } = await supervisor.must(
    'GET',
    '/reports/summary?from=2030-01-07&to=2030-01-07',
  );
  expect(total.abandoned).toBe(6001);
});
