// What others may do on a customer's page. Whatever is not listed here is left to the customer.
import { chainOf, isField } from '../common/dom';

const CONTROL =
  'a[href], area, button, input, select, textarea, summary, label, [onclick], [aria-expanded], [aria-haspopup], [role=button], [role=link], [role^=menuitem]';
/** These choose or reveal something, and commit to nothing. */
const CHOOSES =
  'summary, [role=tab], [role=option], [role=combobox], [role=checkbox], [role=radio], [role=switch], [popovertarget]';
const REVEALS = '[aria-expanded], [aria-haspopup]:not([aria-haspopup=false])';
const SUBMITS =
  ':is(input, button):is([type=submit i], [type=image i], [type=reset i])';
/** A link that is a button underneath. */
const ACTS =
  '[role=button], [onclick], [download], [data-method], [data-turbo-method], [hx-post], [hx-put], [hx-patch], [hx-delete]';

/** The control that a tap on this element works. A label stands for its field. */
export function controlOf(element: Element): Element {
  const control =
    chainOf(element).find(link => link.matches(`${CONTROL}, ${CHOOSES}`)) ??
    element;
  return (control as HTMLLabelElement).control ?? control;
}

function leadsWithinSite(link: HTMLAnchorElement): boolean {
  const href = link.getAttribute('href')?.trim() ?? '';
  return (
    link.origin === location.origin &&
    link.protocol === location.protocol &&
    link.target !== '_blank' &&
    !link.matches(ACTS) &&
    // These go nowhere, so a script gives them their meaning.
    href !== '' &&
    (!href.startsWith('#') ||
      /^#!?\/./.test(href) ||
      !!link.ownerDocument.getElementById(href.slice(1)))
  );
}

export function othersMayUse(control: Element): boolean {
  if (control.matches(SUBMITS)) {
    return false;
  }
  return (
    isField(control) ||
    control.matches(`${CHOOSES}, ${REVEALS}`) ||
    (control.matches('a[href]') &&
      leadsWithinSite(control as HTMLAnchorElement))
  );
}

/** Enter sends a form, unless it picks from a list that is open. */
export function othersMayPress(key: string, control: Element): boolean {
  if (key === 'Escape') {
    return true;
  }
  const sends =
    key === 'Enter' &&
    isField(control) &&
    !control.matches('[aria-expanded=true]');
  return othersMayUse(control) && !sends;
}
