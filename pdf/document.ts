import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

// Scans need the decoders, and PDFs without embedded fonts the rest. Each is fetched only then.
const resourceUrls = import.meta.glob<string>(
  '../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
  { query: '?url&no-inline', import: 'default', eager: true },
);

/** The build renames files, so pdf.js cannot find them by a folder's address. */
class BundledResources {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const [, url] =
      Object.entries(resourceUrls).find(([path]) =>
        path.endsWith(`/${filename}`),
      ) ?? [];
    if (!url) {
      throw new Error(`pdf.js asked for an unknown file: ${filename}`);
    }
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

export function loadDocument(url: string): PDFDocumentLoadingTask {
  return getDocument({
    url,
    isEvalSupported: false,
    // So that a page looks the same to everyone in the call.
    useSystemFonts: false,
    BinaryDataFactory: BundledResources,
  });
}
