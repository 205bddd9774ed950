// A person's input, as the events that frameworks listen for.
import { chainOf, type Field, type Root } from '../common/dom';
import { rulesOf, sheetsIn } from './sheets';

const KEY_CODES: Record<string, number> = {
  Enter: 13,
  Escape: 27,
  ' ': 32,
  End: 35,
  Home: 36,
  ArrowLeft: 37,
  ArrowUp: 38,
  ArrowRight: 39,
  ArrowDown: 40,
};
const SPREADS = { bubbles: true, cancelable: true, composed: true };

const viewOf = (element: Element): Window & typeof globalThis =>
  element.ownerDocument.defaultView ?? window;

/** Returns false if the page cancelled it. `across` and `down` are fractions of the element. */
export function firePointer(
  element: Element,
  type: string,
  [across, down] = [0.5, 0.5],
  init: PointerEventInit = {},
): boolean {
  const view = viewOf(element);
  const { left, top, width, height } = element.getBoundingClientRect();
  const Kind = type.startsWith('pointer') ? view.PointerEvent : view.MouseEvent;
  return element.dispatchEvent(
    new Kind(type, {
      ...(/enter|leave/.test(type) ? {} : SPREADS),
      view,
      clientX: left + width * across,
      clientY: top + height * down,
      buttons: type.endsWith('down') ? 1 : 0,
      detail: /^(click|mousedown|mouseup)$/.test(type) ? 1 : 0,
      pointerId: 1,
      pointerType: 'mouse',
      isPrimary: true,
      ...init,
    }),
  );
}

export function fire(element: Element, type: string): boolean {
  const init = { ...SPREADS, bubbles: !/^(focus|blur)$/.test(type) };
  return element.dispatchEvent(new (viewOf(element).Event)(type, init));
}

export function fireKey(
  element: Element,
  type: string,
  key: string,
  shiftKey = false,
): boolean {
  const keyCode = KEY_CODES[key] ?? 0;
  const code = key === ' ' ? 'Space' : key;
  return element.dispatchEvent(
    new (viewOf(element).KeyboardEvent)(type, {
      ...SPREADS,
      key,
      code,
      keyCode,
      which: keyCode,
      shiftKey,
    }),
  );
}

/** Through the browser's own setter, since React hides a plain assignment from its handlers. */
export function typeInto(field: Field, value: string): void {
  const view = viewOf(field);
  const { prototype } =
    field.localName === 'input'
      ? view.HTMLInputElement
      : view.HTMLTextAreaElement;
  const inputType =
    value.length < field.value.length ? 'deleteContentBackward' : 'insertText';
  const data = value.startsWith(field.value)
    ? value.slice(field.value.length)
    : null;
  fireKey(field, 'keydown', 'Unidentified');
  Reflect.set(prototype, 'value', value, field);
  field.dispatchEvent(
    new view.InputEvent('input', { ...SPREADS, inputType, data }),
  );
  fireKey(field, 'keyup', 'Unidentified');
}

const taught = new WeakSet<CSSStyleSheet>();

function teach(rules: CSSRuleList | null | undefined): void {
  for (const rule of (rules ?? []) as Iterable<CSSStyleRule>) {
    if (rule.selectorText?.includes(':hover')) {
      rule.selectorText = rule.selectorText.replace(/\\.|:hover\b/g, found =>
        found === ':hover' ? ':is(:hover,[vd-hover])' : found,
      );
    }
    teach(rule.cssRules);
  }
}

/** No script can make `:hover` match, so the page's rules learn an attribute that does the same. */
function teachHover(root: Root): void {
  for (const sheet of sheetsIn(root).filter(each => !taught.has(each))) {
    taught.add(sheet);
    teach(rulesOf(sheet));
  }
}

/** Where the leader's pointer rests, when that is on a mirror. */
export class Hover {
  private chain: Element[] = [];

  moveTo(element: Element | undefined, at?: [number, number]): void {
    const before = this.chain;
    const after = chainOf(element);
    const both = (
      target: Element,
      name: string,
      relatedTarget?: Element,
    ): void => {
      firePointer(target, `pointer${name}`, at, { relatedTarget });
      firePointer(target, `mouse${name}`, at, { relatedTarget });
    };
    this.chain = after;
    if (before[0] && before[0] !== element) {
      both(before[0], 'out', element);
    }
    for (const left of before.filter(link => !after.includes(link))) {
      left.removeAttribute('vd-hover');
      both(left, 'leave', element);
    }
    if (element && before[0] !== element) {
      both(element, 'over', before[0]);
    }
    for (const entered of after
      .filter(link => !before.includes(link))
      .reverse()) {
      teachHover(entered.getRootNode() as Root);
      entered.setAttribute('vd-hover', '');
      both(entered, 'enter', before[0]);
    }
    if (element) {
      both(element, 'move');
    }
  }
}
