import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FormScroll,
  Header,
  Icon,
  Labelled,
  ListRow,
  RowGroup,
  Screen,
  Segmented,
  Text,
} from '../components/kit';
import { DeviceTest } from '../components/settings/DeviceTest';
import { PasswordForm } from '../components/settings/PasswordForm';
import { SignOutButton } from '../components/settings/SignOutButton';
import { useAppDispatch, useAppSelector, useMe } from '../hooks';
import { useKeepsPasswords } from '../hooks/useDirectory';
import { device } from '../platform/device';
import { ringer } from '../platform/ringer';
import { type Ringtone, RINGTONES } from '../platform/types';
import { chooseRingtone, requestCapture } from '../store/device';
import { selectRingtone } from '../store/selectors';
import { factLine } from '../utils/factLine';

const chevron = <Icon name="chevron-forward" color="secondary" />;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const ringtone = useAppSelector(selectRingtone);
  const keepsPasswords = useKeepsPasswords();
  const [open, setOpen] = useState<'test' | 'password' | null>(null);
  const close = useCallback(() => setOpen(null), []);

  async function testDevices(): Promise<void> {
    // Whatever the answer, the test opens: it still shows the device that was allowed.
    await dispatch(requestCapture());
    setOpen('test');
  }

  function tryRingtone(tone: Ringtone): void {
    ringer.preview(tone);
    void dispatch(chooseRingtone(tone));
  }

  if (open === 'test') {
    return <DeviceTest onClose={close} />;
  }
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <FormScroll>
        <View>
          <Text variant="headline">{me.displayName}</Text>
          <Text variant="detail" color="secondary">
            {factLine([
              t(`agents.roles.${me.role}`),
              me.organisation.name,
              me.email,
            ])}
          </Text>
        </View>
        <Labelled label={t('settings.ringtone')}>
          <Segmented
            label={t('settings.ringtone')}
            value={ringtone}
            options={RINGTONES.map(value => ({
              value,
              label: t(`settings.ringtones.${value}`),
            }))}
            onChange={tryRingtone}
          />
        </Labelled>
        <RowGroup>
          <ListRow
            icon="videocam-outline"
            title={t('settings.test')}
            subtitle={t('settings.testHint')}
            trailing={chevron}
            onPress={testDevices}
          />
          {keepsPasswords && (
            <ListRow
              icon="key-outline"
              title={t('settings.password')}
              subtitle={t('settings.passwordHint')}
              trailing={chevron}
              onPress={() => setOpen('password')}
            />
          )}
          <ListRow
            icon="pulse-outline"
            title={t('settings.log')}
            subtitle={t('settings.logHint')}
            trailing={chevron}
            onPress={() => navigation.navigate('ConnectionLog')}
          />
        </RowGroup>
        <SignOutButton
          variant="secondary"
          icon="log-out-outline"
          label={t('settings.signOut')}
        />
        <SignOutButton
          everywhere
          variant="text"
          label={t('settings.signOutEverywhere')}
        />
        <Text variant="meta" color="secondary" style={styles.version}>
          {t('settings.version', { version: device.version })}
        </Text>
      </FormScroll>
      {open === 'password' && <PasswordForm onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
