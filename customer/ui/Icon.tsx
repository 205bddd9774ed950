import type { JSX } from 'preact';

type Props = {
  /** From `ionicons/icons`, and never anyone's input: it is written as markup. */
  src: string;
  /** Points back or on, so it turns round in a language that runs right to left. */
  directional?: boolean;
};

/** A decorative icon in the colour of the text around it. */
export function Icon({ src, directional }: Props): JSX.Element {
  return (
    <span
      class={directional ? 'icon directional' : 'icon'}
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: src.slice(src.indexOf('<svg')) }}
    />
  );
}
