import type { Input, Outcome } from '../../protocol/cobrowse/mirror';
import {
  chainOf,
  type Field,
  focusedElement,
  isField,
  isTextField,
  isToggle,
  type Root,
} from '../common/dom';
import type { Sources } from './describe';
import { fire, fireKey, firePointer, typeInto } from './gestures';
import { hooks } from './hooks';
import { controlOf, othersMayPress, othersMayUse } from './permission';

/** For this long after the host's last key, the focus is theirs. */
const HOST_TYPING_MS = 3000;
/** For this long after the leader's input, a move of the focus is the page's answer to it. */
const ANSWER_MS = 1000;

const FOCUSABLE =
  'a[href], button, input, select, textarea, summary, [tabindex]';

export type ForwardedOptions = Pick<Sources, 'masks' | 'edits'> & {
  customersPage: boolean;
  signal: AbortSignal;
  /** The host is asked to press this. */
  highlight(control: Element): void;
  /** The page has moved the focus, and the leader's should follow. */
  refocused(element: Element): void;
};

/** Does on the live page what the leader did on a mirror, as far as that is allowed. */
export class Forwarded {
  private readonly options: ForwardedOptions;
  /** The field that was typed in and has yet to say `change`. */
  private edited: Element | undefined;
  private hostTypedAt = -Infinity;
  private askedAt = -Infinity;
  private isActing = false;
  private isFocusing = false;

  constructor(options: ForwardedOptions) {
    this.options = options;
  }

  listenIn(root: Root): void {
    const options = { capture: true, signal: this.options.signal };
    const target = (root as Document).defaultView ?? root;
    for (const name of ['keydown', 'beforeinput', 'pointerdown']) {
      target.addEventListener(name, this.onHostInput, options);
    }
    target.addEventListener('focusin', this.onFocus, options);
    target.addEventListener('submit', this.onSubmit, options);
  }

  apply(input: Input, element: Element): Outcome | undefined {
    this.askedAt = performance.now();
    this.isActing = true;
    try {
      return this.act(input, element);
    } finally {
      this.isActing = false;
    }
  }

  private act(input: Input, element: Element): Outcome | undefined {
    const { customersPage, masks } = this.options;
    const control = controlOf(element);
    if (input.kind === 'blur') {
      this.focus(undefined);
      return;
    }
    if (masks.surround(element) || masks.surround(control)) {
      return input.kind === 'focus'
        ? undefined
        : this.refuse(control, 'masked');
    }
    const isAllowed = !customersPage || othersMayUse(control);
    switch (input.kind) {
      case 'focus':
        this.focus(isAllowed ? element : undefined);
        return;
      case 'edit':
        this.edit(element, input);
        return;
      case 'key':
        if (!customersPage || othersMayPress(input.key, control)) {
          this.press(customersPage ? control : element, input);
          return;
        }
        return /^(Enter| )$/.test(input.key)
          ? this.refuse(defaultButtonOf(control) ?? control)
          : undefined;
      default:
        // A picker opens only for a real tap.
        if (control.matches('input[type=file i]')) {
          hooks.notice?.('file_picker');
          return this.refuse(
            control.getClientRects().length ? control : element,
          );
        }
        if (!isAllowed) {
          return this.refuse(control);
        }
        // On the control itself, since something inside it may have a handler of its own.
        this.tap(customersPage ? control : element, [input.across, input.down]);
        return 'applied';
    }
  }

  private refuse(control: Element, outcome: Outcome = 'highlighted'): Outcome {
    if (!control.matches('html, body')) {
      this.options.highlight(control);
    }
    return outcome;
  }

  private tap(element: Element, at: [number, number]): void {
    if (controlOf(element).matches(':disabled')) {
      return;
    }
    const isPlain = firePointer(element, 'pointerdown', at);
    if (isPlain && firePointer(element, 'mousedown', at)) {
      this.focus(chainOf(element).find(link => link.matches(FOCUSABLE)));
    }
    firePointer(element, 'pointerup', at);
    if (isPlain) {
      firePointer(element, 'mouseup', at);
    }
    firePointer(element, 'click', at);
  }

  private edit(
    element: Element,
    { edit, value }: Extract<Input, { kind: 'edit' }>,
  ): void {
    this.options.edits.set(element, edit.join());
    hooks.changed?.(element);
    if (
      !isField(element) ||
      isToggle(element) ||
      element.matches(':disabled, [readonly]') ||
      element.getClientRects().length === 0
    ) {
      return;
    }
    if ('options' in element) {
      for (const option of Array.isArray(value) ? element.options : []) {
        option.selected =
          (value as number[]).includes(option.index) && !option.disabled;
      }
      fire(element, 'input');
    } else if (typeof value === 'string') {
      typeInto(
        element,
        element.maxLength < 0 ? value : value.slice(0, element.maxLength),
      );
    }
    this.edited = element;
    // What is picked, and not typed, is final at once.
    if (
      !isTextField(element) ||
      /date|time|month|week|color/.test(element.type)
    ) {
      this.commit();
    }
  }

  private press(
    element: Element,
    { key, shift }: Extract<Input, { kind: 'key' }>,
  ): void {
    if (fireKey(element, 'keydown', key, shift)) {
      if (
        key === 'Enter' &&
        !this.options.customersPage &&
        element.matches('input') &&
        fireKey(element, 'keypress', key)
      ) {
        this.commit();
        submitFrom(element as Field);
      } else if (key === 'Escape') {
        const dialog = element.closest('dialog');
        if (dialog && fire(dialog, 'cancel')) {
          dialog.close();
        }
      }
    }
    fireKey(element, 'keyup', key, shift);
  }

  private commit(): void {
    const { edited } = this;
    this.edited = undefined;
    if (edited) {
      fire(edited, 'change');
    }
  }

  /** Never takes the focus from a host who is typing: the rest of a password would land in plain view. */
  private focus(element: Element | undefined): void {
    const { edited } = this;
    const current = focusedElement() as HTMLElement | null;
    if (edited !== element) {
      this.commit();
    }
    const isHosts =
      performance.now() - this.hostTypedAt < HOST_TYPING_MS ||
      (!!current && isField(current) && this.options.masks.surround(current));
    // A page that is not in front hears of no blur from the browser.
    if (
      edited &&
      edited !== element &&
      (edited !== current || !document.hasFocus())
    ) {
      fire(edited, 'blur');
      fire(edited, 'focusout');
    }
    if (isHosts || current === element) {
      return;
    }
    this.isFocusing = true;
    if (element) {
      (element as HTMLElement).focus({ preventScroll: true });
    } else {
      current?.blur();
    }
    this.isFocusing = false;
  }

  private readonly onHostInput = ({ isTrusted, type: name }: Event): void => {
    if (isTrusted) {
      this.askedAt = -Infinity;
      this.hostTypedAt =
        name === 'pointerdown' ? this.hostTypedAt : performance.now();
      // The host's own press on Continue must find the leader's last field complete.
      this.commit();
    }
  };

  private readonly onFocus = (): void => {
    const element = focusedElement();
    if (
      element &&
      !this.isFocusing &&
      performance.now() - this.askedAt < ANSWER_MS
    ) {
      this.options.refocused(element);
    }
  };

  /** A control that others may use can still sit in a form, and send it. */
  private readonly onSubmit = (event: Event): void => {
    if (this.isActing && this.options.customersPage) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  };
}

function defaultButtonOf(control: Element): HTMLElement | undefined {
  const controls = (control as Field).form?.elements ?? [];
  return Array.from(controls as Iterable<HTMLButtonElement>).find(
    ({ type: kind }) => kind === 'submit',
  );
}

function submitFrom(field: Field): void {
  const button = defaultButtonOf(field);
  if (button) {
    button.click();
  } else {
    field.form?.requestSubmit();
  }
}
