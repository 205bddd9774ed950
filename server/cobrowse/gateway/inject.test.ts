import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RECORDER_TAG, injectRecorder } from './inject';

const injected = (...chunks: Buffer[]) =>
  buffer(injectRecorder(Readable.from(chunks)));

test.each([
  '<!DOCTYPE html>\n<html lang="en">\n<head>|<script src="app.js"></script>',
  '\ufeff<!doctype html>|<title>No head</title>',
  '<!-- <head> in a comment --> <!doctype html><HTML data-rule="a>b"><HEAD>|',
  '<?xml version="1.0"?>\n<!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.1//EN" "x.dtd"><html xmlns="x"><head>|',
  '<!doctype html><html>|<header>Not the head</header>',
  '|<p>A fragment',
  '|<!-- never closed',
  '|',
])('the recorder goes at the bar in %j', async page => {
  const result = await injected(Buffer.from(page.replace('|', '')));
  expect(result.toString()).toBe(page.replace('|', RECORDER_TAG));
});

test('a UTF-16 page gets the tag in its own byte order', async () => {
  const wide = (text: string) =>
    Buffer.from(`\ufeff<!doctype html>${text}<p>é`, 'utf16le');
  expect(await injected(wide(''))).toEqual(wide(RECORDER_TAG));
  expect(await injected(wide('').swap16())).toEqual(
    wide(RECORDER_TAG).swap16(),
  );
});

test('every other byte stays as it was, however the page is cut into chunks', async () => {
  const start = Buffer.from('<!doctype html>');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array({ maxLength: 9000, size: 'max' }), {
        maxLength: 5,
      }),
      async parts => {
        const rest = [
          Buffer.from('<p>'),
          ...parts.map(part => Buffer.from(part)),
        ];
        const result = await injected(
          start.subarray(0, 4),
          start.subarray(4),
          ...rest,
        );
        expect(
          result.equals(
            Buffer.concat([start, Buffer.from(RECORDER_TAG), ...rest]),
          ),
        ).toBe(true);
      },
    ),
    { seed: 5, numRuns: 30 },
  );
});
