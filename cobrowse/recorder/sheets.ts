import type { Op } from '../common/content';
import type { Root } from '../common/dom';
import type { Assets } from './assets';

/** Makes a frame's `html` start afresh and scroll, as the root of a document does. */
const FRAME_CSS =
  ':where(html) { all: initial; display: block; height: 100%; overflow: auto }';
const FRAME_SHEET = 0;

/** Null for another origin's sheet. */
export function rulesOf(sheet: CSSStyleSheet): CSSRuleList | null {
  try {
    return sheet.cssRules;
  } catch {
    return null;
  }
}

export const sheetsIn = (root: Root): CSSStyleSheet[] => [
  ...root.styleSheets,
  ...(root.adoptedStyleSheets ?? []),
];

const textsOf = (sheet: CSSStyleSheet): string[] =>
  Array.from(rulesOf(sheet) ?? [], ({ cssText }) => cssText);

/** Whether a script has put rules in a sheet that its text does not hold, or taken some out. */
function isScripted(sheet: CSSStyleSheet, text: string): boolean {
  const { length } = sheet.cssRules;
  if (!text.trim() || !document.adoptedStyleSheets) {
    return !text.trim();
  }
  // A constructed sheet parses the same text, but for imports, and loads nothing.
  const written = new CSSStyleSheet();
  written.replaceSync(text);
  const imports = Array.from(sheet.cssRules).filter(
    rule => 'styleSheet' in rule,
  );
  return written.cssRules.length + imports.length !== length;
}

type Seen = { length: number; first: CSSRule | undefined; isOff: boolean };

/** The CSS that is in the page itself: style elements, and the sheets that roots adopt. */
export class Sheets {
  private readonly assets: Assets;
  private readonly seen = new WeakMap<CSSStyleSheet, Seen>();
  private readonly texts = new WeakMap<CSSStyleSheet, string[]>();
  private readonly adopted = new Map<
    CSSStyleSheet,
    [op: 'sheet', id: number, css: string]
  >();
  private readonly unsent: Op[] = [];

  constructor(assets: Assets) {
    this.assets = assets;
  }

  /** No observer hears the CSSOM change, so each sheet is compared with how it last was. */
  hasChanged(sheet: CSSStyleSheet): boolean {
    const rules = rulesOf(sheet);
    const now = {
      length: rules?.length ?? 0,
      first: rules?.[0],
      isOff: sheet.disabled,
    };
    const last = this.seen.get(sheet);
    if (
      last?.length === now.length &&
      last.first === now.first &&
      last.isOff === now.isOff
    ) {
      return false;
    }
    this.seen.set(sheet, now);
    this.texts.delete(sheet);
    if (this.adopted.has(sheet)) {
      this.adopt(sheet);
    }
    return true;
  }

  /** As written where possible, since rules read back lose a shorthand that holds a `var()`. */
  textOf({ sheet, textContent, baseURI }: HTMLStyleElement): string[] {
    if (!sheet || sheet.disabled) {
      return [];
    }
    const text = textContent ?? '';
    const texts =
      this.texts.get(sheet) ??
      (isScripted(sheet, text) ? textsOf(sheet) : [text]).map(css =>
        this.assets.css(css, baseURI),
      );
    this.texts.set(sheet, texts);
    return texts;
  }

  /** The ids of a root's adopted sheets. */
  adoptedBy(root: Root): string {
    const isFrame = root !== document && root.nodeType === Node.DOCUMENT_NODE;
    const ids = Array.from(
      root.adoptedStyleSheets ?? [],
      sheet => this.adopted.get(sheet)?.[1] ?? this.adopt(sheet),
    );
    return (isFrame ? [FRAME_SHEET, ...ids] : ids).join();
  }

  takeChanges(): Op[] {
    return this.unsent.splice(0);
  }

  all(): Op[] {
    return [['sheet', FRAME_SHEET, FRAME_CSS], ...this.adopted.values()];
  }

  private adopt(sheet: CSSStyleSheet): number {
    const [, id = this.adopted.size + 1, sent] = this.adopted.get(sheet) ?? [];
    const css = this.assets.css(textsOf(sheet).join(''), document.baseURI);
    if (css !== sent) {
      this.adopted.set(sheet, ['sheet', id, css]);
      this.unsent.push(['sheet', id, css]);
    }
    return id;
  }
}
