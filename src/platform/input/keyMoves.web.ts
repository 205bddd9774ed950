const TAB_STOPS =
  'a[href], button, iframe, input, select, textarea, [tabindex]';
const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function inReach(selector: string, scope: ParentNode): HTMLElement[] {
  return [...scope.querySelectorAll<HTMLElement>(selector)].filter(
    element =>
      element.getClientRects().length > 0 &&
      getComputedStyle(element).visibility === 'visible' &&
      !element.closest('[inert]'),
  );
}

function tabStops(scope: ParentNode): HTMLElement[] {
  return inReach(TAB_STOPS, scope).filter(
    stop => stop.tabIndex >= 0 && !stop.matches(':disabled'),
  );
}

/** Tab goes round in the topmost dialog, and leads into it from anywhere else. */
export function holdTabInDialog(event: KeyboardEvent): void {
  const dialog = inReach('[role=dialog], [role=alertdialog]', document).at(-1);
  if (!dialog) {
    return;
  }
  const from = event.target as HTMLElement;
  const stops = tabStops(dialog);
  const onward = event.shiftKey
    ? Node.DOCUMENT_POSITION_PRECEDING
    : Node.DOCUMENT_POSITION_FOLLOWING;
  const staysInside =
    dialog.contains(from) &&
    // eslint-disable-next-line no-bitwise -- the DOM answers in flags
    stops.some(stop => from.compareDocumentPosition(stop) & onward);
  if (!staysInside) {
    event.preventDefault();
    stops.at(event.shiftKey ? -1 : 0)?.focus();
  }
}

/** Arrows move along a row of tabs or choices. They choose nothing, since a choice may act at once. */
export function moveByArrow(event: KeyboardEvent): void {
  const from = event.target as HTMLElement;
  const row = from.closest('[role=radiogroup], [role=tablist]');
  const step = ARROW_STEPS[event.key];
  if (row && step && !event.altKey && !event.metaKey) {
    event.preventDefault();
    const stops = tabStops(row);
    stops.at((stops.indexOf(from) + step) % stops.length)?.focus();
  }
}

/** A browser leaves a tab where it is if any of it shows. */
export function showWholeTab({ target }: FocusEvent): void {
  const control = target as HTMLElement;
  if (control.matches('[role=tab]:focus-visible')) {
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }
}
