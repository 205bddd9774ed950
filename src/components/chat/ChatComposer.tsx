import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, space, type } from '../../theme';
import { ErrorBanner, IconButton, Segmented } from '../kit';

type Props = {
  /** Throws if the text cannot be sent, and it stays in the field. */
  onSend: (text: string, aside: boolean) => void;
  /** Whether the agent is aside now. */
  aside: boolean;
};

export function ChatComposer({ onSend, aside }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'hold']);
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<unknown>(null);
  // A message that was begun aside stays there, also if a colleague resumes the call meanwhile.
  const [chosen, setChosen] = useState<'aside' | 'everyone' | null>(null);
  if (!aside && chosen === 'everyone') {
    setChosen(null);
  }
  const to = chosen ?? (aside ? 'aside' : 'everyone');
  const label = t(to === 'aside' ? 'hold:chat.message' : 'message');
  const blank = draft.trim() === '';

  function send(): void {
    try {
      onSend(draft, to === 'aside');
      setChosen(null);
      setDraft('');
    } catch (refusal) {
      setError(refusal);
    }
  }

  return (
    <View>
      <ErrorBanner error={error} />
      {(aside || to === 'aside') && (
        <Segmented
          label={t('hold:chat.to')}
          value={to}
          options={[
            {
              value: 'aside',
              label: t('hold:aside'),
              icon: 'lock-closed-outline',
            },
            { value: 'everyone', label: t('hold:chat.everyone') },
          ]}
          onChange={setChosen}
          style={styles.to}
        />
      )}
      <View style={styles.composer}>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondary}
          value={draft}
          onChangeText={text => {
            setDraft(text);
            setChosen(text ? chosen ?? (aside ? 'aside' : null) : null);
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
  to: { marginHorizontal: space.md, marginVertical: space.xs },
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
