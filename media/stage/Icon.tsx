import {
  camera,
  desktop,
  navigate,
  mic,
  micOff,
  pin,
  volumeHigh,
} from 'ionicons/icons';
import type { VNode } from 'preact';

const ICONS = {
  camera,
  desktop,
  point: navigate,
  mic,
  micOff,
  pin,
  volume: volumeHigh,
};

type Props = { name: keyof typeof ICONS; label?: string };

export function Icon({ name, label }: Props): VNode {
  // Each icon is a data URL, whose markup takes the text's colour only when it is inline.
  const markup = ICONS[name].slice(ICONS[name].indexOf('<'));
  return (
    <span
      class={`stage-icon stage-icon-${name}`}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      title={label}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}
