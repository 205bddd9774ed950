import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { addressBarOf } from '../../../client/cobrowse/addressBar';
import type { Cobrowsing } from '../../../client/cobrowse/cobrowsing';
import { colors, radius, sizes, space, type } from '../../theme';
import { Button, Dialog, DialogActions, IconButton } from '../kit';
import { SiteList } from './SiteList';

type Props = {
  cobrowsing: Cobrowsing;
  /** Buttons at the end of the bar. */
  children: ReactNode;
};

const stepIcons = {
  back: 'arrow-back',
  forward: 'arrow-forward',
  reload: 'refresh',
} as const;

export function AddressBar({ cobrowsing, children }: Props): ReactElement {
  const { t } = useTranslation(['cobrowse', 'common']);
  const [choosing, setChoosing] = useState(false);
  const { shared, draft, sites } = cobrowsing.state;
  const { text, steps } = addressBarOf(cobrowsing.state);

  async function open(): Promise<void> {
    if (await cobrowsing.openDraft()) {
      Keyboard.dismiss();
    }
  }

  return (
    <View style={styles.bar}>
      {steps.map(({ by, name, enabled }) => (
        <IconButton
          key={name}
          icon={stepIcons[name]}
          label={t(name)}
          disabled={!enabled}
          onPress={() => cobrowsing.command('cobrowse.step', { by })}
        />
      ))}
      <TextInput
        aria-label={t('address')}
        placeholder={t('addressExample')}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={typed => cobrowsing.setDraft(typed)}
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
      {(draft !== null || !shared) && (
        <Button label={t('open')} disabled={!text.trim()} onPress={open} />
      )}
      {shared && sites.length > 0 && (
        <IconButton
          icon="bookmarks-outline"
          label={t('sites')}
          onPress={() => setChoosing(true)}
        />
      )}
      {children}
      {choosing && (
        <Dialog title={t('sites')} onClose={() => setChoosing(false)}>
          <SiteList
            cobrowsing={cobrowsing}
            onChosen={() => setChoosing(false)}
          />
          <DialogActions>
            <Button
              variant="secondary"
              label={t('common:cancel')}
              onPress={() => setChoosing(false)}
            />
          </DialogActions>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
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
