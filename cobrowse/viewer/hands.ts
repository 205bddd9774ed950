import type { Input } from '../../protocol/cobrowse/mirror';
import { mirrorLimits } from '../../protocol/cobrowse/mirrorLimits';
import {
  chainOf,
  clamp,
  isField,
  isTextField,
  isToggle,
  rounded,
  targetOf,
} from '../common/dom';
import type { Mirror } from './mirror';
import type { Typing } from './typing';

/** After typing, the browser would otherwise draw a focus ring that the live page does not have. */
const AS_BY_TAP = { preventScroll: true, focusVisible: false };

const FORWARDED_KEY = /^(Enter|Escape| |Home|End|Arrow\w+)$/;

type Without<Union, Key extends string> = Union extends unknown
  ? Omit<Union, Key>
  : never;
export type Act = Without<Input, 'stream'>;

/** Turns what the leader does on the mirror into input for the live page. */
export function forwardInput(
  mirror: Mirror,
  typing: Typing,
  send: (act: Act) => void,
): void {
  /** Fields work here, since only a real tap opens a keyboard or a picker. Nothing else does. */
  const worksHere = (element: Element): boolean => {
    const field = element.closest('select') ?? element;
    return isField(field) && !isToggle(field) && !mirror.isMasked(field);
  };

  function on<Name extends keyof WindowEventMap>(
    name: Name,
    handle: (
      event: WindowEventMap[Name],
      element: Element,
      node: number,
    ) => void,
  ): void {
    addEventListener(
      name,
      event => {
        const element = chainOf(targetOf(event)).find(
          link => mirror.idOf(link) !== undefined,
        );
        if (element) {
          handle(event, element, mirror.idOf(element)!);
        }
      },
      true,
    );
  }

  // The live page decides where the focus goes, as when a list keeps it in its field.
  on('mousedown', (event, element) => {
    if (!worksHere(element)) {
      event.preventDefault();
      window.focus();
    }
  });

  on('click', (event, element, node) => {
    if (element.closest('select') && worksHere(element)) {
      return;
    }
    const { left, top, width, height } = element.getBoundingClientRect();
    const share = (offset: number, whole: number): number =>
      event.detail && whole ? rounded(clamp(offset / whole, 0, 1), 3) : 0.5;
    if (!worksHere(element)) {
      event.preventDefault();
      const field = chainOf(element).find(
        link => link instanceof HTMLLabelElement,
      )?.control;
      if (field && worksHere(field)) {
        field.focus();
      } else if (event.detail) {
        // Keys go on to the control, and no longer into the last field.
        element
          .closest<HTMLElement>('a, button, input, summary, [tabindex]')
          ?.focus(AS_BY_TAP);
      }
    }
    send({
      kind: 'tap',
      node,
      across: share(event.clientX - left, width),
      down: share(event.clientY - top, height),
    });
  });

  on('beforeinput', (event, element) => {
    if (!worksHere(element)) {
      event.preventDefault();
    }
  });

  on('input', (_event, element, node) => {
    if (!isField(element) || !worksHere(element)) {
      return mirror.revert(node);
    }
    const value =
      element instanceof HTMLSelectElement
        ? Array.from(element.selectedOptions, ({ index }) => index)
        : element.value.slice(0, mirrorLimits.valueLength);
    const edit = typing.edited(node, String(value), () => mirror.revert(node));
    send({ kind: 'edit', node, edit, value });
  });

  on('keydown', (event, element, node) => {
    const { key, shiftKey: shift, isComposing } = event;
    const isNative = isTextField(element)
      ? !/^(Escape|ArrowUp|ArrowDown)$/.test(key) &&
        !(key === 'Enter' && element.matches('input'))
      : worksHere(element) ||
        (/^(Enter| )$/.test(key) &&
          element.matches('a, button, input, summary'));
    if (FORWARDED_KEY.test(key) && !isNative && !isComposing) {
      if (/^(Enter|Escape)$/.test(key) || element.matches('[role]')) {
        event.preventDefault();
      }
      send({ kind: 'key', node, key, shift });
    }
  });

  let isTabbing = false;
  on('keydown', ({ key }) => {
    isTabbing = key === 'Tab';
  });
  on('focusin', (_event, element, node) => {
    if (isTabbing || worksHere(element)) {
      send({ kind: 'focus', node });
    }
    isTabbing = false;
  });
  on('focusout', ({ relatedTarget }, element, node) => {
    if (!relatedTarget && worksHere(element) && !document.hasFocus()) {
      send({ kind: 'blur', node });
    }
  });

  // None of these may ever happen on a mirror.
  for (const name of [
    'submit',
    'reset',
    'auxclick',
    'dragstart',
    'drop',
    'cancel',
  ]) {
    addEventListener(name, event => event.preventDefault(), true);
  }
}
