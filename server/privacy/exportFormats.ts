import { setImmediate as nextTurn } from 'node:timers/promises';
import { Zip, ZipPassThrough } from 'fflate';
import type { Db } from '../base/db/open';
import { readParts } from '../content/parts';
import type { HeldFile, Holdings } from './holdings';

/** For a person to read: indented, with dates in place of numbers. */
function readable(data: object): string {
  return JSON.stringify(
    data,
    (key, value: unknown) =>
      key.endsWith('At') && typeof value === 'number'
        ? new Date(value).toISOString()
        : value,
    2,
  );
}

async function* bytesOf(
  db: Db,
  { id, size }: HeldFile,
): AsyncGenerator<Buffer> {
  for await (const part of readParts(db, id, 0, size)) {
    yield part;
    await nextTurn();
  }
}

/** Base64 takes three bytes at a time, so what is left of one part goes with the next. */
async function* inBase64(parts: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let rest = Buffer.alloc(0);
  for await (const part of parts) {
    const bytes = Buffer.concat([rest, part]);
    const end = bytes.length - (bytes.length % 3);
    yield bytes.toString('base64', 0, end);
    rest = bytes.subarray(end);
  }
  yield rest.toString('base64');
}

/** One document, with `files` last: each path's bytes as a data URL. */
export async function* asJson(
  db: Db,
  { data, files }: Holdings,
): AsyncGenerator<string> {
  yield `${readable(data).slice(0, -2)},\n  "files": {`;
  for (const [index, file] of files.entries()) {
    yield `${index ? ',' : ''}\n    "${file.path}": "data:${
      file.mediaType
    };base64,`;
    yield* inBase64(bytesOf(db, file));
    yield '"';
  }
  yield '\n  }\n}\n';
}

/** `data.json`, and each file at its path. Images and PDFs are compressed already. */
export async function* asZip(
  db: Db,
  { data, files }: Holdings,
): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    written.push(bytes);
  });
  const entries = [
    { path: 'data.json', parts: [Buffer.from(readable(data))] },
    ...files.map(file => ({ path: file.path, parts: bytesOf(db, file) })),
  ];
  for (const { path, parts } of entries) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    for await (const part of parts) {
      entry.push(part);
      yield* written.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}
