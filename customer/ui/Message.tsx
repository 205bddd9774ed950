import type { ComponentChildren, JSX } from 'preact';
import { Icon } from './Icon';
import { Title } from './Title';

type Props = {
  icon: string;
  title: string;
  text: string;
  /** What can be done next. */
  children?: ComponentChildren;
};

export function Message({ icon, title, text, children }: Props): JSX.Element {
  return (
    <>
      <div class="message">
        <Icon src={icon} />
        <Title text={title} />
        <p class="lead">{text}</p>
      </div>
      <div class="actions">{children}</div>
    </>
  );
}
