import { styleHash } from '../base/http/html';
import type { Config } from '../config';

/** The Content-Security-Policy of a built page: its own scripts, and only the inline styles in `html`. */
export function policyFor(
  { publicUrl, cobrowse }: Config,
  html: string,
  isFramed: boolean,
  framer = "'self'",
): string {
  const styles = [...html.matchAll(/<style[^>]*>(.*?)<\/style>/gs)].map(
    ([, style]) => style ?? '',
  );
  const gateway = cobrowse.gatewayUrl?.replace('://', '://*.') ?? '';
  // The sample's site is the only one without https.
  const sample = publicUrl.startsWith('http:') ? 'http://localhost:*' : '';
  return [
    "default-src 'none'",
    // pdf.js decodes scanned pages in WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web adds an empty element, and fills it through the CSSOM.
    `style-src 'self' ${['', ...styles].map(styleHash).join(' ')}`,
    "img-src 'self' blob: data:",
    "font-src 'self' data:",
    "media-src 'self' blob: data:",
    `connect-src 'self' blob: ${publicUrl.replace(/^http/, 'ws')}`,
    "worker-src 'self'",
    "manifest-src 'self'",
    // Shared links and co-browsed sites.
    `frame-src 'self' https: ${gateway} ${sample}`.trim(),
    // A site in one of our frames could otherwise send it to a second copy of the app.
    `frame-ancestors ${isFramed ? framer : "'none'"}`,
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
}
