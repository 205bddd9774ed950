import { arrowUp } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { type Bubble, CallChat, type OutboxKeeper } from '../../client/chat';
import { withNumbersInOrder } from '../../client/chat/bidi';
import { runsOf } from '../../client/chat/runs';
import type { chat } from '../../locales/en/customer/chat';
import { translator } from '../../locales/i18n';
import { placeOf } from '../../protocol/hold';
import { errorText, explain } from '../errorText';
import type { PanelProps } from '../panels/contract';
import { useCallStore } from '../panels/useCallStore';
import { Icon } from '../ui/Icon';
import './chat.css';

const t = translator<typeof chat>('chat');

const OUTBOX_KEY = 'video-desk.chatOutbox';
const keeper: OutboxKeeper = {
  read: async () => JSON.parse(sessionStorage.getItem(OUTBOX_KEY) ?? 'null'),
  write: async kept => sessionStorage.setItem(OUTBOX_KEY, JSON.stringify(kept)),
};

function ChatBubble({ bubble }: { bubble: Bubble }): JSX.Element {
  const { own, aside, senderName, text, pending, refusal } = bubble;
  return (
    <div class={own ? 'chat-message own' : 'chat-message'}>
      {own && <span class="visually-hidden">{t('you')}</span>}
      {senderName && <bdi class="hint">{senderName}</bdi>}
      <p dir="auto">
        {runsOf(withNumbersInOrder(text)).map((run, index) =>
          run.url ? (
            <a
              key={index}
              dir="ltr"
              href={run.url}
              target="_blank"
              rel="noreferrer"
            >
              {run.text}
            </a>
          ) : (
            run.text
          ),
        )}
      </p>
      {aside && <span class="hint">{t('aside')}</span>}
      {refusal && <span class="error">{errorText(refusal)}</span>}
      {pending && <span class="hint">{t('sending')}</span>}
    </div>
  );
}

export function ChatPanel({
  connection,
  seat,
  open,
  setBadge,
  setTyping,
}: PanelProps): JSX.Element {
  const chat = useCallStore(() => new CallChat(connection, seat, keeper));
  const { bubbles, unread } = chat.state;
  const [draft, setDraft] = useState('');
  // A message that was begun aside stays there, also if the call resumes meanwhile.
  const [begunAside, setBegunAside] = useState(false);
  const aside = placeOf(seat) === 'aside' || (begunAside && draft !== '');
  const [error, setError] = useState<string | null>(null);
  const log = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => chat.setReading(open), [chat, open]);
  useEffect(() => setBadge(unread), [setBadge, unread]);
  const typing = draft.trim() !== '';
  useLayoutEffect(() => setTyping(typing), [setTyping, typing]);

  function send(event: Event): void {
    event.preventDefault();
    try {
      chat.send(draft, aside);
      setDraft('');
      log.current?.scrollTo({ top: 0 });
    } catch (refusal) {
      setError(explain(refusal));
    }
  }

  return (
    <>
      <div
        ref={log}
        class="chat-log"
        role="log"
        aria-label={t('messages')}
        tabIndex={0}
      >
        {bubbles.length === 0 && !aside && <p class="hint">{t('empty')}</p>}
        <div>
          {bubbles.map(bubble => (
            <ChatBubble key={bubble.key} bubble={bubble} />
          ))}
        </div>
      </div>
      {error && (
        <p class="note danger" role="alert">
          {error}
        </p>
      )}
      <p class="hint chat-kept">{t('kept')}</p>
      <form class="chat-composer" onSubmit={send}>
        <input
          class="input"
          dir="auto"
          aria-label={t(aside ? 'messageAside' : 'message')}
          placeholder={t(aside ? 'messageAside' : 'message')}
          autocomplete="off"
          enterkeyhint="send"
          value={draft}
          onInput={({ currentTarget }) => {
            setDraft(currentTarget.value);
            setBegunAside(aside);
            setError(null);
          }}
        />
        <button
          class="icon-button"
          aria-label={t('send')}
          disabled={!draft.trim()}
          // Keeps the focus in the field, and so a phone's keyboard open.
          onMouseDown={event => event.preventDefault()}
        >
          <Icon src={arrowUp} />
        </button>
      </form>
    </>
  );
}
