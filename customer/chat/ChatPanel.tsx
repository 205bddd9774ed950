import type { JSX } from 'preact';
import type { PanelProps } from '../panels/contract';

export function ChatPanel(_props: PanelProps): JSX.Element | null {
  return null;
}
