import { randomUUID } from 'node:crypto';
import { Weekday } from '../../../protocol/hours';
import { guide, logo, upload } from '../../content/testing/files';
import {
  agents,
  anyone,
  at,
  colleagues,
  type Row,
  type Sample,
  seated,
  supervisors,
} from './rows';
import { SITE, type World } from './world';

const record = ({ sessionId }: World): Sample => ({ params: { sessionId } });
const allDay = [{ opens: '00:00', closes: '00:00' }];
/** Open at all times, so that callers in other rows are let in. */
const hours = {
  week: Object.fromEntries(Weekday.options.map(day => [day, allDay])),
  holidays: ['2000-01-01'],
};
const days = { from: '2030-01-01', to: '2030-01-31' };
const contact = {
  kind: 'customer',
  name: 'Cy',
  organisation: 'Acme',
  callAddress: 'cy@example.com',
  email: 'cy@example.com',
  notes: 'Hi',
};

/** A record can be written once its agent has left the call. */
async function afterCall(world: World) {
  await world.server.act(
    world.callers.agent,
    'POST',
    `/sessions/${world.sessionId}/leave`,
  );
  return record(world);
}

const linked = { reference: 'P-1', name: 'Cy' };
const personalLink = ({ callers }: World) =>
  callers.key.must('POST', '/links', { customer: linked });

async function asLastPage(world: World, body?: unknown) {
  await world.server.act(
    world.callers.customer,
    'DELETE',
    `/requests/${world.callers.customer.id}`,
  );
  return at(world.callers.customer.id, body);
}

/** A call-back that the agent's skill owns. */
async function callBack({ server, org, callers }: World) {
  await server.client().must('POST', `/orgs/${org.slug}/callbacks`, {
    customerName: 'Cy',
    skillId: await server.skillId('Loans', org),
    callAddress: contact.email,
  });
  return at((await callers.otherAgent.must('GET', '/followups')).items[0].id);
}

/** The link of a call that rang out. */
async function missedCall({ server, org }: World) {
  const agent = await server.availableAgent('Fay', { org, skills: {} });
  const { id } = await agent.must('POST', '/contacts', contact);
  const { invitations } = await agent.must('POST', '/calls/outbound', {
    contactId: id,
  });
  await server.advance(45_000);
  return { body: { code: invitations[0].link.split('=')[1] } };
}

async function freeColleague({ server, org }: World) {
  return (await server.availableAgent('Fay', { org, skills: {} })).id;
}

/** Pages and sign-in, which are for anyone and are no part of the API. */
export const publicPages = [
  'GET /',
  'GET /openapi.json',
  'GET /join/:slug',
  'GET /cobrowse/viewer',
  'GET /cobrowse/bridge.js',
  'GET /mirror/:pass/:id',
  'GET /join/:slug/',
  'GET /button.js',
  'GET /button/call.js',
  'GET /embed/:slug',
  'GET /embed/:slug/status',
  ...['agent', 'stage', 'cobrowse', 'customer'].flatMap(name => [
    `GET /${name}`,
    `GET /${name}/*`,
  ]),
  ...['GET', 'POST', 'OPTIONS'].map(method => `${method} /oidc/*`),
  'GET /sign-in/:uid',
  'POST /sign-in/:uid',
];

export const routes: Record<string, Row> = {
  'GET /healthz': [anyone],
  'GET /auth/config': [anyone],
  'POST /auth/sign-out': [agents],
  'POST /auth/sign-out-everywhere': [agents],
  'POST /auth/revoke': [
    anyone,
    () => ({ body: { tokenHash: '0'.repeat(64) } }),
  ],
  'GET /notes-keys/:id': [agents, () => at(randomUUID())],
  'POST /notes-keys': [
    colleagues,
    w => ({ body: { agentId: w.callers.agent.id } }),
  ],
  'GET /me': [agents],
  'PUT /agents/me/password': [
    agents,
    async ({ server, callers }) => ({
      body: {
        currentPassword: await server.passwordFor(callers.agent),
        newPassword: 'a long enough one',
      },
    }),
  ],
  'PUT /agents/me/status': [agents, () => ({ body: { status: 'away' } })],
  'PUT /agents/me/after-wrap-up': [
    agents,
    () => ({ body: { status: 'away' } }),
  ],

  'GET /customers': [[...supervisors, 'key'], () => ({ query: { q: 'a' } })],
  'GET /customers/:id/export': [
    ['supervisor', 'key'],
    w => at(w.callers.customer.id),
  ],
  'DELETE /customers/:id': [
    ['supervisor', 'key'],
    w => at(w.callers.otherCustomer.id),
  ],
  'GET /organisation/retention': [supervisors],
  'GET /organisation/retention/preview': [
    supervisors,
    () => ({ query: { days: '30' } }),
  ],
  'PUT /organisation/retention': [supervisors, () => ({ body: { days: 30 } })],
  'GET /audit': [[...supervisors, 'key']],
  'GET /organisation': [agents],
  'PUT /organisation': [
    supervisors,
    () => ({
      body: { name: 'Acme', timeZone: 'Europe/Paris', privacyUrl: SITE },
    }),
  ],
  'GET /organisation/hours': [supervisors],
  'PUT /organisation/hours': [supervisors, () => ({ body: hours })],
  'DELETE /organisation/hours': [supervisors],
  'PUT /skills/:id/hours': [['supervisor'], w => at(w.skillId, hours)],
  'DELETE /skills/:id/hours': [['supervisor'], w => at(w.skillId)],
  'GET /requests/:id/takeaway': [['customer'], w => asLastPage(w)],
  'POST /requests/:id/rating': [
    ['customer'],
    w => asLastPage(w, { rating: 5 }),
  ],
  'POST /organisation/logo': [supervisors, () => ({ file: logo })],
  'DELETE /organisation/logo': [supervisors],
  'GET /orgs/:slug': [anyone, ({ org }) => ({ params: { slug: org.slug } })],
  'GET /orgs/:slug/logo': [
    anyone,
    async ({ org, callers }) => {
      await upload(callers.supervisor, '/organisation/logo', logo);
      return { params: { slug: org.slug } };
    },
  ],
  'GET /orgs/:slug/topics': [
    anyone,
    ({ org }) => ({ params: { slug: org.slug } }),
  ],
  'POST /orgs/:slug/requests': [
    ['supervisor'],
    ({ org, skillId }) => ({
      params: { slug: org.slug },
      body: { skillId, customerName: 'Vip', channel: 'web', priority: 5 },
    }),
  ],
  'POST /links': [
    [...supervisors, 'key'],
    () => ({
      body: {
        customer: {
          ...linked,
          callAddress: 'cy@example.com',
          language: 'es',
          details: { Plan: 'Gold' },
        },
        priority: 2,
      },
    }),
  ],
  'GET /links': [[...supervisors, 'key']],
  'DELETE /links/:id': [
    ['supervisor', 'key'],
    async w => at((await personalLink(w)).id),
  ],
  'POST /links/preview': [
    anyone,
    async w => ({ body: { link: (await personalLink(w)).url.split('=')[1] } }),
  ],
  'GET /appointments': [agents],
  'GET /sessions/:sessionId/caller': [['agent', 'supervisor', 'key'], record],
  'GET /requests/:id': [colleagues, w => at(w.callers.customer.id)],
  'DELETE /requests/:id': [
    ['otherCustomer', 'supervisor'],
    w => at(w.callers.otherCustomer.id),
  ],
  'POST /requests/:id/reconnect': [
    ['customer'],
    async ({ server, callers, sessionId }) => {
      await server.act(callers.agent, 'POST', `/sessions/${sessionId}/leave`, {
        reason: 'connection_lost',
      });
      return at(callers.customer.id);
    },
  ],
  'POST /requests/:id/callback': [
    ['otherCustomer'],
    w => at(w.callers.otherCustomer.id, { callAddress: contact.email }),
  ],
  'POST /orgs/:slug/callbacks': [
    anyone,
    ({ org, skillId }) => ({
      params: { slug: org.slug },
      body: { skillId, customerName: 'Cy', callAddress: contact.email },
    }),
  ],
  'POST /invitations/missed': [anyone, missedCall],
  'POST /invitations/return': [anyone, missedCall],
  'GET /followups': [agents],
  'DELETE /followups/:id': [['otherAgent', 'supervisor'], callBack],
  'GET /queue': [agents],
  'POST /offers/:id/accept': [['otherAgent'], w => at(w.offerId)],
  'POST /offers/:id/decline': [['otherAgent'], w => at(w.offerId)],

  'POST /calls/outbound': [
    colleagues,
    async w => ({ body: { agentId: await freeColleague(w) } }),
  ],
  'POST /sessions/:id/leave': [['agent'], w => at(w.sessionId)],
  'POST /sessions/:id/transfer': [
    ['agent'],
    async w =>
      at(w.sessionId, {
        toAgentId: await freeColleague(w),
        warm: true,
        note: 'Hi',
      }),
  ],
  'DELETE /sessions/:id/transfer': [['agent'], w => at(w.sessionId)],
  'POST /sessions/:id/hold': [['agent'], w => at(w.sessionId)],
  'DELETE /sessions/:id/hold': [['agent'], w => at(w.sessionId)],
  'PUT /sessions/:id/aside/:participantId': [
    ['agent'],
    async ({ server, callers, sessionId: id }) => {
      await server.act(callers.agent, 'POST', `/sessions/${id}/hold`);
      return { params: { id, participantId: callers.guest.id } };
    },
  ],
  'POST /sessions/:id/invite': [
    ['agent'],
    w => at(w.sessionId, { name: 'Jo', callAddress: 'jo@example.com' }),
  ],
  'DELETE /sessions/:id/invitations/:invitationId': [
    ['agent'],
    w => ({ params: { id: w.sessionId, invitationId: w.invitationId } }),
  ],
  'DELETE /sessions/:id/participants/:participantId': [
    ['agent'],
    w => ({ params: { id: w.sessionId, participantId: w.guestSeatId } }),
  ],
  'GET /sessions': [supervisors],
  'POST /sessions/:id/join': [['supervisor'], w => at(w.sessionId)],
  'POST /sessions/:id/end': [['supervisor'], w => at(w.sessionId)],
  'POST /sessions/:id/help': [['agent'], w => at(w.sessionId)],
  'DELETE /sessions/:id/help': [['agent'], w => at(w.sessionId)],
  'POST /requests/:id/front': [
    ['supervisor'],
    w => at(w.callers.otherCustomer.id),
  ],
  'POST /requests/:id/assign': [
    ['supervisor'],
    async w =>
      at(w.callers.otherCustomer.id, { agentId: await freeColleague(w) }),
  ],
  'POST /agents/:id/away': [['supervisor'], w => at(w.callers.otherAgent.id)],
  'POST /invitations/preview': [anyone, w => ({ body: { code: w.linkCode } })],
  'POST /invitations/redeem': [anyone, w => ({ body: { code: w.linkCode } })],

  'GET /calls': [[...agents, 'key']],
  'GET /callrecords/:sessionId': [
    ['agent', 'supervisor', 'key'],
    async w => ({
      ...(await afterCall(w)),
      query: { agentId: w.callers.agent.id },
    }),
  ],
  'GET /sessions/:sessionId/story': [['agent', 'supervisor', 'key'], record],
  'PUT /callrecords/:sessionId': [
    ['agent'],
    async w => ({
      ...(await afterCall(w)),
      body: { outcome: 'resolved', notes: 'Hi', baseVersion: 0 },
    }),
  ],
  'GET /callrecords/:sessionId/followup': [['agent'], record],
  'DELETE /callrecords/:sessionId/notes': [['agent'], afterCall],

  'GET /contacts': [agents],
  'POST /contacts': [agents, () => ({ body: contact })],
  'GET /contacts/:id': [['agent'], w => at(w.contactId)],
  'PUT /contacts/:id': [['agent'], w => at(w.contactId, contact)],
  'DELETE /contacts/:id': [['agent'], w => at(w.contactId)],

  'GET /languages': [agents],
  'GET /skills': [agents],
  'POST /skills': [
    supervisors,
    () => ({ body: { name: 'Claims', active: true } }),
  ],
  'PUT /skills/:id': [
    ['supervisor'],
    w => at(w.skillId, { name: 'Claims', active: true }),
  ],
  'DELETE /skills/:id': [['supervisor'], w => at(w.skillId)],
  'GET /reports/summary': [[...supervisors, 'key'], () => ({ query: days })],
  'GET /reports/calls.csv': [[...supervisors, 'key'], () => ({ query: days })],
  'GET /queues': [supervisors],
  'GET /agents': [agents],
  'POST /agents': [
    supervisors,
    () => ({
      body: {
        displayName: 'Nia',
        email: `${randomUUID()}@example.com`,
        role: 'agent',
        skills: [],
      },
    }),
  ],
  'PUT /agents/:id': [
    ['supervisor'],
    w =>
      at(w.callers.otherAgent.id, { displayName: 'Bea', role: 'supervisor' }),
  ],
  'GET /agents/:id/skills': [colleagues, w => at(w.callers.otherAgent.id)],
  'PUT /agents/:id/skills': [
    ['supervisor'],
    w =>
      at(w.callers.otherAgent.id, {
        skills: [{ skillId: w.skillId, level: 5 }],
      }),
  ],
  'DELETE /agents/:id/identity': [
    ['supervisor'],
    w => at(w.callers.otherAgent.id),
  ],
  'POST /agents/:id/password': [
    ['supervisor'],
    w => at(w.callers.otherAgent.id),
  ],

  'GET /content': [agents],
  'POST /content': [
    supervisors,
    () => ({ body: { title: 'Site', type: 'link', url: SITE } }),
  ],
  'POST /content/uploads': [supervisors, () => ({ file: guide })],
  'GET /content/:id/framing': [['supervisor'], w => at(w.contentId)],
  'PUT /content/:id': [
    ['supervisor'],
    w => at(w.contentId, { title: 'Renamed' }),
  ],
  'DELETE /content/:id': [['supervisor'], w => at(w.contentId)],
  'GET /files/:id': [[...colleagues, 'customer', 'guest'], w => at(w.fileId!)],
  'GET /sessions/:id/shared': [['agent', 'supervisor'], w => at(w.sessionId)],
  'POST /sessions/:id/uploads': [
    seated,
    w => ({ ...at(w.sessionId), file: guide }),
  ],
  'GET /shared/:id/framing': [
    [...seated, 'supervisor'],
    w => at(w.sharedPdfId),
  ],
  'DELETE /shared/:id': [['supervisor'], w => at(w.sharedLinkId)],
};
