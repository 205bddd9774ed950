import { randomBytes } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { download, upload } from '../content/testing/files';
import { startServer } from '../testing/setup';
import { find, MARK, markedCustomer } from './testing/traces';

const bytesIn = (dataUrl: string) =>
  Buffer.from(dataUrl.split(',')[1], 'base64');

async function zipOf({ url, token }, id: string) {
  const response = await fetch(`${url}/customers/${id}/export?format=zip`, {
    headers: { authorization: `Bearer ${token}` },
  });
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

test("a customer's export has all that is theirs, and nothing said aside or by a guest", async () => {
  const server = await startServer();
  const { id, boss, scan } = await markedCustomer(server);

  const { files, ...data } = await boss.must('GET', `/customers/${id}/export`);

  expect(data.customer).toMatchObject({
    name: `Carmen ${MARK}`,
    reference: `${MARK}-1`,
    details: { Plan: MARK },
    createdAt: '2030-01-07T09:00:00.000Z',
    followUps: [{ callAddress: `other.${MARK}@example.com` }],
  });
  const text = JSON.stringify(data);
  for (const theirs of [
    ...['by Ada', 'by Ben', 'called back', 'hand-over'],
    ...['from her', 'from Ada', 'scan'],
  ]) {
    expect(text).toContain(`${MARK} ${theirs}`);
  }
  for (const site of ['clinic.example', 'bank.example', 'site.invalid']) {
    expect(text).toContain(`https://${site}/${MARK}`);
  }
  expect(text).not.toMatch(/aside|guest|Daughter|Son of/);
  expect(Object.values(files).map(bytesIn)).toEqual([scan]);

  const zip = await zipOf(boss, id);
  expect(JSON.parse(strFromU8(zip['data.json']))).toEqual(data);
  expect(Buffer.from(zip['files/1.pdf'])).toEqual(scan);
  expect((await boss.must('GET', '/audit')).items).toMatchObject(
    Array(2).fill({
      action: 'person.exported',
      actorName: 'Sam',
      subjectId: id,
    }),
  );
});

test("a guest's export has only what they said and sent", async () => {
  const server = await startServer();
  const { boss } = await markedCustomer(server);
  const [{ id }] = await find(boss, 'daughter');

  const { customer } = await boss.must('GET', `/customers/${id}/export`);

  expect(customer.calls).toMatchObject([
    {
      asGuest: true,
      chat: [{ text: `${MARK} from the guest` }],
      shared: [{ title: `${MARK} of the guest`, file: 'files/1.pdf' }],
    },
  ]);
  expect(JSON.stringify(customer)).not.toMatch(/Carmen|Ada|Ben|Billing/);
});

test('a file of several parts comes out whole, in both forms', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const { customer, session } = await server.liveCall();
  const raw = { width: 500, height: 500, channels: 3 } as const;
  const noise = await sharp(randomBytes(750_000), { raw }).png().toBuffer();
  const sent = await upload(customer, `/sessions/${session.id}/uploads`, noise);
  const { bytes } = await download(boss, sent.body.fileId);
  expect(bytes.length).toBeGreaterThan(256 * 1024);

  const { files } = await boss.must('GET', `/customers/${customer.id}/export`);
  const [[path, dataUrl]] = Object.entries<string>(files);

  expect(bytesIn(dataUrl).equals(bytes)).toBe(true);
  expect(bytes.equals((await zipOf(boss, customer.id))[path])).toBe(true);
});
