import { rewriteCss, STATES } from '../../protocol/cobrowse/mirrorCss';
import type { Props } from '../common/content';
import { PLAIN, WORDED, words } from '../common/vocabulary';
import type { Assets } from './assets';
import type { NamedInCss } from './named';

/** All that a masked element keeps: what gives it its shape. */
const SHAPE = words(
  'class type slot hidden disabled rows cols size multiple colspan rowspan',
);
/** Where `value` is what the element shows. */
const SHOWS_VALUE =
  'progress, meter, li, input:is([type=submit i], [type=button i], [type=reset i])';
/** Never sent even in part, since a mirror would act on them. */
const ACTIVE =
  /^(on|src|href$|style$|autofocus$|contenteditable$|checked$|selected$)/;

const states = STATES.filter(state => CSS.supports(`selector(:${state})`));
const ANY_STATE = states.map(state => `:${state}`).join();

export type Exposure = 'shown' | 'hidden' | 'masked';

/** The attributes that may leave: those that are listed, and as much of others as the CSS asks. */
export function attributesOf(
  element: Element,
  exposure: Exposure,
  named: NamedInCss,
  assets: Assets,
): Props {
  const props: Props = {};
  const isShown = exposure === 'shown';
  const isListed = (name: string, value: string): boolean => {
    if (exposure === 'masked') {
      return SHAPE.has(name) || (name === 'id' && named.hasId(value));
    }
    if (WORDED.has(name) || name === 'value') {
      return isShown && (name !== 'value' || element.matches(SHOWS_VALUE));
    }
    return PLAIN.has(name) || (name === 'name' && element.localName === 'slot');
  };
  for (const name of element.getAttributeNames()) {
    const value = element.getAttribute(name) ?? '';
    const sent = isListed(name, value)
      ? value
      : named.standIn(name.toLowerCase(), value, isShown);
    // Masked elements answer no questions about their values.
    if (sent !== undefined && !ACTIVE.test(name)) {
      props[name] = exposure === 'masked' && !isListed(name, value) ? '' : sent;
    }
  }
  const style = element.getAttribute('style');
  // The page's own policy may have refused the attribute, and then it has no effect.
  if (
    style &&
    exposure !== 'masked' &&
    (element as HTMLElement).style?.length
  ) {
    props.style = isShown
      ? assets.css(style, element.baseURI)
      : rewriteCss(style, () => '');
  }
  if (props.media) {
    props.media = assets.css(props.media, element.baseURI);
  }
  return props;
}

/** What pseudo-classes know on this device, as the attributes that stand for them on a mirror. */
export function statesOf(element: Element): Props {
  const props: Props = {};
  if (element.matches(ANY_STATE)) {
    for (const state of states.filter(name => element.matches(`:${name}`))) {
      props[`vd-${state}`] = '';
    }
  }
  if (element.hasAttribute('vd-hover')) {
    props['vd-hover'] = '';
  }
  if (element.localName.includes('-') && !element.matches(':defined')) {
    props['vd-undefined'] = '';
  }
  return props;
}
