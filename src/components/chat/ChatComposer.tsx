import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, space, type } from '../../theme';
import { ErrorBanner, IconButton } from '../kit';

type Props = {
  /** Throws if the text cannot be sent, and it stays in the field. */
  onSend: (text: string) => void;
};

export function ChatComposer({ onSend }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<unknown>(null);
  const blank = draft.trim() === '';

  function send(): void {
    try {
      onSend(draft);
      setDraft('');
    } catch (refusal) {
      setError(refusal);
    }
  }

  return (
    <View>
      <ErrorBanner error={error} />
      <View style={styles.composer}>
        <TextInput
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.secondary}
          value={draft}
          onChangeText={text => {
            setDraft(text);
            setError(null);
          }}
          onSubmitEditing={() => !blank && send()}
          // react-native-web knows only this older form of `submitBehavior`.
          blurOnSubmit={false}
          enterKeyHint="send"
          autoComplete="off"
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('send')}
          disabled={blank}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: sizes.touch / 2,
    color: colors.text,
  },
});
