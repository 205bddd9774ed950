const VIEWPORT =
  'width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1';

// A scrollbar takes width on desktops only, and phones enlarge small text by their own rules.
export const SAME_EVERYWHERE = `
  * { scrollbar-width: none !important }
  ::-webkit-scrollbar { display: none !important }
  html { -webkit-text-size-adjust: 100% !important; text-size-adjust: 100% !important }`;

/** Makes the page as wide as its viewport on every device, so that lines wrap alike. */
export function viewportMeta(): HTMLMetaElement {
  const meta = document.createElement('meta');
  meta.name = 'viewport';
  meta.content = VIEWPORT;
  return meta;
}

/** For a page that co-browse itself has opened. */
export function pinLayout(): void {
  // A site's CSP can forbid a style tag but not this. Phones too old for it have no scrollbars.
  if (document.adoptedStyleSheets) {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(SAME_EVERYWHERE);
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
  }
  // The last one counts.
  const pinViewport = (): void => document.head?.append(viewportMeta());
  if (document.readyState === 'loading') {
    document.addEventListener('DOMContentLoaded', pinViewport);
  } else {
    pinViewport();
  }
}
