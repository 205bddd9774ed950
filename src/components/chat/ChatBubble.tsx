import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withNumbersInOrder } from '../../../client/bidi';
import type { Bubble } from '../../../client/chat';
import { errorText } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { Text } from '../kit';

type Props = { bubble: Bubble };

export function ChatBubble({
  bubble: { own, senderName, text, pending, refusal },
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View style={[styles.message, own && styles.ownMessage]}>
      {senderName !== null && (
        <Text variant="meta" color="secondary">
          {senderName}
        </Text>
      )}
      <View style={[styles.bubble, own && styles.ownBubble]}>
        <Text selectable color={own ? 'onInk' : 'text'}>
          {withNumbersInOrder(text)}
        </Text>
      </View>
      {pending && (
        <Text variant="meta" color="secondary">
          {t('sending')}
        </Text>
      )}
      {refusal && (
        <Text variant="meta" color="danger" role="alert">
          {errorText({ code: refusal })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 2, marginTop: space.sm },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    backgroundColor: colors.divider,
  },
  ownBubble: { backgroundColor: colors.ink },
});
