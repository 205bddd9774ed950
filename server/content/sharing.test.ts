import sharp from 'sharp';
import { expect, test } from 'vitest';
import { contentLimits } from '../../protocol/contentLimits';
import { startServer } from '../testing/setup';
import { callWithLibrary } from './testing/call';
import { download, guide, rotatedPhoto, upload } from './testing/files';

test('the customer receives the URL, and page 3 syncs, to a late joiner too', async () => {
  const { server, pdf, agent, customer, sessionId } = await callWithLibrary();
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  await server.settle();
  const [item] = customer.received('share.item');
  expect(item).toMatchObject({
    sessionId,
    sharedBy: agent.state.seat!.id,
    contentId: pdf.id,
    url: pdf.url,
    page: 1,
    shown: true,
  });
  expect(item.url).toBe(`${server.url}/files/${item.fileId}`);
  expect((await download(customer, item.fileId)).bytes).toEqual(guide);

  await agent.ask('share.page', { sessionId, id: item.id, page: 3 });
  await server.settle();
  expect(customer.received('share.page')).toMatchObject([
    { id: item.id, page: 3 },
  ]);

  const guest = await server.guest(agent, 'Gil');
  const synced = async () =>
    (await guest.ask('share.sync', { sessionId })).data;
  expect(await synced()).toMatchObject({
    shownId: item.id,
    items: [{ id: item.id, page: 3 }],
  });

  await agent.ask('share.close', { sessionId, id: item.id });
  expect((await synced()).shownId).toBeNull();
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  expect(await synced()).toMatchObject({
    shownId: item.id,
    items: [{ id: item.id, page: 3 }],
  });
});

test('deleted content leaves the library, and still opens from the call', async () => {
  const { server, boss, pdf, agent, customer, sessionId } =
    await callWithLibrary();
  const colleague = await server.addAgent('Bo');
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  await boss.must('DELETE', `/content/${pdf.id}`);

  expect((await agent.must('GET', '/content')).items).toEqual([]);
  expect(
    (await agent.ask('share.item', { sessionId, contentId: pdf.id })).code,
  ).toBe('not_found');
  expect((await download(customer, pdf.fileId)).bytes).toEqual(guide);
  expect((await download(colleague, pdf.fileId)).status).toBe(404);

  await server.act(agent, 'POST', `/sessions/${sessionId}/leave`);
  const { items } = await agent.must('GET', `/sessions/${sessionId}/shared`);
  expect(items).toMatchObject([{ title: 'Guide', contentId: pdf.id }]);
  expect((await download(agent, pdf.fileId)).bytes).toEqual(guide);
  expect((await boss.http('DELETE', `/shared/${items[0].id}`)).status).toBe(
    403,
  );
});

test("a customer's upload is for that call's people, and a supervisor can erase it", async () => {
  const { server, boss, agent, customer, sessionId } = await callWithLibrary();
  const other = await server.liveCall({ agentName: 'Bo', skill: 'Sales' });
  const org = await server.addOrg('bank');
  const rival = await server.addAgent('Rex', { role: 'supervisor', org });
  const guest = await server.guest(agent, 'Gil');
  const path = `/sessions/${sessionId}/uploads`;
  const photo = await sharp(await rotatedPhoto()).toBuffer();

  expect((await upload(other.customer, path, photo)).body.code).toBe(
    'not_in_session',
  );
  const { body: item } = await upload(customer, path, photo, 'Meter.jpg');
  await server.settle();
  expect(agent.received('share.item')).toMatchObject([
    { title: 'Meter', type: 'image', sharedByName: 'Carmen', shown: false },
  ]);
  for (const reader of [agent, customer, guest, boss]) {
    expect((await download(reader, item.fileId)).bytes).toEqual(photo);
  }
  await server.act(guest, 'DELETE', `/requests/${guest.id}`);
  for (const stranger of [other.agent, other.customer, rival, guest]) {
    expect([401, 404]).toContain(
      (await download(stranger, item.fileId)).status,
    );
  }
  for (const stranger of [other.agent, rival]) {
    expect(
      (await stranger.must('GET', `/sessions/${sessionId}/shared`)).items,
    ).toEqual([]);
  }

  expect((await agent.http('DELETE', `/shared/${item.id}`)).status).toBe(403);
  expect((await rival.http('DELETE', `/shared/${item.id}`)).status).toBe(404);
  await server.act(boss, 'DELETE', `/shared/${item.id}`);
  expect(customer.received('share.removed')).toMatchObject([{ id: item.id }]);
  expect(
    await server.db
      .selectFrom('files')
      .select('id')
      .where('id', '=', item.fileId)
      .execute(),
  ).toEqual([]);
});

test('commands check the role, the call and the page', async () => {
  const { server, pdf, agent, customer, sessionId } = await callWithLibrary();
  const other = await server.liveCall({ agentName: 'Bo', skill: 'Sales' });
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  const [{ id }] = agent.received('share.item');
  const input = {
    sessionId,
    id,
    contentId: pdf.id,
    page: 2,
    url: 'example.com',
  };

  for (const name of ['item', 'open', 'close']) {
    expect((await customer.ask(`share.${name}`, input)).code).toBe('forbidden');
  }
  for (const name of ['sync', 'item', 'open', 'close', 'page', 'link']) {
    expect((await other.agent.ask(`share.${name}`, input)).code).toBe(
      'not_in_session',
    );
  }
  for (const name of ['open', 'close', 'page']) {
    const elsewhere = { ...input, sessionId: other.session.id };
    expect((await other.agent.ask(`share.${name}`, elsewhere)).code).toBe(
      'not_found',
    );
  }
  for (const page of [0, 1.5, 1e9]) {
    expect((await customer.ask('share.page', { ...input, page })).code).toBe(
      'invalid_input',
    );
  }
  await server.settle();
  expect(other.customer.received('share.item')).toEqual([]);
});

test('scrolling within a page is followed, by a late joiner too, and a turn starts at the top', async () => {
  const { server, pdf, agent, customer, sessionId } = await callWithLibrary();
  await agent.ask('share.item', { sessionId, contentId: pdf.id });
  const synced = async () =>
    (await customer.ask('share.sync', { sessionId })).data.items[0];
  const { id } = await synced();
  await agent.ask('share.page', { sessionId, id, page: 2, scroll: 0.375 });
  expect(await synced()).toMatchObject({ page: 2, scroll: 0.375 });
  await agent.ask('share.page', { sessionId, id, page: 3 });
  await server.settle();
  expect(customer.received('share.page').map(({ scroll }) => scroll)).toEqual([
    0.375, 0,
  ]);
});

test("an agent's own file opens for everyone, stays out of the library, and can be erased", async () => {
  const { server, boss, pdf, agent, customer, sessionId } =
    await callWithLibrary();
  const { body: item } = await upload(
    agent,
    `/sessions/${sessionId}/uploads`,
    guide,
  );
  await server.settle();
  expect(customer.received('share.item')).toMatchObject([
    { id: item.id, contentId: null, shown: true },
  ]);
  expect(customer.received('spotlight').at(-1).subject).toBe('document');
  expect((await download(customer, item.fileId)).bytes).toEqual(guide);
  expect((await boss.must('GET', '/content')).items).toMatchObject([
    { id: pdf.id },
  ]);
  await boss.must('DELETE', `/shared/${item.id}`);
  expect((await customer.ask('share.sync', { sessionId })).data.items).toEqual(
    [],
  );
});

test('a customer shares links as typed, up to a limit', async () => {
  const { server, agent, customer, sessionId } = await callWithLibrary();
  const share = (url: string) => customer.ask('share.link', { sessionId, url });
  for (let count = 0; count < contentLimits.sharesPerVisitor; count += 1) {
    await share('WWW.Example.com:8443/order');
  }
  await server.settle();
  expect(agent.received('share.item')[0]).toMatchObject({
    title: 'www.example.com:8443/order',
    url: 'https://www.example.com:8443/order',
    type: 'link',
  });
  expect((await share('example.com')).code).toBe('too_many_shares');
  expect(
    (await upload(customer, `/sessions/${sessionId}/uploads`, guide)).body.code,
  ).toBe('too_many_shares');
});

test.each(['jpeg', 'png', 'webp'] as const)(
  "a customer's %s arrives upright, without saying where it was taken",
  async format => {
    const server = await startServer();
    const { agent, customer, session } = await server.liveCall();
    const photo = await sharp(await rotatedPhoto())
      .keepExif()
      .withExifMerge({ IFD3: { GPSMapDatum: 'Mill Lane' } })
      .toFormat(format)
      .toBuffer();
    expect(photo.includes('Mill Lane')).toBe(true);

    const { body } = await upload(
      customer,
      `/sessions/${session.id}/uploads`,
      photo,
    );

    const { bytes } = await download(agent, body.fileId);
    expect(bytes.includes('Mill Lane')).toBe(false);
    expect(await sharp(bytes).metadata()).toMatchObject({
      format,
      width: 200,
      height: 400,
    });
    const [red, , blue] = await sharp(bytes).raw().toBuffer();
    expect([red > 240, blue < 15]).toEqual([true, true]);
  },
);

test("a customer's PDF arrives unchanged, and a damaged photo is refused", async () => {
  const server = await startServer();
  const { agent, customer, session } = await server.liveCall();
  const path = `/sessions/${session.id}/uploads`;

  const { body } = await upload(customer, path, guide);
  expect((await download(agent, body.fileId)).bytes).toEqual(guide);
  const cutShort = (await rotatedPhoto()).subarray(0, -300);
  expect((await upload(customer, path, cutShort)).body.code).toBe(
    'file_corrupt',
  );
});
