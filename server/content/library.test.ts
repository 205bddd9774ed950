import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { startServer } from '../testing/setup';
import { seedSampleContent } from './sample';
import { callWithLibrary } from './testing/call';
import {
  download,
  guide,
  lockedPdf,
  restrictedPdf,
  rotatedPhoto,
  sample,
  upload,
} from './testing/files';

async function library() {
  const server = await startServer();
  return { server, boss: await server.addAgent('Sam', { role: 'supervisor' }) };
}

const link = {
  title: 'Prices',
  type: 'link',
  url: 'https://example.com/prices',
};

test('a supervisor adds, edits and deletes items, which agents list by title', async () => {
  const { server, boss } = await library();
  const agent = await server.addAgent('Ada');
  const author = { orgId: server.org.id, createdBy: boss.id };
  await seedSampleContent(server.db, author, server.clock.now());
  const added = await boss.must('POST', '/content', {
    title: '  école  fees ',
    type: 'link',
    url: ' Example.COM/fees ',
  });
  expect(added).toMatchObject({
    ...author,
    title: 'école fees',
    url: 'https://example.com/fees',
    fileId: null,
  });

  const first = await agent.must('GET', '/content?limit=2');
  const second = await agent.must('GET', `/content?cursor=${first.next}`);
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    'école fees',
    'Example web page',
    'Guide to your video call',
  ]);

  await server.advance(1000);
  const edited = await boss.must('PUT', `/content/${added.id}`, {
    type: 'pdf',
  });
  expect(edited).toMatchObject({
    title: 'école fees',
    type: 'pdf',
    fileId: expect.any(String),
    updatedAt: added.updatedAt + 1000,
  });

  const [pdf] = second.items;
  const path = `/content/${pdf.id}`;
  expect(await boss.must('PUT', path, { title: 'Guide' })).toMatchObject({
    title: 'Guide',
    fileId: pdf.fileId,
    uploaded: true,
  });
  expect((await boss.http('PUT', path, link)).body.code).toBe('upload_fixed');

  await boss.must('DELETE', path);
  await boss.must('DELETE', `/content/${added.id}`);
  expect((await agent.must('GET', '/content')).items).toHaveLength(1);
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual(
    [],
  );
});

test('a bad title or address is refused with its cause', async () => {
  const { boss } = await library();
  for (const [change, code] of [
    [{ title: ' \u200b ' }, 'title_blank'],
    [{ title: 'x'.repeat(121) }, 'title_too_long'],
    [{ type: 'video' }, 'invalid_input'],
    [{ url: 'http://example.com' }, 'url_not_https'],
  ] as const) {
    const { body } = await boss.http('POST', '/content', {
      ...link,
      ...change,
    });
    expect(body.code, JSON.stringify(change)).toBe(code);
  }
});

test('an upload is what its content says, whatever its name', async () => {
  const { boss } = await library();
  const photo = await sharp(await rotatedPhoto()).toBuffer();
  const { body } = await upload(
    boss,
    '/content/uploads',
    photo,
    'Café menu.pdf',
  );
  expect(body).toMatchObject({ title: 'Café menu', type: 'image' });
  const { bytes, headers } = await download(boss, body.fileId);
  expect(bytes).toEqual(photo);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });

  const statement = await upload(
    boss,
    '/content/uploads',
    restrictedPdf,
    'a.pdf',
    'Statement',
  );
  expect(statement.body).toMatchObject({ title: 'Statement', type: 'pdf' });
});

test('a file that would not open is refused with its cause, and nothing is kept', async () => {
  const { server, boss } = await library();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const image = sharp({
    create: { width: 300, height: 300, channels: 3, background: 'grey', noise },
  });
  const cases: [Buffer, string][] = [
    [Buffer.alloc(0), 'file_empty'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      'file_unsupported',
    ],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'file_corrupt'],
    [sample('photo.heic').subarray(0, 400), 'file_corrupt'],
    [sample('xfa.pdf'), 'file_xfa'],
    [lockedPdf, 'file_password'],
    [guide.subarray(0, 100), 'file_corrupt'],
    [(await image.jpeg().toBuffer()).subarray(0, 9000), 'file_corrupt'],
    [(await image.png().toBuffer()).subarray(0, 9000), 'file_corrupt'],
    [Buffer.concat([guide], MAX_FILE_BYTES + 1), 'file_too_large'],
  ];
  for (const [bytes, code] of cases) {
    expect((await upload(boss, '/content/uploads', bytes)).body.code).toBe(
      code,
    );
  }
  expect((await boss.http('POST', '/content/uploads', {})).body.code).toBe(
    'file_missing',
  );
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual(
    [],
  );
});

test.each([
  ['Scan "1".pdf', '', 'Scan "1"'],
  ['Rechnung v1.2', '', 'Rechnung v1.2'],
  ['Form.PDF', '\r\n', 'Form'],
])(
  'a PDF named %s, with %j before its header, is titled %s',
  async (name, before, title) => {
    const { boss } = await library();
    const bytes = Buffer.concat([Buffer.from(before), guide]);
    expect(
      (await upload(boss, '/content/uploads', bytes, name)).body,
    ).toMatchObject({ type: 'pdf', title });
  },
);

test('a file of exactly 25 MB is kept whole', async () => {
  const { boss } = await library();
  const largest = Buffer.concat([guide], MAX_FILE_BYTES);
  const { body } = await upload(boss, '/content/uploads', largest);
  expect(largest.equals((await download(boss, body.fileId)).bytes)).toBe(true);
});

test("only an organisation's supervisors change its library, and only its agents read it", async () => {
  const { server, pdf, agent, customer } = await callWithLibrary();
  const org = await server.addOrg('bank');
  const rival = await server.addAgent('Rex', { role: 'supervisor', org });
  const path = `/content/${pdf.id}`;

  expect((await agent.http('POST', '/content', link)).status).toBe(403);
  expect((await upload(agent, '/content/uploads', guide)).status).toBe(403);
  for (const [client, status] of [
    [agent, 403],
    [customer, 403],
    [rival, 404],
  ] as const) {
    expect((await client.http('PUT', path, { title: 'x' })).status).toBe(
      status,
    );
    expect((await client.http('DELETE', path)).status).toBe(status);
  }
  expect((await customer.http('GET', '/content')).status).toBe(403);
  expect((await rival.must('GET', '/content')).items).toEqual([]);
  for (const [client, status] of [
    [agent, 200],
    [customer, 404],
    [rival, 404],
    [server.client(), 401],
  ] as const) {
    expect((await download(client, pdf.fileId)).status).toBe(status);
  }
});
