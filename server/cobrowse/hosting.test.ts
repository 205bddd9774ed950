import { expect, test } from 'vitest';
import { scratchFolder, startServer } from '../testing/setup';
import {
  browsingCall,
  CLINIC,
  customersPage,
  does,
  HELP,
  listSites,
  reportOf,
  seatId,
  snapshotOf,
  stateOf,
} from './testing/calls';

const NOT_HOST = { ok: false, code: 'cobrowse_not_host' };

test('the agent who opens a site hosts it, and nobody else learns its gateway host', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const { frameOrigin, salt } = stateOf(agent).hosting;
  expect(stateOf(customer)).toMatchObject({
    hostId: seatId(agent),
    home: 'agent',
    consent: null,
  });
  for (const secret of [new URL(frameOrigin).host, salt]) {
    expect(JSON.stringify(customer.events)).not.toContain(secret);
  }
});

test('a listed site waits for the customer, who alone can agree, and only to what they were asked', async () => {
  const server = await startServer();
  await listSites(server, CLINIC, 'https://pharmacy.example');
  await server.db
    .updateTable('organisations')
    .set({ cobrowseMasks: '[".iban"]' })
    .execute();
  const { agent, customer } = await browsingCall(server, `${CLINIC}/book`);
  const { load } = stateOf(customer);
  expect(stateOf(customer)).toMatchObject({
    hostId: seatId(customer),
    leaderId: seatId(agent),
    home: 'frame',
    consent: 'asked',
    hosting: { frameOrigin: CLINIC, masked: ['.iban'] },
  });
  expect(stateOf(agent).hosting).toBeNull();
  expect(
    await agent.ask('cobrowse.consent', { load, agree: true }),
  ).toMatchObject(NOT_HOST);
  expect(
    await customer.ask('cobrowse.chunk', snapshotOf('early')),
  ).toMatchObject(NOT_HOST);

  await does(server, agent, 'open', { url: 'pharmacy.example' });
  await does(server, customer, 'consent', { load, agree: true });
  expect(stateOf(agent).consent).toBe('asked');
  await does(server, customer, 'consent', {
    load: stateOf(customer).load,
    agree: true,
  });
  await does(server, agent, 'open', { url: 'pharmacy.example/repeat' });
  expect(stateOf(agent).consent).toBe('given');
  await does(server, agent, 'open', { url: CLINIC });
  expect(stateOf(agent).consent).toBe('asked');
});

test('after a refusal the agent may open the site without the customer, and never directly', async () => {
  const server = await startServer();
  await listSites(server, CLINIC);
  const { agent, customer } = await browsingCall(server, CLINIC);
  await does(server, customer, 'consent', {
    load: stateOf(customer).load,
    agree: false,
  });
  expect(stateOf(agent).consent).toBe('declined');
  expect(await customer.ask('cobrowse.chunk', snapshotOf('no'))).toMatchObject(
    NOT_HOST,
  );

  await does(server, agent, 'open', { url: CLINIC, home: 'agent' });
  await does(server, agent, 'open', { url: `${CLINIC}/prices` });
  expect(stateOf(agent)).toMatchObject({
    hostId: seatId(agent),
    hosting: { frameOrigin: expect.stringMatching(/^http:\/\/[\da-f]{32}\./) },
  });
});

test('a customer’s address loses its query, and their page is never reloaded or revisited by others', async () => {
  const server = await startServer();
  const { agent, customer } = await customersPage(server);
  const url = `${CLINIC}/results?token=hunter2#patient-7`;
  await does(
    server,
    customer,
    'state',
    reportOf(customer, 0, { url, document: 'two' }),
  );
  expect(stateOf(agent)).toMatchObject({
    url: `${CLINIC}/results`,
    canGoBack: false,
  });
  expect(
    JSON.stringify(
      await server.db.selectFrom('cobrowses').selectAll().execute(),
    ),
  ).not.toContain('hunter2');
  expect(await agent.ask('cobrowse.step', { by: 0 })).toMatchObject(NOT_HOST);
  expect(
    await agent.ask('cobrowse.state', reportOf(agent, 0, { url: CLINIC })),
  ).toMatchObject(NOT_HOST);

  await does(server, agent, 'open', { url: HELP });
  expect(stateOf(agent)).toMatchObject({ home: 'agent', canGoBack: false });
});

test('the tab that the customer called from is offered only by them, on a listed site, which may be http', async () => {
  const server = await startServer();
  const site = 'http://localhost:4000';
  await listSites(server, site);
  const { agent, customer } = await server.liveCall();
  const guest = await server.guest(agent, 'Gus');
  for (const [person, offered] of [
    [guest, site],
    [customer, 'https://other.example'],
  ] as const) {
    expect(await person.ask('cobrowse.tab', { site: offered })).toMatchObject({
      code: 'forbidden',
    });
  }
  await does(server, customer, 'tab', { site });
  expect(agent.received('cobrowse.tab')).toEqual([{ site }]);
  expect((await agent.ask('cobrowse.join')).data).toEqual({ sites: [site] });

  await does(server, agent, 'open', { url: ' localhost:4000', home: 'tab' });
  expect(stateOf(agent)).toMatchObject({
    url: `${site}/`,
    home: 'tab',
    consent: 'asked',
  });
  for (const input of [
    { url: 'http://localhost:4001' },
    { url: site, home: 'agent' },
  ]) {
    expect(await agent.ask('cobrowse.open', input)).toMatchObject({
      ok: false,
    });
  }
});

test('a link on an agent’s page is judged as the leader’s', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  await does(server, agent, 'lead', { leaderId: seatId(customer) });
  const url = 'https://bank.example/';
  await does(server, agent, 'open', { url, turn: stateOf(agent).turn });
  expect(stateOf(agent)).toMatchObject({
    url: HELP,
    leaderId: seatId(customer),
    request: { url },
  });
});

test('a guest who leaves, even while leading, does not make the page load again', async () => {
  const server = await startServer({ cobrowse: { intranet: ['10.0.0.0/8'] } });
  const { agent, session } = await browsingCall(server);
  const guest = await server.guest(agent, 'Gus');
  await does(server, agent, 'lead', { leaderId: seatId(guest) });
  const { load, document, hosting } = stateOf(agent);
  await server.act(
    agent,
    'DELETE',
    `/sessions/${session.id}/participants/${seatId(guest)}`,
  );
  await expect
    .poll(() => stateOf(agent))
    .toMatchObject({ leaderId: seatId(agent), load, document, hosting });
});

test('when the host leaves, the next agent opens the address afresh and everyone is told', async () => {
  const server = await startServer();
  const { agent, customer, session } = await browsingCall(server);
  const { document } = stateOf(agent);
  const colleague = await server.availableAgent('Bo', {
    skills: { Claims: 3 },
  });
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toSkillId: await server.skillId('Claims'),
    warm: false,
  });
  await expect.poll(() => stateOf(customer).hostId).toBeNull();
  await server.accept(colleague);
  await does(server, colleague, 'join');
  expect(stateOf(customer)).toMatchObject({
    hostId: seatId(colleague),
    url: HELP,
    reopened: true,
  });
  expect(stateOf(customer).document).not.toBe(document);
});

test('a customer’s page stays as it is through a transfer and a restart', async () => {
  const server = await startServer({ dataDir: scratchFolder() });
  const { agent, customer, session } = await customersPage(server);
  const { load, hosting } = stateOf(customer);
  const colleague = await server.availableAgent('Bo');
  await server.act(agent, 'POST', `/sessions/${session.id}/transfer`, {
    toAgentId: colleague.id,
    warm: false,
  });
  await server.accept(colleague);
  await expect.poll(() => stateOf(customer).leaderId).toBe(seatId(colleague));
  await server.restart();
  customer.events = [];
  await customer.connect();
  await does(server, customer, 'join');
  expect(stateOf(customer)).toMatchObject({
    load,
    hosting,
    consent: 'given',
    reopened: false,
  });
});

test('a tablet is held to the gateway’s rule about private addresses', async () => {
  const server = await startServer({
    cobrowse: { intranet: ['10.20.0.0/16', '127.0.0.2'] },
  });
  const { agent } = await server.liveCall();
  // These are only judged: nothing connects to them.
  for (const [host, verdict] of [
    ['127.0.0.1', 'private_address'],
    ['2130706433', 'private_address'],
    ['10.21.0.1', 'private_address'],
    ['192.168.1.1', 'private_address'],
    ['10.20.0.1', null],
    ['127.0.0.2', null],
    ['93.184.216.34', null],
  ]) {
    await does(server, agent, 'open', { url: `https://${host}/` });
    expect((await agent.ask('cobrowse.vet')).data, host!).toBe(verdict);
  }
});
