import { execFile } from 'node:child_process';
import { fileTypeFromBuffer } from 'file-type';
import { mediaTypes } from '../../protocol/content';
import { Refusal } from '../../protocol/errors';

export type CheckedFile = {
  type: 'pdf' | 'image';
  mediaType: string;
  bytes: Buffer;
};

const DECODE_TIMEOUT_MS = 15_000;
/** Room for a phone's 108-megapixel photo. */
const MAX_PIXELS = 120_000_000;

// A decoder that cannot load fails the process, and is not blamed on the file.
const DECODERS = {
  pdf: `
    import { getResolvedPDFJS } from 'unpdf';
    const { getDocument } = await getResolvedPDFJS();
    const decode = bytes => getDocument({ data: new Uint8Array(bytes), verbosity: 0, isEvalSupported: false })
      .promise.then(pdf => pdf.getPage(1));`,
  image: `
    import sharp from 'sharp';
    const decode = bytes => sharp(bytes, { failOn: 'error', limitInputPixels: ${MAX_PIXELS} })
      .resize(16, 16).raw().toBuffer();`,
};

const script = (type: CheckedFile['type']): string => `${DECODERS[type]}
  await decode(Buffer.concat(await process.stdin.toArray()))
    .catch(error => process.stdout.write(error.name + ': ' + error.message));`;

function refusalOf(complaint: string): Refusal {
  if (complaint.startsWith('PasswordException')) {
    return new Refusal('file_password');
  }
  return new Refusal(
    complaint.includes('pixel limit') ? 'file_too_complex' : 'file_corrupt',
  );
}

/** Decodes in a process of its own, so that a hostile file cannot stall or crash the calls. */
function decode({ type, bytes }: CheckedFile): Promise<void> {
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      ['--max-old-space-size=256', '--input-type=module', '-e', script(type)],
      {
        // Its imports are found from here, and it gets none of the server's secrets.
        cwd: new URL('.', import.meta.url),
        env: {},
        timeout: DECODE_TIMEOUT_MS,
        killSignal: 'SIGKILL',
      },
      (error, complaint) => {
        if (error) {
          reject(error.signal ? new Refusal('file_too_complex') : error);
        } else if (complaint) {
          reject(refusalOf(complaint));
        } else {
          resolve();
        }
      },
    );
    // A decoder that dies early breaks the pipe, and the callback above says why.
    stdin?.on('error', () => {}).end(bytes);
  });
}

/** What a file is by its first bytes, whatever its name or its sender claims. */
export async function identifyFile(bytes: Buffer): Promise<CheckedFile> {
  if (bytes.length === 0) {
    throw new Refusal('file_empty');
  }
  // The detector throws on some files that end early.
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mediaType = found?.mime.replace('apng', 'png') ?? '';
  if (!mediaTypes.includes(mediaType)) {
    throw new Refusal(
      mediaType.startsWith('image/hei') ? 'file_heic' : 'file_unsupported',
    );
  }
  const type = mediaType === 'application/pdf' ? 'pdf' : 'image';
  return { type, mediaType, bytes };
}

/** Refuses a file that would not open, and names the cause. */
export async function checkFile(bytes: Buffer): Promise<CheckedFile> {
  const file = await identifyFile(bytes);
  await decode(file);
  return file;
}
