import {
  chainOf,
  type Field,
  focusedElement,
  isField,
  isTextField,
} from '../common/dom';

const MARKED = '[data-video-desk="private" i]';
const SECRET_AUTOCOMPLETE = /\bcc-(number|csc|exp)|one-time-code|password/i;
/** For the many forms that set no `autocomplete`. Tested on words, as `wordsOf` gives them. */
const SECRET_WORDS =
  / (pass ?(word|wd|code|phrase)\w*|pwd|pin|cv[cvn]|csc|t?otp|(card|cc) ?(number|num|no|exp\w*)|credit ?card|(security|verification|one time|sms|auth\w*|mfa) ?code|contraseña) /;
/** A card's first six digits name only its issuer. */
const CARD_IN_PART = /^[2-6]\d{6,18}$/;
/** With a digit wrong or left out, the check fails, and the rest is still the card's. */
const CARD_MISTYPED = /^[2-6]\d{13,18}$/;
/** Anything shorter is too likely to be on the page by chance. */
const SHORTEST_SECRET = 4;

export const isPrivate = (page: Document): boolean =>
  !!page.querySelector('meta[name="video-desk"][content="private"]');

const compact = (text: string): string => text.replace(/[\s-]/g, '');

/** `cardNumber`, `card_number` and `Card number:` all give ` card number `. */
const wordsOf = (text: string): string =>
  ` ${text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\P{L}+/gu, ' ')
    .toLowerCase()} `;

function isCardNumber(value: string): boolean {
  const digits = compact(value);
  if (!/^[2-6]\d{14,18}$/.test(digits)) {
    return false;
  }
  const luhn = [...digits].reverse().reduce((sum, digit, place) => {
    const weighted = Number(digit) * (1 + (place % 2));
    return sum + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return luhn % 10 === 0;
}

function asksForSecret(field: Field): boolean {
  const autocomplete = field.getAttribute('autocomplete') ?? '';
  if (field.type === 'password' || SECRET_AUTOCOMPLETE.test(autocomplete)) {
    return true;
  }
  if (!isTextField(field)) {
    return false;
  }
  const hints = [
    ...['name', 'id', 'placeholder', 'aria-label'].map(name =>
      field.getAttribute(name),
    ),
    ...Array.from(field.labels ?? [], label => label.textContent),
  ];
  return (
    hints.some(hint => hint && SECRET_WORDS.test(wordsOf(hint))) ||
    /disc|circle|square/.test(
      getComputedStyle(field).getPropertyValue('-webkit-text-security'),
    )
  );
}

// These outlive a recording, so that sharing again unmasks nothing.
const masked = new WeakSet<Element>();
const typedByHost = new WeakSet<Element>();
const secretNames = new Set<string>();

/** Whether sending this form by GET would put something masked in the address. */
export const holdsSecret = (form: HTMLFormElement): boolean =>
  Array.from(form.querySelectorAll<Field>('input, textarea, select')).some(
    field =>
      field.type === 'password' ||
      (field.name &&
        field.value &&
        chainOf(field).some(link => masked.has(link))),
  );

/** Decides what never leaves the device. Once known to be secret, an element stays masked. */
export class Masks {
  readonly selector: string;
  /** What each secret field last held, to know it again elsewhere. */
  private readonly secrets = new Map<Element, string>();
  /** The field that the host has typed in, until they leave it. */
  private typedIn: Element | undefined;

  constructor(listed: string[]) {
    // A selector that this browser cannot read might have meant anything.
    const readable = listed.map(selector => {
      try {
        document.documentElement.matches(selector);
        return selector;
      } catch {
        return 'body';
      }
    });
    this.selector = [MARKED, ...readable].join();
  }

  covers(element: Element): boolean {
    const field = isField(element) ? element : null;
    if (
      !masked.has(element) &&
      !element.matches(this.selector) &&
      !(field && this.isSecret(field))
    ) {
      return field !== null && this.mayHoldCard(field);
    }
    masked.add(element);
    if (field && isTextField(field)) {
      this.secrets.set(field, compact(field.value));
      secretNames.add(field.name).add(field.id).delete('');
    }
    return true;
  }

  surround(element: Element): boolean {
    return chainOf(element).some(link => this.covers(link));
  }

  /** Whether a text is what a secret field holds, as on a drawing of a card. */
  repeatsSecret(text: string): boolean {
    const compacted = this.secrets.size > 0 ? compact(text) : '';
    return (
      compacted.length >= SHORTEST_SECRET &&
      [...this.secrets.values()].includes(compacted)
    );
  }

  /** A window that loses the focus says `focusout` too, but its field has not been left. */
  follow({ type, isTrusted }: Event, target: Element | undefined): void {
    if (type === 'input') {
      this.typedIn = isTrusted ? target : undefined;
      if (this.typedIn) {
        typedByHost.add(this.typedIn);
      }
    } else if (type === 'focusout' && focusedElement() !== this.typedIn) {
      this.typedIn = undefined;
    }
  }

  /** "Show password" may change a field's type, or put a plain field in its place. */
  notice(mutations: MutationRecord[]): void {
    const vacated = new Set<Node>();
    for (const { target, attributeName, oldValue, removedNodes } of mutations) {
      if (attributeName === 'type' && oldValue?.toLowerCase() === 'password') {
        masked.add(target as Element);
      }
      if (
        Array.from(removedNodes).some(node => this.secrets.has(node as Element))
      ) {
        vacated.add(target);
      }
    }
    for (const { target, addedNodes } of mutations) {
      for (const node of vacated.has(target) ? addedNodes : []) {
        if (node.nodeName === 'INPUT') {
          masked.add(node as Element);
        }
      }
    }
  }

  /** Until the last digit, nothing tells a card from any other number. */
  private mayHoldCard(field: Field): boolean {
    const shape = field === this.typedIn ? CARD_IN_PART : CARD_MISTYPED;
    return typedByHost.has(field) && shape.test(compact(field.value));
  }

  private isSecret(field: Field): boolean {
    return (
      asksForSecret(field) ||
      (isTextField(field) &&
        (secretNames.has(field.name) ||
          secretNames.has(field.id) ||
          this.repeatsSecret(field.value) ||
          isCardNumber(field.value)))
    );
  }
}
