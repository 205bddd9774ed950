import './controls.css';
import type { JSX } from 'preact';
import { Icon } from '../ui/Icon';

type Props = {
  icon: string;
  label: string;
  /** Said to a screen reader where the label is too short to be clear. */
  name?: string;
  tone?: 'plain' | 'lit' | 'danger';
  badge?: number;
  expanded?: boolean;
  onPress: () => void;
};

export function Control({
  icon,
  label,
  name,
  tone = 'plain',
  badge = 0,
  expanded,
  onPress,
}: Props): JSX.Element {
  return (
    <button
      class={`control ${tone}`}
      aria-label={name}
      aria-expanded={expanded}
      onClick={onPress}
    >
      <span class="disc">
        <Icon src={icon} />
        {badge > 0 && <span class="count" data-count={badge} />}
      </span>
      {label}
    </button>
  );
}
