import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { startServer } from '../testing/setup';
import { DOWNLOAD_BYTES } from './download';
import { BYTES_AT_ONCE } from './inFlight';
import { setStorageCap } from './storageCap';
import { callWithLibrary } from './testing/call';
import { download, guide, upload } from './testing/files';

const pdfOf = (size: number) =>
  Buffer.concat([guide, Buffer.from('%'), randomBytes(size)], size);

async function library() {
  const server = await startServer();
  return { server, boss: await server.addAgent('Sam', { role: 'supervisor' }) };
}

/** An upload whose form is still open. */
function startUpload(client, bytes: Buffer) {
  const sending = request(`${client.url}/content/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  onTestFinished(() => {
    sending.destroy();
  });
  sending.write(
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="Cancelled.pdf"\r\n\r\n',
  );
  sending.write(bytes);
  return sending;
}

test('a download answers Range, If-Range and If-None-Match', async () => {
  const { boss } = await library();
  const file = pdfOf(600_000);
  const { fileId } = (await upload(boss, '/content/uploads', file)).body;
  const etag = (await download(boss, fileId)).headers.get('etag')!;

  for (const [headers, status, start, end] of [
    [{ range: 'bytes=0-0' }, 206, 0, 1],
    [{ range: 'bytes=262143-524288', 'if-range': etag }, 206, 262143, 524289],
    [{ range: 'bytes=590000-900000' }, 206, 590_000, 600_000],
    [{ range: 'bytes=-10' }, 206, 599_990, 600_000],
    [{ range: 'bytes=-900000' }, 200, 0, 600_000],
    [{ range: 'bytes=0-1,5-6' }, 200, 0, 600_000],
    [{ range: 'bytes=0-0', 'if-range': '"other"' }, 200, 0, 600_000],
    [{ 'if-none-match': `"other", W/${etag}` }, 304, 0, 0],
  ] as const) {
    const reply = await download(boss, fileId, headers);
    expect(reply.status, JSON.stringify(headers)).toBe(status);
    expect(reply.bytes.equals(file.subarray(start, end))).toBe(true);
    expect(reply.headers.get('content-range')).toBe(
      status === 206 ? `bytes ${start}-${end - 1}/600000` : null,
    );
  }
  const beyond = await download(boss, fileId, { range: 'bytes=600000-' });
  expect(beyond.status).toBe(416);
  expect(beyond.headers.get('content-range')).toBe('bytes */600000');
});

test("one person's downloads are limited by their bytes, for a window", async () => {
  const { server, boss } = await library();
  const agent = await server.addAgent('Ada');
  const { body } = await upload(
    boss,
    '/content/uploads',
    pdfOf(MAX_FILE_BYTES),
  );
  const statusFor = async reader =>
    (await download(reader, body.fileId)).status;

  for (let sent = 0; sent < DOWNLOAD_BYTES; sent += MAX_FILE_BYTES) {
    expect(await statusFor(boss)).toBe(200);
  }
  expect([await statusFor(boss), await statusFor(agent)]).toEqual([429, 200]);
  await server.advance(10_000);
  expect(await statusFor(boss)).toBe(200);
});

test('with too much on its way in, an upload is told to try again', async () => {
  const { server, boss } = await library();
  const large = Buffer.alloc(MAX_FILE_BYTES);
  const open = [];
  for (let held = 0; held <= BYTES_AT_ONCE; held += MAX_FILE_BYTES) {
    const sender = await server.addAgent(`S${held}`, { role: 'supervisor' });
    open.push(startUpload(sender, large));
  }

  const [reply] = await Promise.race(open.map(each => once(each, 'response')));
  expect(reply.statusCode).toBe(503);
  expect(reply.headers['retry-after']).toBe('10');
  expect(JSON.parse((await reply.toArray()).join('')).code).toBe('busy');

  open.forEach(each => each.destroy());
  await expect
    .poll(async () => (await upload(boss, '/content/uploads', guide)).status, {
      timeout: 20_000,
    })
    .toBe(201);
});

test("an organisation's uploads stop at its cap, and deleting makes room", async () => {
  const { server, boss, customer, sessionId } = await callWithLibrary();
  const org = await server.addOrg('bank');
  const rival = await server.addAgent('Rex', { role: 'supervisor', org });
  await setStorageCap(server.db, server.org.id, 1);
  await setStorageCap(server.db, org.id, 1);
  const file = pdfOf(600_000);
  const share = () => upload(customer, `/sessions/${sessionId}/uploads`, file);

  const { body: first } = await upload(boss, '/content/uploads', file);
  expect((await share()).body.code).toBe('storage_full');
  expect((await upload(rival, '/content/uploads', file)).status).toBe(201);
  await boss.must('DELETE', `/content/${first.id}`);
  expect((await share()).status).toBe(201);
});

test('a retried upload, address or contact is stored once, also when the tries overlap', async () => {
  const { boss } = await library();
  const link = { title: 'Prices', type: 'link', url: 'https://example.com/' };
  const contact = {
    kind: 'customer',
    name: 'Cy',
    callAddress: 'cy@example.com',
  };
  for (const add of [
    async () => (await upload(boss, '/content/uploads', guide)).body,
    () => boss.must('POST', '/content', link),
    () => boss.must('POST', '/contacts', contact),
  ]) {
    const tries = [...(await Promise.all([add(), add(), add()])), await add()];
    expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  }
  await upload(boss, '/content/uploads', pdfOf(5000));
  await upload(boss, '/content/uploads', guide, 'Another title.pdf');
  expect((await boss.must('GET', '/content')).items).toHaveLength(4);
});

test('an upload that is cancelled after its last byte is not stored', async () => {
  const { boss } = await library();
  const sending = startUpload(boss, pdfOf(5000));
  await once(sending.end('\r\n--edge--\r\n'), 'finish');
  sending.destroy();

  await upload(boss, '/content/uploads', pdfOf(5000), 'First.pdf');
  await upload(boss, '/content/uploads', pdfOf(5000), 'Second.pdf');

  expect((await boss.must('GET', '/content')).items).toMatchObject([
    { title: 'First' },
    { title: 'Second' },
  ]);
});

test("OpenAPI gives each upload's body", async () => {
  const { paths } = await (await startServer())
    .client()
    .must('GET', '/openapi.json');
  for (const path of ['/content/uploads', '/sessions/{id}/uploads']) {
    expect(
      paths[path].post.requestBody.content['multipart/form-data'].schema,
    ).toMatchObject({
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    });
  }
});
