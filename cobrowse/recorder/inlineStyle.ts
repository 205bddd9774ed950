import type { Props } from '../common/content';

export function addStyle(props: Props, css: string): void {
  props.style = `${props.style ?? ''};${css}`;
}

export function computedCss(element: Element, names: Iterable<string>): string {
  const computed = getComputedStyle(element);
  return Array.from(
    names,
    name => `${name}:${computed.getPropertyValue(name)};`,
  ).join('');
}

/** What stands in for an inline box needs a size of its own. */
export function copyStyle(
  props: Props,
  element: Element,
  names: Iterable<string>,
): void {
  addStyle(
    props,
    computedCss(element, names).replace(
      'display:inline;',
      'display:inline-block;',
    ),
  );
}
