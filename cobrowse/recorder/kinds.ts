import { NAMESPACES } from '../common/content';
import type { Assets } from './assets';
import { addStyle, copyStyle } from './inlineStyle';
import { pictureOf, symbolFor } from './pictures';
import type { Sheets } from './sheets';
import type { Description } from './tree';

/** A page that offers both is drawn in the host's, whatever a viewer prefers. */
function schemeOf(root: Element): string {
  const meta = root.querySelector<HTMLMetaElement>(
    'head > meta[name=color-scheme]',
  );
  const offered = getComputedStyle(root).colorScheme.replace(
    'normal',
    meta?.content ?? '',
  );
  const prefersDark = matchMedia('(prefers-color-scheme: dark)').matches;
  return offered.includes('dark') && (prefersDark || !offered.includes('light'))
    ? 'dark'
    : 'light';
}

/** What one kind of element needs beyond its attributes and children. */
export function describeKind(
  element: Element,
  described: Description,
  { assets, sheets }: { assets: Assets; sheets: Sheets },
): void {
  const { props, isHidden } = described;
  const name = (address: string): string =>
    isHidden ? '' : assets.name(address, element.baseURI);
  const href =
    element.getAttribute('href') ?? element.getAttribute('xlink:href');
  switch (element.localName) {
    case 'html':
      props['vd-root'] = '';
      return addStyle(props, `color-scheme:${schemeOf(element)}`);
    case 'style':
      described.children = sheets.textOf(element as HTMLStyleElement);
      return;
    case 'link': {
      const link = element as HTMLLinkElement;
      if (
        !link.disabled &&
        !link.sheet?.disabled &&
        !link.relList.contains('alternate')
      ) {
        props.href = assets.name(href ?? '', link.baseURI);
      }
      return;
    }
    case 'a':
      Object.assign(props, href !== null && { href: '#' });
      return;
    case 'input':
    case 'img': {
      const { currentSrc, src, srcset, naturalWidth } =
        element as HTMLImageElement;
      const source = src && element.matches('img, [type=image i]') ? src : '';
      Object.assign(
        props,
        (currentSrc || source) && { src: name(currentSrc || source) },
      );
      if (naturalWidth && (srcset || currentSrc !== src)) {
        props['.width'] = String(naturalWidth);
      }
      return;
    }
    case 'textarea':
      described.children = [];
      return;
    case 'canvas': {
      const picture = isHidden ? '' : pictureOf(element as HTMLCanvasElement);
      props[picture === null ? '.placeholder' : '.picture'] =
        picture ?? 'drawing';
      return;
    }
    case 'video':
      props['.placeholder'] = 'video';
      delete props.controls;
      return copyStyle(props, element, ['width', 'height']);
    case 'image':
      props.href = name(href ?? '');
      return;
  }
  if (href && element.namespaceURI === NAMESPACES.svg) {
    const symbol = href.startsWith('#') ? null : symbolFor(element, href);
    props.href = href.startsWith('#') ? href : `#${symbol?.id ?? ''}`;
    described.children = symbol ? [symbol] : described.children;
    described.isRestless = props.href === '#';
  }
}
