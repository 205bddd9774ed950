// What a chunk holds once it is inflated: a list of `Op`. Only the recorder and the viewer read it.
import type { Scroll } from '../../protocol/cobrowse/place';

/** The id of the page's document. */
export const DOCUMENT = 0;
/** The tag of a shadow root, and of a frame's document, which is drawn as one. */
export const ROOT = '#root';
/** Stands for whatever is masked, however long that is. */
export const MASK = '••••••••';

/** Attributes by name. A name that starts with a dot is state that no attribute holds. */
export type Props = Record<string, string>;

/** An element or a root. A tag outside HTML has a prefix, as in `svg:path`. Text has no id. */
export type Branch = [
  id: number,
  tag: string,
  props: Props,
  ...children: (Branch | string)[],
];

export type Op =
  | [op: 'set', id: number, props: Record<string, string | null>]
  /** Replaces some of a node's children. A number stands for one of them that stays. */
  | [
      op: 'splice',
      id: number,
      start: number,
      count: number,
      children: (Branch | string | number)[],
    ]
  /** A constructed stylesheet, which roots adopt by its id. */
  | [op: 'sheet', id: number, css: string]
  /** Where a box was as a snapshot was taken. */
  | [op: 'scroll', scroll: Scroll]
  /** The page moved the focus in answer to the leader. */
  | [op: 'focus', id: number]
  /** The leader asks the host to press this. */
  | [op: 'press', id: number]
  | [op: 'invalid', id: number, message: string];

export const NAMESPACES: Record<string, string> = {
  svg: 'http://www.w3.org/2000/svg',
  math: 'http://www.w3.org/1998/Math/MathML',
};
