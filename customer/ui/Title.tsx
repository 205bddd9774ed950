import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { focusIsAdrift } from '../../client/focusKeeper.web';

type Props = { text: string };

/** Takes the focus as its screen appears, so that a screen reader starts from it. */
export function Title({ text }: Props): JSX.Element {
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    if (focusIsAdrift()) {
      heading.current?.focus();
    }
  }, []);
  return (
    <h1 ref={heading} tabIndex={-1}>
      {text}
    </h1>
  );
}
