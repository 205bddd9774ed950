import { moonOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import type { Topics } from '../../protocol/queue';
import { t } from '../strings';
import { Message } from '../ui/Message';
import { closedLine } from './closedLine';

type Props = {
  /** All closed. */
  topics: Topics['items'];
  /** Names the topic, when others are open. */
  name?: string;
  onDue: () => void;
  children?: ComponentChildren;
};

/** The device's clock may be wrong, so the server is asked again, though not often. */
const ASK_AGAIN_MS = { soonest: 15_000, latest: 60 * 60_000 };

export function ClosedPage({
  topics,
  name,
  onDue,
  children,
}: Props): JSX.Element {
  const first = Math.min(
    ...topics.map(({ closed }) => closed?.opensAt ?? Infinity),
  );
  useEffect(() => {
    const { soonest, latest } = ASK_AGAIN_MS;
    const timer = setTimeout(
      onDue,
      Math.min(latest, Math.max(soonest, first - Date.now())),
    );
    return () => clearTimeout(timer);
  }, [first, onDue]);
  return (
    <Message
      icon={moonOutline}
      title={name ? t('topicClosed', { topic: name }) : t('deskClosed')}
      text={closedLine({ opensAt: first < Infinity ? first : null })}
    >
      {children}
    </Message>
  );
}
