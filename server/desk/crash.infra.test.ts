import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../base/db/open';
import { migrations } from '../schema/migrations';
import { brokenInvariants } from '../sessions/testing/invariants';
import { DeskProcess } from '../testing/process';

const KILLS = 50;

/** One step of an agent's day, chosen from what the server says now. Returns a saved record. */
async function work(desk, agent, skillId) {
  const { me, offer, seat } = agent.state;
  if (seat) {
    await agent.http('POST', `/sessions/${seat.session.id}/leave`);
  } else if (me.wrapUp) {
    const { sessionId } = me.wrapUp;
    return agent.must('PUT', `/callrecords/${sessionId}`, {
      outcome: 'resolved',
      notes: `Notes on ${sessionId}`,
    });
  } else if (offer) {
    await agent.http('POST', `/offers/${offer.id}/accept`);
  } else if (skillId) {
    await desk.client().must('POST', '/orgs/clinic/requests', {
      skillId,
      customerName: 'Caller',
      channel: 'web',
    });
  }
}

test('fifty kills during writes lose no acknowledged record and leave nobody stuck', async () => {
  const desk = new DeskProcess();
  onTestFinished(() => desk.stop());
  await desk.run('org', 'add', 'clinic', '--name', 'Clinic');
  await desk.serve();
  const agents = await Promise.all(
    ['Ada', 'Ben', 'Cleo'].map(name =>
      desk.addAgent(name, 'clinic', '--skill', 'Billing:3'),
    ),
  );
  const [{ id: skillId }] = (
    await desk.client().must('GET', '/orgs/clinic/topics')
  ).items;
  await Promise.all(
    agents.map(agent =>
      agent.must('PUT', '/agents/me/status', { status: 'available' }),
    ),
  );
  const db = await openDatabase(
    { dataDir: desk.data, databaseUrl: null },
    migrations,
  );
  onTestFinished(() => db.destroy());

  const acknowledged = new Map();
  for (let round = 0; round < KILLS; round += 1) {
    await Promise.all(agents.map(agent => agent.connect()));
    // The kill follows a varying number of replies, while the other agents' writes are in flight.
    let repliesLeft = 5 + ((round * 7) % 13);
    let killed;
    await Promise.all(
      agents.map(async agent => {
        try {
          for (;;) {
            const record = await work(desk, agent, skillId);
            if (record) {
              acknowledged.set(record.sessionId, { agent, record });
            }
            if (--repliesLeft === 0) {
              killed = desk.kill('SIGKILL');
            }
          }
        } catch (error) {
          if (!killed) {
            throw error;
          }
        }
      }),
    );
    await killed;
    await desk.serve();
    expect(await brokenInvariants(db)).toEqual([]);
  }

  expect(acknowledged.size).toBeGreaterThan(KILLS);
  for (const [sessionId, { agent, record }] of acknowledged) {
    expect(await agent.must('GET', `/callrecords/${sessionId}`)).toEqual(
      record,
    );
  }
  for (const agent of agents) {
    await agent.connect();
    await expect
      .poll(async () => {
        await work(desk, agent, null);
        return (await agent.must('GET', '/me')).status;
      })
      .toBe('available');
  }
}, 400_000);
