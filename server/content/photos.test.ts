import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { loopbackIntranet, startSite } from '../cobrowse/testing/site';
import { startServer } from '../testing/setup';
import { writeParts } from './parts';
import { download, rotatedPhoto, sample, upload } from './testing/files';

async function library() {
  const server = await startServer({ cobrowse: loopbackIntranet() });
  return { server, boss: await server.addAgent('Sam', { role: 'supervisor' }) };
}

async function served(boss, fileId) {
  const { bytes, headers } = await download(boss, fileId);
  const { format, width, height, exif } = await sharp(bytes).metadata();
  expect(headers.get('content-type')).toBe(`image/${format}`);
  const [red, , blue] = await sharp(bytes).raw().toBuffer();
  return { format, width, height, exif, startsRed: red > 200 && blue < 60 };
}

const plainJpeg = { format: 'jpeg', exif: undefined, startsRed: true };
const landscape = { ...plainJpeg, width: 320, height: 240 };

async function uploaded(bytes: Buffer) {
  const { boss } = await library();
  const { body } = await upload(boss, '/content/uploads', bytes, 'scan.pdf');
  return served(boss, body.fileId);
}

test.each(['photo.heic', 'photo.avif', 'no-end-marker.jpg', 'located.jpg'])(
  '%s becomes a whole JPEG with no location, whatever its name',
  async name => {
    expect(await uploaded(sample(name))).toEqual(landscape);
  },
);

test('an AVIF that was taken on its side arrives upright', async () => {
  const avif = await sharp(await rotatedPhoto())
    .keepMetadata()
    .avif({ effort: 0 })
    .toBuffer();
  expect(await uploaded(avif)).toEqual({
    ...plainJpeg,
    width: 200,
    height: 400,
  });
});

test('a HEIC that was taken on its side arrives upright', async () => {
  expect(await uploaded(sample('turned.heic'))).toMatchObject({
    width: 240,
    height: 320,
  });
});

test('a photo on another site is served without its location', async () => {
  const site = await startSite((_, reply) => reply.end(sample('located.jpg')));
  onTestFinished(site.close);
  const { boss } = await library();
  const { fileId } = await boss.must('POST', '/content', {
    title: 'Far',
    type: 'image',
    url: site.origin,
  });
  expect(await served(boss, fileId)).toEqual(landscape);
});

test('a photo that was stored with its location loses it when first read', async () => {
  const { server, boss } = await library();
  const { body } = await upload(boss, '/content/uploads', sample('photo.avif'));
  const located = sample('located.jpg');
  await writeParts(server.db, body.fileId, located);
  await server.db
    .updateTable('files')
    .set({ size: located.length, unchecked: 1 })
    .execute();
  await server.db
    .updateTable('organisations')
    .set({ storedBytes: located.length })
    .execute();

  const readers = [served(boss, body.fileId), served(boss, body.fileId)];
  expect(await Promise.all(readers)).toEqual([landscape, landscape]);
  expect(await served(boss, body.fileId)).toEqual(landscape);
  const { storedBytes } = await server.db
    .selectFrom('organisations')
    .select('storedBytes')
    .executeTakeFirstOrThrow();
  expect(
    await server.db.selectFrom('files').select(['unchecked', 'size']).execute(),
  ).toEqual([{ unchecked: 0, size: storedBytes }]);
});
