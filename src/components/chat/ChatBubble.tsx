import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { Bubble } from '../../../client/chat';
import { withNumbersInOrder } from '../../../client/chat/bidi';
import { runsOf } from '../../../client/chat/runs';
import { errorText } from '../../i18n';
import { colors, radius, space, tones } from '../../theme';
import { Text } from '../kit';

type Props = { bubble: Bubble };

export function ChatBubble({
  bubble: { own, aside, senderName, text, pending, refusal },
}: Props): ReactElement {
  const { t } = useTranslation(['chat', 'hold']);
  const color = own && !aside ? 'onInk' : 'text';
  return (
    <View style={[styles.message, own && styles.ownMessage]}>
      {senderName !== null && (
        <Text variant="meta" color="secondary">
          {senderName}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          own && styles.ownBubble,
          aside && styles.asideBubble,
        ]}
      >
        <Text selectable color={color}>
          {runsOf(withNumbersInOrder(text)).map(({ text: run, url }, index) =>
            url ? (
              <Text
                key={index}
                role="link"
                color={color}
                onPress={() => Linking.openURL(url)}
                style={styles.link}
              >
                {run}
              </Text>
            ) : (
              run
            ),
          )}
        </Text>
      </View>
      {aside && (
        <Text variant="meta" color="secondary">
          {t('hold:chat.mark')}
        </Text>
      )}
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
  link: { textDecorationLine: 'underline' },
  ownBubble: { backgroundColor: colors.ink },
  asideBubble: {
    backgroundColor: tones.warning.tint,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors[tones.warning.color],
  },
});
