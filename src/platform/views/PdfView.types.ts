import type { Refusal } from '../../../protocol/errors';

export type PdfViewProps = {
  uri: string;
  title: string;
  page: number;
  /** How far down the page, from 0 to 1. A tablet shows each page whole. */
  scroll?: number;
  onLoad: (pages: number) => void;
  /** The agent swiped to another page, or scrolled within one. */
  onTurn: (page: number, scroll?: number) => void;
  onError: (refusal: Refusal) => void;
};
