import type { JSX } from 'preact';

type Props = {
  /** From `ionicons/icons`. */
  src: string;
};

/** A decorative icon in the colour of the text around it. */
export function Icon({ src }: Props): JSX.Element {
  return (
    <span class="icon" style={{ '--icon': `url("${src}")` }} aria-hidden />
  );
}
