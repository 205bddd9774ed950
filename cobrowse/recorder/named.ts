import { refetch } from './assets';
import { rulesOf } from './sheets';

const NAMING =
  /\[\s*([\w-]+)\s*(?:([~|^$*]?)=\s*(?:"([^"]*)"|'([^']*)'|([\w-]+))\s*[is]?\s*)?\]|attr\(\s*([\w-]+)|#([a-z_][\w-]*)/gi;
/** What a stylesheet that cannot be read is likely to ask about. */
const USUAL_NAME =
  /^data-(.*-)?(state|theme|mode|placement|popper|side|size|variant|open|active|selected|disabled|orientation|colou?r)$/;
const USUAL_VALUE = /^[a-z-]{0,16}$/;

/** In the order in which their values make up a stand-in: the start first, the end last. */
const OPERATORS = ['^', '|', '~', '*', '$'];

type Test = { operator: string; value: string };

function passes(actual: string, { operator, value }: Test): boolean {
  switch (operator) {
    case '^':
    case '|':
      return actual.startsWith(value);
    case '$':
      return actual.endsWith(value);
    case '':
      return actual.toLowerCase() === value.toLowerCase();
    default:
      return actual.includes(value);
  }
}

/** What the page's CSS asks of attributes. A theme needs those, and no more of them than it asks. */
export class NamedInCss {
  private readonly tests = new Map<string, Test[]>();
  /** Those that `attr()` puts on the screen. */
  private readonly shown = new Set<string>();
  private readonly found = new Set<string>();
  private readonly readRules = new WeakSet<CSSRule>();
  private readonly lengths = new WeakMap<CSSStyleSheet, number>();
  private isBlind = false;
  private hasGrown = false;

  /** Reads what is new in these sheets. */
  read(sheets: CSSStyleSheet[]): void {
    sheets.forEach(sheet => this.readSheet(sheet));
  }

  /** Whether more is named than when this was last asked. */
  takeGrowth(): boolean {
    const { hasGrown } = this;
    this.hasGrown = false;
    return hasGrown;
  }

  hasId(id: string): boolean {
    return this.found.has(`#${id}`);
  }

  /** A value that the CSS cannot tell from the real one, made of the CSS's own words. */
  standIn(name: string, value: string, mayShow: boolean): string | undefined {
    const isUsual =
      this.isBlind && USUAL_NAME.test(name) && USUAL_VALUE.test(value);
    if (mayShow && (isUsual || this.shown.has(name))) {
      return value;
    }
    const passed = this.tests.get(name)?.filter(test => passes(value, test));
    if (passed?.some(({ operator }) => !operator)) {
      return value;
    }
    const rank = ({ operator }: Test): number => OPERATORS.indexOf(operator);
    return passed
      ?.sort((a, b) => rank(a) - rank(b))
      .map(test => test.value)
      .join(' ');
  }

  private readSheet(sheet: CSSStyleSheet): void {
    const rules = rulesOf(sheet);
    const isNew = this.lengths.get(sheet) !== (rules?.length ?? -1);
    this.lengths.set(sheet, rules?.length ?? -1);
    if (!rules && isNew && sheet.href) {
      void this.readFromAfar(sheet.href);
    }
    for (const rule of rules ?? []) {
      const { styleSheet } = rule as CSSImportRule;
      if (styleSheet) {
        this.readSheet(styleSheet);
      } else if (!isNew && this.readRules.has(rule) && 'selectorText' in rule) {
        break;
      } else if (!this.readRules.has(rule)) {
        this.readRules.add(rule);
        this.scan(rule.cssText);
      }
    }
  }

  private async readFromAfar(url: string): Promise<void> {
    try {
      this.scan(await (await refetch(url)).text());
    } catch {
      this.hasGrown ||= !this.isBlind;
      this.isBlind = true;
    }
  }

  private scan(css: string): void {
    for (const [all, name, operator, ...rest] of css.matchAll(NAMING)) {
      const [double, single, bare, shown] = rest;
      if (this.found.has(all)) {
        continue;
      }
      this.found.add(all);
      if (shown) {
        this.shown.add(shown.toLowerCase());
      } else if (name) {
        const tests = this.tests.get(name.toLowerCase()) ?? [];
        const value = double ?? single ?? bare ?? '';
        this.tests.set(
          name.toLowerCase(),
          operator === undefined ? tests : [...tests, { operator, value }],
        );
      }
      this.hasGrown ||= !!(shown || name);
    }
  }
}
