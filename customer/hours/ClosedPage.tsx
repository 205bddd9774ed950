import { moonOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { Topics } from '../../protocol/queue';
import type { Address } from '../address';
import { CallBackEntry } from '../callback';
import { t } from '../strings';
import { Message } from '../ui/Message';
import { closedLine } from './closedLine';

type Props = {
  /** All closed. */
  topics: Topics['items'];
  /** Names the topic, when others are open. */
  name?: string;
  /** Who would be called back. */
  address: Address;
  link?: string;
  onDue: () => void;
  children?: ComponentChildren;
};

/** The device's clock may be wrong, so the server is asked again, though not often. */
const ASK_AGAIN_MS = { soonest: 15_000, latest: 60 * 60_000 };

export function ClosedPage({
  topics,
  name,
  address,
  link,
  onDue,
  children,
}: Props): JSX.Element {
  const first = Math.min(
    ...topics.map(({ closed }) => closed?.opensAt ?? Infinity),
  );
  const [asking, setAsking] = useState(false);
  useEffect(() => {
    // A reload would take the form away.
    if (asking) {
      return undefined;
    }
    const { soonest, latest } = ASK_AGAIN_MS;
    const timer = setTimeout(
      onDue,
      Math.min(latest, Math.max(soonest, first - Date.now())),
    );
    return () => clearTimeout(timer);
  }, [asking, first, onDue]);
  if (asking) {
    return (
      <CallBackEntry
        address={address}
        topics={topics}
        link={link}
        onBack={() => setAsking(false)}
      />
    );
  }
  return (
    <Message
      icon={moonOutline}
      title={name ? t('topicClosed', { topic: name }) : t('deskClosed')}
      text={closedLine({ opensAt: first < Infinity ? first : null })}
    >
      <button class="button primary" onClick={() => setAsking(true)}>
        {t('callMeBack')}
      </button>
      {children}
    </Message>
  );
}
