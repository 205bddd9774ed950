import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { periods } from '../../protocol/limits';
import { revokeApiKey } from '../accounts/apiKeys';
import { startServer } from '../testing/setup';
import { carmen, issueLink, keyHolder, openLink } from './testing/links';

test('a link gives the name, skill and priority, whatever the request says', async () => {
  const server = await startServer();
  const ada = await server.addAgent('Ada');
  const skillId = await server.skillId('Billing');
  await server.caller('Wanda');
  const link = await issueLink(server, { skillId, priority: 4 });
  await openLink(server, link, {
    customerName: 'Mallory',
    skillId: await server.skillId('Loans'),
    priority: 9,
  });

  expect(link.url).toBe(`${server.url}/join/clinic#link=${link.code}`);
  expect((await ada.must('GET', '/queue')).items).toMatchObject([
    { customerName: 'Carmen Ruiz', skillName: 'Billing', priority: 4 },
    { customerName: 'Wanda' },
  ]);
  const stored = JSON.stringify([
    await server.db.selectFrom('links').selectAll().execute(),
    await server.db.selectFrom('apiKeys').selectAll().execute(),
  ]);
  expect(stored).not.toContain(link.code);
  expect(stored).not.toContain(link.key.token);
});

test("without a skill it takes its agent's best, or else the customer's choice", async () => {
  const server = await startServer();
  const ada = await server.addAgent('Ada', {
    skills: { Billing: 2, Loans: 4 },
  });
  const topicsOf = async ({ code }) =>
    (
      await server.client().must('POST', '/links/preview', { link: code })
    ).items.map(({ name }) => name);
  const open = await issueLink(server);

  expect(await topicsOf(await issueLink(server, { agentId: ada.id }))).toEqual([
    'Loans',
  ]);
  expect(await topicsOf(open)).toEqual(['Billing', 'Loans']);
  await expect(openLink(server, open)).rejects.toThrow('unknown_skill');
  const skillId = await server.skillId('Loans');
  const customer = await openLink(server, open, { skillId });
  expect(customer.state.visit!.skillName).toBe('Loans');
});

test('it ends when it expires or is revoked, and works for one organisation', async () => {
  const server = await startServer();
  await server.skillId('Billing');
  const [lasting, revoked] = [await issueLink(server), await issueLink(server)];
  const waiting = await openLink(server, revoked);
  await server.act(revoked.key, 'DELETE', `/links/${revoked.id}`);
  await server.act(revoked.key, 'DELETE', `/links/${revoked.id}`);

  expect(waiting.state.visit!.ending).toBe('turned_away');
  await expect(openLink(server, revoked)).rejects.toThrow('link_expired');
  expect((await lasting.key.must('GET', '/links')).items).toMatchObject([
    { id: lasting.id, ...carmen },
  ]);
  const bank = await server.addOrg('bank');
  await expect(openLink(server, lasting, {}, bank)).rejects.toThrow(
    'link_unknown',
  );
  const outsider = await keyHolder(server, bank);
  expect((await outsider.http('DELETE', `/links/${lasting.id}`)).status).toBe(
    404,
  );

  const brief = await issueLink(server, {
    expiresAt: server.clock.now() + 1000,
  });
  await server.advance(1000);
  await expect(openLink(server, brief)).rejects.toThrow('link_expired');
  await revokeApiKey(server.db, lasting.key.id, server.clock.now());
  expect((await lasting.key.http('GET', '/links')).status).toBe(401);
});

test('a second device takes over the wait, but not a call', async () => {
  const server = await startServer();
  const ada = await server.availableAgent('Ada');
  const link = await issueLink(server);
  const phone = await openLink(server, link);
  const laptop = await openLink(server, link);

  expect(laptop.id).toBe(phone.id);
  expect(phone.received('dismissed')).toEqual([{ reason: 'replaced' }]);
  await server.accept(ada);
  await expect(openLink(server, link)).rejects.toThrow('link_in_use');
  await server.act(laptop, 'DELETE', `/requests/${laptop.id}`);
  expect((await openLink(server, link)).id).not.toBe(phone.id);
});

test('bad input is refused by its cause', async () => {
  const server = await startServer();
  const key = await keyHolder(server);
  const now = server.clock.now();
  const stranger = await server.addAgent('Olga', {
    org: await server.addOrg('bank'),
  });
  for (const [code, fields] of [
    ['reference_blank', { customer: { ...carmen, reference: ' ' } }],
    ['details_invalid', { customer: { ...carmen, details: { a: {} } } }],
    ['number_needs_country', { customer: { ...carmen, callAddress: '0207' } }],
    ['unknown_skill', { skillId: randomUUID() }],
    ['unknown_agent', { agentId: stranger.id }],
    ['time_invalid', { startsAt: '2027-03-01 14:30' }],
    ['link_ends_too_soon', { startsAt: Math.floor(now / 1000) }],
    ['link_ends_too_soon', { startsAt: now + 2000, expiresAt: now + 1000 }],
    ['link_lasts_too_long', { expiresAt: now + periods.longestLink + 1 }],
  ] as const) {
    const body = { customer: carmen, ...fields };
    expect((await key.http('POST', '/links', body)).body.code).toBe(code);
  }
  expect((await key.must('GET', '/links')).items).toEqual([]);
});
