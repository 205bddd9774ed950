import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { TestClient } from '../../testing/client';
import { textPdf } from '../sample';

export const guide = textPdf(
  ['One', 'Two', 'Three', 'Four'].map(number => [`Chapter ${number}`]),
);

export const sample = (name: string) => readFileSync(join(__dirname, name));

export const logo = sample('located.jpg');

/** Needs a password to open. */
export const lockedPdf = sample('locked.pdf');

/** Encrypted only to forbid printing, as statements often are, so it opens. */
export const restrictedPdf = sample('print-restricted.pdf');

/** As a phone stores it: 400 × 200 with red at the left, and a tag that turns the red to the top. */
export function rotatedPhoto() {
  const half = { width: 200, height: 200, channels: 3 } as const;
  return sharp({ create: { ...half, background: 'red' } })
    .extend({ right: 200, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function upload(
  client: TestClient,
  path: string,
  bytes: Buffer,
  name = 'Guide.pdf',
  title?: string,
) {
  const body = new FormData();
  if (title !== undefined) {
    body.append('title', title);
  }
  body.append('file', new Blob([bytes], { type: 'application/pdf' }), name);
  const response = await fetch(client.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}

export async function download(
  client: TestClient,
  fileId: string,
  extraHeaders = {},
) {
  const response = await fetch(`${client.url}/files/${fileId}`, {
    headers: {
      ...extraHeaders,
      ...(client.token && { authorization: `Bearer ${client.token}` }),
    },
  });
  const { status, headers } = response;
  return { status, headers, bytes: Buffer.from(await response.arrayBuffer()) };
}
