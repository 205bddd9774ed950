import { randomUUID } from 'node:crypto';
import { addApiKey } from '../../accounts/apiKeys';
import { addContent } from '../../content/library';
import { guide } from '../../content/testing/files';
import type { TestClient } from '../../testing/client';
import type { TestServer } from '../../testing/server';

/** Never fetched: the server only passes this address on. */
export const SITE = 'https://site.invalid/';

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Caller = keyof World['callers'];

async function succeed(client: TestClient, name: string, input: unknown) {
  const reply = await client.ask(name, input);
  if (!reply.ok) {
    throw new Error(`${name}: ${reply.message}`);
  }
  return reply.data;
}

/** People whose tokens have ended, each of whom could once do anything. */
async function formerSupervisors(
  server: TestServer,
  supervisor: TestClient,
  org: TestServer['org'],
) {
  const signedOut = await server.addAgent('Otto', { org, role: 'supervisor' });
  await signedOut.must('POST', '/auth/sign-out');
  const deactivated = await server.addAgent('Dee', { org, role: 'supervisor' });
  await supervisor.must('PUT', `/agents/${deactivated.id}`, { active: false });
  return { signedOut, deactivated };
}

/** A new organisation with a live call, a ringing one, one of everything, and every kind of caller. */
export async function buildWorld(server: TestServer) {
  server.clients.splice(0).forEach(({ socket }) => socket?.disconnect());
  const org = await server.addOrg(randomUUID());
  const supervisor = await server.addAgent('Sam', { org, role: 'supervisor' });
  const { agent, customer, session } = await server.liveCall({ org });
  const sessionId = session.id;
  const guest = await server.guest(agent, 'Gil');
  const removedGuest = await server.guest(agent, 'Rex');
  await agent.must(
    'DELETE',
    `/sessions/${sessionId}/participants/${removedGuest.state.seat!.id}`,
  );
  const otherAgent = await server.availableAgent('Ben', {
    org,
    skills: { Loans: 3 },
  });
  const otherCustomer = await server.caller('Wanda', { org, skill: 'Loans' });
  const otherOrg = await server.addOrg(randomUUID());
  const outsider = await server.addAgent('Olga', {
    org: otherOrg,
    role: 'supervisor',
  });
  await Promise.all([supervisor.connect(), outsider.connect()]);

  const content = await addContent(
    server.db,
    { orgId: org.id, createdBy: supervisor.id },
    { title: 'Guide', type: 'pdf', mediaType: 'application/pdf', bytes: guide },
    server.clock.now(),
  );
  await succeed(agent, 'share.item', { sessionId, contentId: content.id });
  await succeed(customer, 'share.link', { sessionId, url: SITE });
  const { items } = await succeed(agent, 'share.sync', { sessionId });
  await succeed(agent, 'cobrowse.open', { url: SITE });
  const invitation = await agent.must('POST', `/sessions/${sessionId}/invite`, {
    name: 'Ivy',
  });
  const contact = await agent.must('POST', '/contacts', {
    kind: 'partner',
    name: 'Pat',
    callAddress: '+442071838750',
  });
  const key = await addApiKey(server.db, { orgId: org.id, name: 'CRM' }, 0);
  const former = await formerSupervisors(server, supervisor, org);
  await server.settle();
  const { turn } = await server.db
    .selectFrom('cobrowses')
    .select('turn')
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();

  return {
    server,
    org,
    sessionId,
    turn,
    contentId: content.id,
    fileId: content.fileId,
    sharedPdfId: items.find(({ type }) => type === 'pdf').id,
    sharedLinkId: items.find(({ type }) => type === 'link').id,
    contactId: contact.id,
    invitationId: invitation.id,
    linkCode: invitation.link.split('=')[1],
    offerId: otherAgent.state.offer!.id,
    skillId: await server.skillId('Spare', org),
    guestSeatId: guest.state.seat!.id,
    customerSeatId: customer.state.seat!.id,
    callers: {
      none: server.client(),
      customer,
      guest,
      removedGuest,
      /** Waiting, and ringing for `otherAgent`. */
      otherCustomer,
      agent,
      otherAgent,
      supervisor,
      /** A supervisor of another organisation. */
      outsider,
      key: server.client(key.id, key.token),
      ...former,
    },
  };
}
