import base from './base.css?inline';

// Nothing here writes markup or a <style>, which a site's Content-Security-Policy may forbid.

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    made.setAttribute(name, value);
  }
  made.append(...children);
  return made;
}

/** A line drawing on a grid of 24. */
export function icon(outline: string): SVGElement {
  const namespace = 'http://www.w3.org/2000/svg';
  const svg = document.createElementNS(namespace, 'svg');
  const path = document.createElementNS(namespace, 'path');
  svg.setAttribute('viewBox', '0 0 24 24');
  svg.setAttribute('aria-hidden', 'true');
  path.setAttribute('d', outline);
  svg.append(path);
  return svg;
}

/** A holder for our own elements, which neither the site's styles nor the recorder enter. */
export function layer(css: string, ...content: HTMLElement[]): HTMLElement {
  const host = element('div', { 'data-video-desk': 'ignore' });
  const shadow = host.attachShadow({ mode: 'open' });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(base + css);
  shadow.adoptedStyleSheets = [sheet];
  shadow.append(...content);
  return host;
}
