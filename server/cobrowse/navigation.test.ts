import { expect, test } from 'vitest';
import { cobrowseLimits } from '../../protocol/cobrowse/place';
import { startServer } from '../testing/setup';
import {
  browsingCall,
  does,
  HELP,
  reportOf,
  scrolledTo,
  seatId,
  stateOf,
} from './testing/calls';

const BANK = 'https://bank.example/';

test('addresses work as people type them, and anything but https is rejected with the reason', async () => {
  const server = await startServer({
    publicUrl: 'https://desk.example',
    cobrowse: { gatewayUrl: 'https://browse.example' },
  });
  const { agent, customer } = await server.liveCall();
  for (const [typed, url] of [
    ['example.com/help', 'https://example.com/help'],
    ['HTTPS://Example.com ', 'https://example.com/'],
    ['\u200b example.com:8443/A?b=C#d\n', 'https://example.com:8443/A?b=C#d'],
    ['ｅｘａｍｐｌｅ．ｃｏｍ／ｘ', 'https://example.com/%EF%BD%98'],
    ['bücher.example', 'https://xn--bcher-kva.example/'],
  ]) {
    await does(server, agent, 'open', { url: typed });
    expect(stateOf(customer).url).toBe(url);
  }
  const { rev } = stateOf(customer);
  for (const [url, code] of [
    ['http://example.com', 'url_not_https'],
    [' HTTP://example.com', 'url_not_https'],
    // eslint-disable-next-line no-script-url
    ['javascript:alert(1)', 'url_not_https'],
    ['data:text/html,x', 'url_not_https'],
    ['file:///etc/hosts', 'url_not_https'],
    ['https://bank.example@shop.example/', 'url_credentials'],
    ['', 'url_invalid'],
    ['how do I pay', 'url_invalid'],
    [`example.com/${'a'.repeat(5000)}`, 'url_too_long'],
    ['DESK.example./agent/', 'cobrowse_own_site'],
    ['abc.browse.example', 'cobrowse_own_site'],
  ]) {
    expect(await agent.ask('cobrowse.open', { url }), url).toMatchObject({
      ok: false,
      code,
    });
  }
  await server.settle();
  expect(stateOf(customer).rev).toBe(rev);
});

test('history is shared: Back and Forward survive a change of leader, and a redirect leaves no entry', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const first = stateOf(agent);
  await does(
    server,
    agent,
    'state',
    reportOf(agent, 0, { url: `${HELP}/old`, document: 'two' }),
  );
  await does(
    server,
    agent,
    'state',
    reportOf(agent, 0, { url: `${HELP}/new`, replace: true }),
  );
  await does(server, customer, 'lead', { leaderId: seatId(customer) });

  await does(server, customer, 'step', { by: -1 });
  await does(server, customer, 'step', { by: -1 });
  expect(stateOf(agent)).toMatchObject({
    url: HELP,
    document: first.document,
    canGoBack: false,
    canGoForward: true,
  });
  await does(server, customer, 'step', { by: 1 });
  expect(stateOf(agent)).toMatchObject({
    url: `${HELP}/new`,
    document: 'two',
    canGoForward: false,
  });

  await does(server, customer, 'state', reportOf(customer, 300));
  await does(server, customer, 'step', { by: 0 });
  expect(stateOf(agent)).toMatchObject({ url: `${HELP}/new`, scrollY: 300 });
  expect(stateOf(agent).document).not.toBe('two');
});

test('a customer moves within opened and listed sites, and needs an agent for any other', async () => {
  const server = await startServer();
  const listed = 'https://clinic.example';
  await server.db
    .updateTable('organisations')
    .set({ cobrowseSites: JSON.stringify([listed]) })
    .execute();
  const { agent, customer } = await server.liveCall();
  expect(await customer.ask('cobrowse.open', { url: listed })).toMatchObject({
    code: 'cobrowse_agents_only',
  });
  await does(server, agent, 'open', { url: HELP });
  await does(server, customer, 'lead', { leaderId: seatId(customer) });

  await does(server, customer, 'open', { url: `${listed}/book` });
  expect(stateOf(agent)).toMatchObject({
    url: `${listed}/book`,
    home: 'frame',
  });
  await does(server, customer, 'open', { url: `${HELP}/returns` });

  // Neither a report nor a lookalike gets round the question.
  expect(
    await customer.ask('cobrowse.state', reportOf(customer, 0, { url: BANK })),
  ).toMatchObject({ code: 'cobrowse_not_host' });
  expect(
    await agent.ask('cobrowse.state', reportOf(agent, 0, { url: BANK })),
  ).toMatchObject({ code: 'forbidden' });
  for (const url of [
    'https://shop.example:8443/',
    'https://shop.example.evil.example/',
    BANK,
  ]) {
    await does(server, customer, 'open', { url });
    expect(stateOf(agent)).toMatchObject({
      url: `${HELP}/returns`,
      request: { url, declined: false },
    });
  }
  expect(
    await customer.ask('cobrowse.answer', { url: BANK, allow: true }),
  ).toMatchObject({ code: 'cobrowse_agents_only' });
  await does(server, agent, 'answer', {
    url: 'https://shop.example:8443/',
    allow: true,
  });
  await does(server, agent, 'answer', { url: BANK, allow: false });
  expect(stateOf(customer)).toMatchObject({
    url: `${HELP}/returns`,
    request: { declined: true },
  });

  await does(server, customer, 'open', { url: BANK });
  await does(server, agent, 'answer', { url: BANK, allow: true });
  expect(stateOf(customer)).toMatchObject({
    url: BANK,
    request: null,
    leaderId: seatId(customer),
  });
});

test('nothing moves while the host is on a private page', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  const { turn } = stateOf(agent);
  await does(server, agent, 'pause', { turn });
  await does(server, agent, 'move', [turn, scrolledTo(90)]);
  expect(stateOf(customer).paused).toBe(true);
  expect(customer.received('cobrowse.move')).toEqual([]);
  await does(server, agent, 'state', reportOf(agent, 10));
  expect(stateOf(customer)).toMatchObject({ paused: false, scrollY: 10 });
});

test('without a gateway domain, browsers are told that there is nowhere to load the site from', async () => {
  const server = await startServer({ cobrowse: { gatewayUrl: null } });
  const { agent } = await browsingCall(server);
  expect(stateOf(agent).hosting.frameOrigin).toBeNull();
});

test('sites and places are bounded, and Stop starts afresh', async () => {
  const server = await startServer();
  const { agent, customer } = await browsingCall(server);
  for (let site = 1; site < cobrowseLimits.sites; site += 1) {
    await agent.ask('cobrowse.open', { url: `site${site}.example` });
  }
  expect(await agent.ask('cobrowse.open', { url: BANK })).toMatchObject({
    code: 'cobrowse_too_many_sites',
  });

  const { turn } = stateOf(agent);
  for (const move of [
    [`${'div/'.repeat(500)}`, 0, 0, 0, '', 0],
    ['', 0, 1e300, 0, '', 0],
    'up',
  ]) {
    expect(await agent.ask('cobrowse.move', [turn, move])).toMatchObject({
      code: 'invalid_input',
    });
  }
  await agent.ask('cobrowse.move', [turn, scrolledTo(77)]);
  for (let box = 0; box < 30; box += 1) {
    await agent.ask('cobrowse.move', [turn, [`div:${box}`, 0, 5, 100, '', 0]]);
  }
  await does(server, customer, 'join');
  expect(stateOf(customer).scrollY).toBe(77);
  expect(stateOf(customer).scrolls).toHaveLength(cobrowseLimits.scrollers);

  await does(server, customer, 'stop');
  expect(agent.received('cobrowse.stopped')).toHaveLength(1);
  expect(await agent.ask('cobrowse.step', { by: 0 })).toMatchObject({
    code: 'cobrowse_not_started',
  });
  await does(server, agent, 'open', { url: BANK });
  expect(stateOf(customer)).toMatchObject({
    url: BANK,
    scrollY: 0,
    canGoBack: false,
  });
});
