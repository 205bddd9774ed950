import sharp from 'sharp';
import { expect, test } from 'vitest';
import { guide, rotatedPhoto, upload } from '../content/testing/files';
import { startServer } from '../testing/setup';
import { readTimeZone } from './timeZone';

test.each([
  ['Europe/London', ' europe / LONDON '],
  ['America/New_York', 'New York'],
  ['America/Sao_Paulo', 'São Paulo'],
  ['Asia/Kolkata', 'asia/kolkata'],
  ['UTC', 'utc'],
])('%s may be typed as "%s"', (zone, typed) => {
  expect(readTimeZone(typed)).toBe(zone);
});

test.each(['BST', 'EST', '+01:00', 'Atlantis'])('%s is no zone', typed => {
  expect(() => readTimeZone(typed)).toThrow('time_zone_unknown');
});

test("each setting changes alone, and reaches agents and the customer's page", async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  const ada = await server.availableAgent('Ada');
  const put = (body: object) => server.act(sam, 'PUT', '/organisation', body);
  await put({ timeZone: 'paris', privacyUrl: 'clinic.example/privacy' });
  await put({ name: ' Harbour  Clinic ' });

  expect(await server.client().must('GET', '/orgs/clinic')).toEqual({
    slug: 'clinic',
    name: 'Harbour Clinic',
    timeZone: 'Europe/Paris',
    privacyUrl: 'https://clinic.example/privacy',
    logoUrl: null,
  });
  expect(ada.state.me!.organisation.name).toBe('Harbour Clinic');
  await expect(put({ privacyUrl: 'ftp://a.example' })).rejects.toThrow(
    'url_not_https',
  );
  expect((await put({ privacyUrl: ' ' })).privacyUrl).toBeNull();
});

test('a logo is any picture, and is served small and upright', async () => {
  const server = await startServer();
  const sam = await server.addAgent('Sam', { role: 'supervisor' });
  const send = (file: Buffer) => upload(sam, '/organisation/logo', file);
  expect((await send(guide)).body.code).toBe('logo_not_image');

  const { logoUrl } = (await send(await rotatedPhoto())).body;
  const bytes = await (await fetch(server.url + logoUrl)).arrayBuffer();
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'png',
    width: 42,
    height: 84,
  });
  await sam.must('DELETE', '/organisation/logo');
  expect((await sam.must('GET', '/organisation')).logoUrl).toBeNull();
});
