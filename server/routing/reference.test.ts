import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestServer } from '../testing/server';
import { ReferenceRouter } from './testing/referenceRouter';

const SKILLS = ['Billing', 'Loans'];
const pick = fc.nat(20);
const level = fc.integer({ min: 1, max: 3 });
const rosters = fc.array(
  fc.record({ Billing: level, Loans: level }, { requiredKeys: ['Billing'] }),
  { minLength: 1, maxLength: 4 },
);
const step = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), pick, ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step(5, 'call', { skill: fc.constantFrom(...SKILLS), priority: fc.nat(2) }),
    step(4, 'status', {
      status: fc.constantFrom(
        'available',
        'available',
        'available',
        'away',
        'busy',
      ),
    }),
    step(3, 'accept'),
    step(3, 'decline'),
    step(3, 'end'),
    step(3, 'save'),
    step(1, 'hangUp'),
    step(4, 'wait', { seconds: fc.constantFrom(1, 4, 5, 19, 20, 120, 600) }),
  ),
  { minLength: 30, maxLength: 60 },
);

async function compare(roster, script) {
  const server = await TestServer.start();
  const model = new ReferenceRouter(server.clock.now());
  const by = await server.addAgent('Supervisor', {
    role: 'supervisor',
    skills: {},
  });
  const clients = new Map();
  const act = ({ id }, method, path, body?) =>
    server.act(clients.get(id), method, path, body);
  const stateOf = ({ id }) => clients.get(id).state;

  /** Each step names those it can apply to, and then does the same to the server and the model. */
  const moves = {
    call: [
      () => [null],
      async (_, { skill, priority }) => {
        const customer = await server.caller('Caller', { skill, priority, by });
        clients.set(customer.id, customer);
        model.call(customer.id, skill, priority);
      },
    ],
    status: [
      () =>
        model.agents.filter(
          agent => !agent.inCall && agent.status !== 'wrapup',
        ),
      async (agent, { status }) => {
        await act(agent, 'PUT', '/agents/me/status', { status });
        model.choose(agent, status);
      },
    ],
    accept: [
      () => model.agents.filter(agent => agent.offer),
      async agent => {
        await act(agent, 'POST', `/offers/${stateOf(agent).offer.id}/accept`);
        model.accept(agent);
      },
    ],
    decline: [
      () => model.agents.filter(agent => agent.offer),
      async agent => {
        await act(agent, 'POST', `/offers/${stateOf(agent).offer.id}/decline`);
        model.decline(agent);
      },
    ],
    end: [
      () => model.agents.filter(agent => agent.inCall),
      async agent => {
        await act(
          agent,
          'POST',
          `/sessions/${stateOf(agent).seat.session.id}/leave`,
        );
        model.end(agent);
      },
    ],
    save: [
      () => model.agents.filter(agent => agent.status === 'wrapup'),
      async agent => {
        await act(
          agent,
          'PUT',
          `/callrecords/${stateOf(agent).me.wrapUp.sessionId}`,
          { outcome: 'resolved', notes: '' },
        );
        model.setStatus(agent, 'available');
      },
    ],
    hangUp: [
      () => model.queue,
      async request => {
        await act(request, 'DELETE', `/requests/${request.id}`);
        model.remove(request);
      },
    ],
    wait: [
      () => [null],
      async (_, { seconds }) => {
        await server.advance(seconds * 1000);
        model.wait(seconds * 1000);
      },
    ],
  };

  let offers = 0;
  try {
    for (const skills of roster) {
      const agent = await server.availableAgent('Agent', { skills });
      clients.set(agent.id, agent);
      model.hire(agent.id, skills);
    }
    for (const next of script) {
      const [candidates, apply] = moves[next.type];
      const subjects = candidates();
      if (subjects.length > 0) {
        await apply(subjects[next.pick % subjects.length], next);
        model.route();
      }
      expect(
        model.agents
          .map(stateOf)
          .map(({ me, offer }) => [
            me.status,
            me.missedInRow,
            offer?.requestId,
            offer?.expiresAt,
          ]),
      ).toEqual(
        model.agents.map(({ status, missed, offer }) => [
          status,
          missed,
          offer?.request.id,
          offer?.expiresAt,
        ]),
      );
      offers += model.agents.filter(agent => agent.offer).length;
    }
    const waiting = [...clients.values()].filter(
      client => client.state.visit?.waiting,
    );
    expect(waiting.map(({ id }) => id)).toEqual(
      model.queue.map(({ id }) => id),
    );
  } finally {
    await server.stop();
  }
  return offers;
}

test('random commands and clock jumps ring the same agents as a reference router', async () => {
  let offersCompared = 0;
  await fc.assert(
    fc.asyncProperty(rosters, steps, async (roster, script) => {
      offersCompared += await compare(roster, script);
    }),
    {
      seed: 2027,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 12),
      endOnFailure: true,
    },
  );
  expect(offersCompared).toBeGreaterThan(100);
}, 600_000);
