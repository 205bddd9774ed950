import type { VNode } from 'preact';

type Props = {
  /** From `ionicons/icons`, and never anyone's input: it is written as markup. */
  src: string;
  label?: string;
  warning?: boolean;
};

export function Icon({ src, label, warning }: Props): VNode {
  // Each icon is a data URL, whose markup takes the text's colour only when it is inline.
  const markup = src.slice(src.indexOf('<'));
  return (
    <span
      class={warning ? 'stage-icon stage-icon-warning' : 'stage-icon'}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      title={label}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}
