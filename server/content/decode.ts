import { execFile } from 'node:child_process';
import { MAX_FILE_BYTES } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';

const TIMEOUT_MS = 15_000;
/** Room for a phone's 108-megapixel photo. */
const MAX_PIXELS = 120_000_000;
const COMPLAINED = 3;

const IMAGES = `
  import sharp from 'sharp';
  const open = (bytes, options) => sharp(bytes, { failOn: 'error', limitInputPixels: ${MAX_PIXELS}, ...options });
  const check = async bytes => void (await open(bytes).resize(16, 16).raw().toBuffer());`;

// A decoder that cannot load fails the process, and is not blamed on the file.
const DECODERS = {
  pdf: `
    import { getResolvedPDFJS } from 'unpdf';
    const { getDocument } = await getResolvedPDFJS();
    const decode = bytes => getDocument({ data: new Uint8Array(bytes), verbosity: 0, isEvalSupported: false })
      .promise.then(async pdf => void (await pdf.getPage(1)));`,
  image: `${IMAGES}
    const decode = check;`,
  // Saved again, upright, if it could say where it was taken. A quality would cut a PNG's colours.
  bareImage: `${IMAGES}
    const decode = async bytes => {
      const { exif, xmp, iptc, format, pages = 1 } = await open(bytes).metadata();
      return exif || xmp || iptc
        ? open(bytes, { animated: pages > 1, autoOrient: pages === 1 }).keepIccProfile()
            .toFormat(format, format === 'png' ? {} : { quality: 92 }).toBuffer()
        : check(bytes);
    };`,
};

const RUN = `
  process.stdout.write((await decode(Buffer.concat(await process.stdin.toArray())).catch(error => {
    process.exitCode = ${COMPLAINED};
    return error.name + ': ' + error.message;
  })) ?? '');`;

function refusalOf(complaint: string): Refusal {
  if (complaint.startsWith('PasswordException')) {
    return new Refusal('file_password');
  }
  return new Refusal(
    complaint.includes('pixel limit') ? 'file_too_complex' : 'file_corrupt',
  );
}

/**
 * Decodes in a process of its own, so that a hostile file cannot stall or crash the calls.
 * Resolves to the bytes that replace the file, or to none.
 */
export function decode(
  decoder: keyof typeof DECODERS,
  bytes: Buffer,
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      [
        '--max-old-space-size=256',
        '--input-type=module',
        '-e',
        DECODERS[decoder] + RUN,
      ],
      {
        // Its imports are found from here, and it gets none of the server's secrets.
        cwd: new URL('.', import.meta.url),
        env: {},
        encoding: 'buffer',
        maxBuffer: 4 * MAX_FILE_BYTES,
        timeout: TIMEOUT_MS,
        killSignal: 'SIGKILL',
      },
      (error, output) => {
        if (!error) {
          resolve(output);
        } else if (error.code === COMPLAINED) {
          reject(refusalOf(output.toString()));
        } else {
          const overran = error.signal || error instanceof RangeError;
          reject(overran ? new Refusal('file_too_complex') : error);
        }
      },
    );
    // A decoder that dies early breaks the pipe, and the callback above says why.
    stdin?.on('error', () => {}).end(bytes);
  });
}
