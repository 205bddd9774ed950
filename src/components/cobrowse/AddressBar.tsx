import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import type {
  CobrowseView,
  Cobrowsing,
} from '../../../client/cobrowse/cobrowsing';
import { colors, radius, sizes, space, type } from '../../theme';
import { Button, IconButton } from '../kit';

type Props = { cobrowsing: Cobrowsing; view: CobrowseView };

export function AddressBar({ cobrowsing, view }: Props): ReactElement {
  const { t } = useTranslation('cobrowse');
  const { shared, leading } = view;
  // A draft outlasts the page moving under it, and gives way once someone else leads.
  const [draft, setDraft] = useState<{ text: string; turn?: number }>();
  const isEdited = draft !== undefined && draft.turn === shared?.turn;
  const url = isEdited ? draft.text : shared?.url ?? '';
  const steps = [
    { by: -1, label: 'back', icon: 'arrow-back', can: shared?.canGoBack },
    {
      by: 1,
      label: 'forward',
      icon: 'arrow-forward',
      can: shared?.canGoForward,
    },
    { by: 0, label: 'reload', icon: 'refresh', can: true },
  ] as const;

  async function open(): Promise<void> {
    if (await cobrowsing.command('cobrowse.open', { url })) {
      setDraft(undefined);
      Keyboard.dismiss();
    }
  }

  return (
    <View style={styles.bar}>
      {shared &&
        steps.map(({ by, label, icon, can }) => (
          <IconButton
            key={by}
            icon={icon}
            label={t(label)}
            disabled={!leading || !can}
            onPress={() => cobrowsing.command('cobrowse.step', { by })}
          />
        ))}
      <TextInput
        aria-label={t('address')}
        placeholder={t('addressExample')}
        placeholderTextColor={colors.secondary}
        value={url}
        onChangeText={text => setDraft({ text, turn: shared?.turn })}
        onSubmitEditing={open}
        submitBehavior="submit"
        selectTextOnFocus
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.field}
      />
      {(isEdited || !shared) && (
        <Button label={t('open')} disabled={!url.trim()} onPress={open} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  field: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
});
