import type { TestClient } from '../../testing/client';
import type { TestServer } from '../../testing/server';

export const NUMBER = '+442079460958';

export async function listOf(agent: TestClient, query = '') {
  return (await agent.must('GET', `/followups${query}`)).items;
}

export async function askForCallBack(
  server: TestServer,
  customerName = 'Carmen',
  skill = 'Billing',
) {
  await server.act(server.client(), 'POST', '/orgs/clinic/callbacks', {
    customerName,
    skillId: await server.skillId(skill),
    callAddress: NUMBER,
  });
}

export const callFollowUp = (server: TestServer, agent: TestClient, { id }) =>
  server.act(agent, 'POST', '/calls/outbound', { followUpId: id });

export const codeOf = ({ invitations }) => invitations[0].link.split('=')[1];

/** The person who was dialled opens the link, and joins. */
export const pickUp = (server: TestServer, session) =>
  server.act(server.client(), 'POST', '/invitations/redeem', {
    code: codeOf(session),
  });

export async function eventsOf({ db }: TestServer, kinds: RegExp) {
  const all = await db
    .selectFrom('callEvents')
    .selectAll()
    .orderBy('id')
    .execute();
  return all.filter(({ kind }) => kinds.test(kind));
}
