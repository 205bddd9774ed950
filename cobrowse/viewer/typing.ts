import type { Props } from '../common/content';
import { type Field, randomName } from '../common/dom';

/** An edit that has had no echo for this long was lost. */
const LOST_MS = 5000;

function show(field: Field, value: string): void {
  if ('options' in field) {
    const chosen = new Set(value.split(','));
    field.selectedIndex = -1;
    for (const option of field.options) {
      if (chosen.has(String(option.index))) {
        option.selected = true;
      }
    }
  } else if (field.value !== value && field.type !== 'file') {
    // A page that formats as one types adds its spaces before the caret, so count from the end.
    const caret = field.selectionEnd;
    const fromEnd = field.value.length - (caret ?? 0);
    field.value = value;
    if (caret !== null && field.matches(':focus')) {
      const place = Math.max(0, value.length - fromEnd);
      field.setSelectionRange(place, place);
    }
  }
}

/** The leader types here at once. Edits are numbered, so that an old echo undoes none of them. */
export class Typing {
  private readonly author = randomName();
  private count = 0;
  /** By node id: the last edit, until it is echoed. */
  private readonly awaited = new Map<
    number,
    { edit: string; value: string; timer: number }
  >();

  /** `lost` is called if no echo comes. */
  edited(id: number, value: string, lost: () => void): [string, number] {
    const edit: [string, number] = [this.author, ++this.count];
    this.settle(id);
    const timer = window.setTimeout(() => {
      this.settle(id);
      lost();
    }, LOST_MS);
    this.awaited.set(id, { edit: edit.join(), value, timer });
    return edit;
  }

  /** Shows the host's value, unless a later edit is still on its way there. */
  hear(id: number, field: Field, props: Props): void {
    if (this.awaited.get(id)?.edit === props['.edit'] || '.masked' in props) {
      this.settle(id);
    }
    show(field, this.awaited.get(id)?.value ?? props['.value'] ?? '');
  }

  forget(): void {
    [...this.awaited.keys()].forEach(id => this.settle(id));
  }

  private settle(id: number): void {
    clearTimeout(this.awaited.get(id)?.timer);
    this.awaited.delete(id);
  }
}
