// Each is the source of a module that defines `decode(bytes)`, which `decode.ts` runs in a process
// of its own. It resolves to the bytes that replace the file, or to nothing if the file will do.

/** Room for a phone's 108-megapixel photo. */
const MAX_PIXELS = 120_000_000;

const SHARP = `
  import sharp from 'sharp';
  const open = (bytes, options) => sharp(bytes, { failOn: 'error', limitInputPixels: ${MAX_PIXELS}, ...options });
  // A quality would cut a PNG's colours.
  const save = (image, format) =>
    image.keepIccProfile().toFormat(format, format === 'png' ? {} : { quality: 92 }).toBuffer();`;

/** Saved again, upright, if it could say where it was taken. The library does not report all that could. */
const PLAIN_IMAGE = `${SHARP}
  const MARKS = ['eXIf', 'XMP DataXMP', 'XML:com.adobe.xmp', 'Raw profile type'];
  async function bare(bytes, options) {
    const { exif, xmp, iptc, format, pages = 1 } = await open(bytes).metadata();
    const isMarked = ['png', 'gif'].includes(format) && MARKS.some(mark => bytes.includes(mark));
    if (exif || xmp || iptc || isMarked) {
      return save(open(bytes, { ...options, animated: pages > 1, autoOrient: pages === 1 }), format);
    }
    await open(bytes, options).resize(16, 16).raw().toBuffer();
  }`;

export const decoders = {
  // An XFA form's one ordinary page only asks for Adobe Reader, unless it also has ordinary fields.
  pdf: `
    import { getResolvedPDFJS } from 'unpdf';
    const { getDocument } = await getResolvedPDFJS();
    async function decode(bytes) {
      const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0, isEvalSupported: false }).promise;
      const page = await pdf.getPage(1);
      const { info } = await pdf.getMetadata();
      if (info.IsXFAPresent && pdf.numPages === 1) {
        const { items } = await page.getTextContent();
        if (!info.IsAcroFormPresent || /^Please wait/.test(items[0]?.str)) throw new Error('XFA form');
      }
    }`,

  image: `${PLAIN_IMAGE}
    const decode = bare;`,

  // Some cameras leave out the end marker. Once it is added, only a warning shows a file that was cut short.
  jpeg: `${PLAIN_IMAGE}
    const decode = bytes => bare(bytes).catch(async () => {
      const ended = Buffer.concat([bytes, Buffer.of(0xff, 0xd9)]);
      return (await bare(ended, { failOn: 'warning' })) ?? ended;
    });`,

  avif: `${SHARP}
    const decode = async bytes => save(open(bytes), (await open(bytes).metadata()).hasAlpha ? 'png' : 'jpeg');`,

  // Three times the size that the customer's page draws it at.
  logo: `${SHARP}
    const decode = bytes => save(open(bytes).resize(360, 84, { fit: 'inside', withoutEnlargement: true }), 'png');`,

  // sharp's builds leave HEVC out. libheif turns the picture upright itself.
  heic: `${SHARP}
    import libheif from 'libheif-js/wasm-bundle.js';
    async function decode(bytes) {
      const image = new libheif.HeifDecoder().decode(bytes).find(each => each.is_primary());
      const [width, height] = [image.get_width(), image.get_height()];
      if (width * height > ${MAX_PIXELS}) throw new Error('over the pixel limit');
      const blank = { data: new Uint8ClampedArray(width * height * 4) };
      const { data } = await new Promise(resolve => image.display(blank, resolve));
      return save(open(data, { raw: { width, height, channels: 4 } }), image.has_alpha_channel() ? 'png' : 'jpeg');
    }`,
};

export type Decoder = keyof typeof decoders;
