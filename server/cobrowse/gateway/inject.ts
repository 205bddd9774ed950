/** On every gateway host. Short, so that a `<meta charset>` stays within the first kilobyte. */
export const INJECTED_PATH = '/.video-desk.js';
export const RECORDER_TAG = `<script src="${INJECTED_PATH}"></script>`;

/** Enough to get past a licence comment to the doctype. */
const HEAD_BYTES = 16 * 1024;

const BLANK = String.raw`(?:\s|<!--(?:(?!-->)[^])*-->|<\?[^>]*>)*`;
const opening = (tag: string): string =>
  String.raw`(?:${BLANK}<${tag}(?:\s(?:"[^"]*"|'[^']*'|[^"'>])*)?>)?`;
// Anything ahead of the doctype would switch the page to quirks mode.
const PROLOGUE = new RegExp(
  `^(?:\ufeff|\xef\xbb\xbf)?${['!doctype', 'html', 'head']
    .map(opening)
    .join('')}`,
  'i',
);

function withRecorder(head: Buffer): Buffer {
  const mark = head.toString('hex', 0, 2);
  const isWide = mark === 'fffe' || mark === 'feff';
  const inOrder = (bytes: Buffer): Buffer =>
    mark === 'feff' ? Buffer.from(bytes).swap16() : bytes;
  // Latin-1 maps bytes to characters one to one, whatever the page's real encoding.
  const encoding = isWide ? 'utf16le' : 'latin1';
  const text = inOrder(
    head.subarray(0, Math.min(HEAD_BYTES, head.length - (head.length % 2))),
  ).toString(encoding);
  const at = Buffer.byteLength(PROLOGUE.exec(text)?.[0] ?? '', encoding);
  return Buffer.concat([
    head.subarray(0, at),
    inOrder(Buffer.from(RECORDER_TAG, encoding)),
    head.subarray(at),
  ]);
}

/** Adds the recorder ahead of the page's own scripts, and leaves every other byte as it was. */
export async function* injectRecorder(
  page: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let head: Buffer | null = Buffer.alloc(0);
  for await (const chunk of page) {
    if (!head) {
      yield chunk;
      continue;
    }
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) {
      yield withRecorder(head);
      head = null;
    }
  }
  if (head) {
    yield withRecorder(head);
  }
}
