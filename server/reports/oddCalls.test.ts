import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { wrapUp } from '../privacy/testing/traces';
import { startServer } from '../testing/setup';

// The calls that the property test does not act out.

async function desk() {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor', skills: {} });
  const ada = await server.availableAgent('Ada');
  const bea = await server.availableAgent('Bea', { skills: { Loans: 3 } });
  async function report() {
    const { total, skills, agents } = await sam.must(
      'GET',
      '/reports/summary?from=2030-01-07&to=2030-01-07',
    );
    const rows = [...skills, ...agents].map(row => [row.name ?? 'none', row]);
    return { total, ...Object.fromEntries(rows) };
  }
  return { server, sam, ada, bea, report };
}

async function inCall() {
  const all = await desk();
  const { server, ada } = all;
  const carmen = await server.caller('Carmen');
  const call = `/sessions/${(await server.accept(ada)).id}`;
  const toSkillId = await server.skillId('Loans');
  const askLoans = () =>
    server.act(ada, 'POST', `${call}/transfer`, { toSkillId, warm: true });
  await server.advance(10_000);
  return { ...all, carmen, call, askLoans };
}

test('talk ends with a lost connection, and a Reconnect is another wait and another part', async () => {
  const { server, ada, carmen, call, report } = await inCall();
  await server.disconnect(carmen);
  await server.advance(periods.seatGrace);
  await ada.must('PUT', call.replace('sessions', 'callrecords'), {
    outcome: 'dropped',
    notes: '',
  });
  await carmen.connect();
  await server.act(carmen, 'POST', `/requests/${carmen.id}/reconnect`);
  await server.advance(4000);
  await server.accept(ada);
  await server.advance(20_000);
  await wrapUp(server, ada, {});

  expect((await report()).Billing).toMatchObject({
    offered: 2,
    answered: 2,
    handled: 2,
    averageWaitMs: 2000,
    averageTalkMs: 15_000,
    outcomes: { dropped: 1, resolved: 1 },
  });
});

test("a consultation is a wait and a part for the colleague's skill, and the call stays the sender's", async () => {
  const { server, ada, bea, carmen, askLoans, report } = await inCall();
  await askLoans();
  await server.accept(bea);
  await server.advance(5000);
  await wrapUp(server, bea, {});
  await wrapUp(server, ada, {});
  await carmen.must('POST', `/requests/${carmen.id}/rating`, { rating: 4 });

  const sender = {
    handled: 1,
    averageTalkMs: 15_000,
    transfers: 1,
    ratings: 1,
  };
  const colleague = { answered: 1, averageTalkMs: 5000, ratings: 0 };
  expect(await report()).toMatchObject({
    total: { offered: 2, handled: 2 },
    ...{ Billing: sender, Ada: sender, Loans: colleague, Bea: colleague },
  });
});

test('a transfer that is cancelled or runs out is no wait, but one that its customer leaves is', async () => {
  const { server, ada, carmen, call, askLoans, report } = await inCall();
  await askLoans();
  await server.act(ada, 'DELETE', `${call}/transfer`);
  await askLoans();
  await server.advance(periods.transfer);
  expect((await report()).total).toMatchObject({ offered: 1, missed: 0 });

  await askLoans();
  await server.act(carmen, 'DELETE', `/requests/${carmen.id}`);
  expect(await report()).toMatchObject({
    total: { offered: 2, transfers: 0 },
    Loans: { abandoned: 1 },
  });
});

test("a supervisor who joins has a part under the call's skill, and answered no wait", async () => {
  const { server, sam, ada, carmen, call, report } = await inCall();
  await server.act(await sam.connect(), 'POST', `${call}/join`);
  await server.advance(6000);
  await wrapUp(server, sam, {});
  await wrapUp(server, ada, {});
  await carmen.must('POST', `/requests/${carmen.id}/rating`, { rating: 5 });

  expect(await report()).toMatchObject({
    Billing: { offered: 1, handled: 2 },
    Sam: { offered: 0, handled: 1, averageTalkMs: 6000, ratings: 0 },
    Ada: { ratings: 1 },
  });
});

test('a call between colleagues is a part for each from its answer, and one that rang out is none', async () => {
  const { server, ada, bea, report } = await desk();
  const dial = () =>
    server.act(ada, 'POST', '/calls/outbound', { agentId: bea.id });
  await dial();
  await server.advance(periods.dialling);
  await dial();
  await server.advance(3000);
  await server.accept(bea);
  await server.advance(7000);
  await wrapUp(server, ada, {});

  const part = { offered: 0, handled: 1, averageTalkMs: 7000 };
  expect(await report()).toMatchObject({
    ...{ Ada: part, Bea: part },
    none: { offered: 0, handled: 2 },
  });
});
