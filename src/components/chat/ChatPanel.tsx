import i18next from 'i18next';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CallChat, type OutboxKeeper } from '../../../client/chat';
import { useAppSelector } from '../../hooks';
import { callStoreHook } from '../../hooks/callStoreHook';
import { mediaRoom, useMediaState } from '../../media';
import { selectAside } from '../../store/hold';
import { space } from '../../theme';
import { storage } from '../../utils/storage';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { EmptyState } from '../kit';
import { ChatBubble } from './ChatBubble';
import { ChatComposer } from './ChatComposer';

/** How far above the newest message someone counts as reading back. */
const NEAR_END = 80;

const OUTBOX_KEY = 'chatOutbox';
const keeper: OutboxKeeper = {
  read: () => storage.read(OUTBOX_KEY),
  write: kept => storage.write(OUTBOX_KEY, kept),
};

const useChat = callStoreHook(
  (connection, seat) => new CallChat(connection, seat, keeper),
);

function ChatPresence({ seat, isOpen }: PanelProps): null {
  const chat = useChat(seat);
  useEffect(() => chat.start(), [chat]);
  useEffect(() => chat.setReading(isOpen), [chat, isOpen]);
  return null;
}

function ChatBody({ seat }: PanelProps): ReactElement {
  const { t } = useTranslation(['chat', 'hold']);
  const chat = useChat(seat);
  const aside = useAppSelector(selectAside);
  const seenByCustomer = useMediaState(mediaRoom).appOnShow && !aside;
  const bubbles = chat.state.bubbles.filter(
    bubble => !(bubble.aside && seenByCustomer),
  );
  const log = useRef<ScrollView>(null);
  const atEnd = useRef(true);

  function keepAtEnd(): void {
    if (atEnd.current) {
      log.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.body}>
      <ScrollView
        ref={log}
        role="log"
        aria-label={t('messages')}
        aria-live="polite"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({
          nativeEvent: { contentOffset, contentSize, layoutMeasurement },
        }) => {
          atEnd.current =
            contentSize.height - contentOffset.y - layoutMeasurement.height <
            NEAR_END;
        }}
        onLayout={keepAtEnd}
        onContentSizeChange={keepAtEnd}
        contentContainerStyle={styles.messages}
      >
        {bubbles.length === 0 && (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('empty')}
            hint={aside ? undefined : t('emptyHint')}
          />
        )}
        {bubbles.map(bubble => (
          <ChatBubble key={bubble.key} bubble={bubble} />
        ))}
      </ScrollView>
      <ChatComposer
        aside={aside}
        onSend={(text, toAside) => {
          chat.send(text, toAside);
          atEnd.current = true;
        }}
      />
    </View>
  );
}

export const chatPanel: CallPanel = {
  id: 'chat',
  icon: 'chatbubble-outline',
  label: () => i18next.t('title', { ns: 'chat' }),
  keepMounted: true,
  seenByAll: true,
  Body: ChatBody,
  Presence: ChatPresence,
  useBadge: seat => useChat(seat).state.unread,
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  messages: { flexGrow: 1, justifyContent: 'flex-end', padding: space.md },
});
