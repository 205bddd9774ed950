import { execFile, type ExecFileException } from 'node:child_process';
import pLimit from 'p-limit';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { type ErrorCode, Refusal } from '../../protocol/errors';
import { type Decoder, decoders } from './decoders';

const TIMEOUT_MS = 30_000;
const COMPLAINED = 3;
const DECODING_AT_ONCE = 2;
const MOST_WAITING = 30;

const inTurn = pLimit(DECODING_AT_ONCE);

// A decoder that cannot load fails the process before this, and is not blamed on the file.
// The output is the file, so a library's remarks must stay out of it.
const RUN = `
  console.log = () => {};
  process.stdout.write((await decode(Buffer.concat(await process.stdin.toArray())).catch(error => {
    process.exitCode = ${COMPLAINED};
    return error.name + ': ' + error.message;
  })) ?? '');`;

const COMPLAINTS: [RegExp, ErrorCode][] = [
  [/^PasswordException/, 'file_password'],
  [/XFA form/, 'file_xfa'],
  [/pixel limit/, 'file_too_complex'],
];

function failureOf(error: ExecFileException, output: Buffer): Error {
  if (error.code === COMPLAINED) {
    const known = COMPLAINTS.find(([words]) => words.test(output.toString()));
    return new Refusal(known?.[1] ?? 'file_corrupt');
  }
  // Out of time, or ended by a host that is short of memory: neither need be the file's fault.
  if (error.signal === 'SIGKILL') {
    return new Refusal('file_timeout');
  }
  const overran = error.signal || error instanceof RangeError;
  return overran ? new Refusal('file_too_complex') : error;
}

function runDecoder(
  decoder: Decoder,
  bytes: Buffer,
  signal: AbortSignal,
): Promise<Buffer> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      [
        '--max-old-space-size=256',
        '--input-type=module',
        '-e',
        decoders[decoder] + RUN,
      ],
      {
        // Its imports are found from here, and it gets none of the server's secrets.
        cwd: new URL('.', import.meta.url),
        env: {},
        encoding: 'buffer',
        maxBuffer: 4 * MAX_FILE_BYTES,
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
        signal,
      },
      (error, output) =>
        error
          ? reject(signal.reason ?? failureOf(error, output))
          : resolve(output),
    );
    // A decoder that dies early breaks the pipe, and the callback above says why.
    stdin?.on('error', () => {}).end(bytes);
  });
}

/**
 * Decodes in a process of its own, so that a hostile file cannot stall or crash the calls.
 * Resolves to the bytes that replace the file, or to none.
 */
export async function decode(
  decoder: Decoder,
  bytes: Buffer,
  signal: AbortSignal,
): Promise<Buffer> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new Refusal('busy');
  }
  return inTurn(runDecoder, decoder, bytes, signal);
}
