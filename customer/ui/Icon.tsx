import type { JSX } from 'preact';

type Props = {
  /** From `ionicons/icons`, and never anyone's input: it is written as markup. */
  src: string;
};

/** A decorative icon in the colour of the text around it. */
export function Icon({ src }: Props): JSX.Element {
  return (
    <span
      class="icon"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: src.slice(src.indexOf('<svg')) }}
    />
  );
}
