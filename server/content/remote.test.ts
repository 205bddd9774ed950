import type { ServerResponse } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { loopbackIntranet, startSite } from '../cobrowse/testing/site';
import { startServer } from '../testing/setup';
import { FILES_AT_ONCE } from './inFlight';
import { headersAllowFraming } from './remote';
import { callWithLibrary } from './testing/call';
import { download, guide } from './testing/files';
import { startOtherSite } from './testing/site';

test('a PDF added by its address is relayed, and a call keeps the address it was shown', async () => {
  const site = await startOtherSite();
  const { boss, agent, customer, sessionId } = await callWithLibrary({
    cobrowse: site.cobrowse,
  });
  const url = `${site.url}/moved.pdf`;
  const item = await boss.must('POST', '/content', {
    title: 'Far',
    type: 'pdf',
    url,
  });
  await agent.ask('share.item', { sessionId, contentId: item.id });
  await boss.must('PUT', `/content/${item.id}`, { url: `${site.url}/prices` });

  const [shared] = (await customer.ask('share.sync', { sessionId })).data.items;
  expect(shared.url).toBe(url);
  expect((await download(customer, shared.fileId)).bytes).toEqual(guide);
});

async function refusalAt(url: string, cobrowse: object) {
  const server = await startServer({ cobrowse });
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const { fileId } = await boss.must('POST', '/content', {
    title: 'Far',
    type: 'pdf',
    url,
  });
  return (await boss.http('GET', `/files/${fileId}`)).body.code;
}

test.each([
  ['/missing.pdf', 'file_elsewhere'],
  ['/loop.pdf', 'file_elsewhere'],
  ['/prices', 'file_elsewhere'],
  ['/huge.pdf', 'file_too_large'],
])('%s is refused as %s', async (path, code) => {
  const site = await startOtherSite();
  expect(await refusalAt(site.url + path, site.cobrowse)).toBe(code);
});

test('a private address that is not listed, or an unknown certificate, gets no request', async () => {
  const site = await startOtherSite();
  for (const change of [{ intranet: [] }, { ca: null }]) {
    expect(
      await refusalAt(`${site.url}/guide.pdf`, { ...site.cobrowse, ...change }),
    ).toBe('file_elsewhere');
  }
  expect(site.requests).toEqual([]);
});

test("the server says whether a link may be framed, and follows no customer's link into the intranet", async () => {
  const site = await startOtherSite();
  const { boss, agent, customer, sessionId } = await callWithLibrary({
    cobrowse: site.cobrowse,
  });
  for (const path of ['/prices', '/account', '/guide.pdf']) {
    const { id } = await boss.must('POST', '/content', {
      title: path,
      type: 'link',
      url: site.url + path,
    });
    await agent.ask('share.item', { sessionId, contentId: id });
  }
  await customer.ask('share.link', { sessionId, url: `${site.url}/prices` });

  const allowed = [];
  for (const { id } of (await agent.ask('share.sync', { sessionId })).data
    .items) {
    allowed.push((await customer.must('GET', `/shared/${id}/framing`)).allowed);
  }
  expect(allowed).toEqual([true, false, false, false]);
  expect(site.requests).toHaveLength(3);
});

test.each([
  [undefined, undefined, true],
  ['SAMEORIGIN', "default-src 'self'", false],
  ['DENY', 'frame-ancestors *', true],
  [undefined, "img-src *; Frame-Ancestors 'self'", false],
  [undefined, "frame-ancestors 'self' https://desk.example.com", true],
  [undefined, 'frame-ancestors *.example.com', true],
  [undefined, 'frame-ancestors https://*.ample.com', false],
  [undefined, "frame-ancestors https:, frame-ancestors 'none'", false],
])(
  'X-Frame-Options %s with the policy %s allows framing: %s',
  (option, policy, allowed) => {
    const headers = {
      'x-frame-options': option,
      'content-security-policy': policy,
    };
    expect(headersAllowFraming(headers, 'https://desk.example.com')).toBe(
      allowed,
    );
  },
);

test('one person has only a few files on their way at once', async () => {
  const waiting: ServerResponse[] = [];
  const slow = await startSite((_request, response) => waiting.push(response));
  onTestFinished(slow.close);
  const { boss, agent, pdf } = await callWithLibrary({
    cobrowse: loopbackIntranet(),
  });
  const far = await boss.must('POST', '/content', {
    title: 'Far',
    type: 'pdf',
    url: slow.origin,
  });
  const statusFor = async (reader: typeof boss) =>
    (await download(reader, pdf.fileId)).status;

  const downloads = Array.from({ length: FILES_AT_ONCE }, () =>
    download(boss, far.fileId),
  );
  await expect.poll(() => waiting.length).toBe(FILES_AT_ONCE);
  expect([await statusFor(boss), await statusFor(agent)]).toEqual([429, 200]);
  waiting.forEach(response => response.end(guide));
  await Promise.all(downloads);
  await expect.poll(() => statusFor(boss)).toBe(200);
});
