import type { TestClient } from '../../testing/client';
import type { TestServer } from '../../testing/server';

export type Plan = {
  skill: string;
  waitSec: number;
  /** Whether Bea declines it first. */
  declined?: boolean;
  ending: 'answered' | 'abandoned' | 'deferred' | 'expired' | 'removed';
  name?: string;
  talkSec?: number;
  holdSec?: number | null;
  leavesOnHold?: boolean;
  /** Where Ada sends the call: to Bea, or to a skill in which Bea answers. */
  transferTo?: string | null;
  wrapUpSec?: number;
  outcome?: string | null;
  rating?: number | null;
};

export type Entry = {
  at: number;
  what: string;
  skill: string | null;
  agent?: string;
  value?: number;
};

/** Acts calls out through the API, and writes down by itself what happened. It never reads the database. */
export async function openDiary(server: TestServer) {
  const skills = { Billing: 3, Loans: 3 };
  const staff = {
    Ada: await (await server.addAgent('Ada', { skills })).connect(),
    Bea: await (await server.addAgent('Bea', { skills })).connect(),
  };
  const supervisor = await server.addAgent('Sam', { role: 'supervisor' });
  const entries: Entry[] = [];
  const now = () => server.clock.now();
  const note = (what, skill, agent?, value?, at = now()) =>
    entries.push({ at, what, skill, agent, value });
  const pass = (seconds: number) => server.advance(seconds * 1000);
  const become = (agent: string, status: string) =>
    server.act(staff[agent], 'PUT', '/agents/me/status', { status });

  async function answer(agent: string, skill: string, queuedAt?: number) {
    if (!staff[agent].state.offer) {
      await become(agent, 'available');
    }
    const { id } = await server.accept(staff[agent]);
    if (queuedAt !== undefined) {
      note('answered', skill, agent, now() - queuedAt);
    }
    return { agent, skill, id, since: now() };
  }

  /** For an agent who has just left the call. */
  async function wrapUp(
    { agent, skill, id, since },
    plan: Plan,
    leftAt = now(),
  ) {
    const { wrapUpSec = 0, outcome = 'resolved' } = plan;
    note('handled', skill, agent, leftAt - since, since);
    await pass(outcome ? wrapUpSec : 120 - (now() - leftAt) / 1000);
    if (outcome) {
      await server.act(staff[agent], 'PUT', `/callrecords/${id}`, {
        outcome,
        notes: '',
      });
      note(outcome, skill, agent, 1, since);
    }
    if (now() > leftAt) {
      note('wrapUp', skill, agent, now() - leftAt);
    }
    await become(agent, 'away');
  }

  async function transfer(part, plan: Plan) {
    const toBea = plan.transferTo === 'Bea';
    const skill = toBea ? part.skill : plan.transferTo!;
    await become('Bea', 'available');
    await server.act(staff.Ada, 'POST', `/sessions/${part.id}/transfer`, {
      warm: false,
      ...(toBea
        ? { toAgentId: staff.Bea.id }
        : { toSkillId: await server.skillId(skill) }),
    });
    const next = await answer('Bea', skill, toBea ? undefined : now());
    note('transferred', part.skill, 'Ada');
    await wrapUp(part, plan);
    return next;
  }

  async function talk(customer: TestClient, plan: Plan, queuedAt: number) {
    const { talkSec = 0, holdSec, rating } = plan;
    let part = await answer('Ada', plan.skill, queuedAt);
    await pass(talkSec);
    if (plan.transferTo) {
      part = await transfer(part, plan);
    }
    const { agent, skill, id } = part;
    if (holdSec) {
      await server.act(staff[agent], 'POST', `/sessions/${id}/hold`);
      await pass(holdSec);
      note('hold', skill, agent, holdSec * 1000);
      if (!plan.leavesOnHold) {
        await server.act(staff[agent], 'DELETE', `/sessions/${id}/hold`);
      }
    }
    await server.act(customer, 'DELETE', `/requests/${customer.id}`);
    if (rating) {
      await server.act(customer, 'POST', `/requests/${customer.id}/rating`, {
        rating,
      });
      note('rated', skill, agent, rating);
    }
    await wrapUp(part, plan);
  }

  async function callBack(skill: string) {
    const [followUp] = (await staff.Ada.must('GET', '/followups')).items.filter(
      ({ cause }) => cause === 'callback',
    );
    const session = await server.act(staff.Ada, 'POST', '/calls/outbound', {
      followUpId: followUp.id,
    });
    await server.act(server.client(), 'POST', '/invitations/redeem', {
      code: session.invitations[0].link.split('=')[1],
    });
    note('calledBack', skill, 'Ada');
    await server.act(staff.Ada, 'POST', `/sessions/${session.id}/leave`);
    return { agent: 'Ada', skill: null, id: session.id, since: now() };
  }

  async function play(plan: Plan) {
    const { skill, ending, name = 'Carmen' } = plan;
    const customer = await server.caller(name, { skill });
    const queuedAt = now();
    const own = `/requests/${customer.id}`;
    if (plan.declined) {
      await become('Bea', 'available');
      const { id } = staff.Bea.state.offer!;
      await server.act(staff.Bea, 'POST', `/offers/${id}/decline`);
      note('missed', skill, 'Bea');
      await become('Bea', 'away');
    }
    await pass(ending === 'expired' ? 15 * 60 : plan.waitSec);
    if (ending === 'answered') {
      await talk(customer, plan, queuedAt);
    } else {
      note(ending, skill);
    }
    if (ending === 'abandoned' || ending === 'removed') {
      const by = ending === 'removed' ? supervisor : customer;
      await server.act(by, 'DELETE', own);
    } else if (ending === 'deferred') {
      await server.act(customer, 'POST', `${own}/callback`, {
        callAddress: 'carmen@example.com',
      });
      await wrapUp(await callBack(skill), plan);
    }
    await server.disconnect(customer);
  }

  return { entries, play, supervisor, staff };
}
