import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { serverUrl } from '../api/client';
import { Banner, Button, Field, Icon, Labelled, Text } from '../components/kit';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useBackButton,
} from '../hooks';
import { device } from '../platform/device';
import { KeyboardAvoidingView } from '../platform/input/keyboard';
import { signIn } from '../store/auth';
import { colors, radius, space } from '../theme';
import { parseServerAddress } from '../utils/serverAddress';
import { ConnectionLogScreen } from './ConnectionLogScreen';

// A browser can only work with the server that gave it this page.
const FIXED_SERVER = Platform.OS === 'web';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.auth.problem);
  const [address, setAddress] = useState(serverUrl);
  const [fault, setFault] = useState<'invalid' | 'insecure' | null>(null);
  const [showingLog, setShowingLog] = useState(false);
  useBackButton(showingLog, () => setShowingLog(false));

  const submit = useAction(async () => {
    const parsed = parseServerAddress(address);
    if ('fault' in parsed) {
      setFault(parsed.fault);
    } else {
      setAddress(parsed.origin);
      await dispatch(signIn(parsed.origin));
    }
  });

  function changeAddress(text: string): void {
    setAddress(text);
    setFault(null);
  }

  if (showingLog) {
    return <ConnectionLogScreen onBack={() => setShowingLog(false)} />;
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.centre}
      >
        <View style={styles.card}>
          <View style={styles.mark}>
            <Icon name="videocam" size={24} color="onInk" />
          </View>
          <View style={styles.words}>
            <Text variant="headline" role="heading" aria-level={1}>
              {t('common:appName')}
            </Text>
            <Text variant="detail" color="secondary">
              {t('signIn.intro')}
            </Text>
          </View>
          {FIXED_SERVER ? (
            <Labelled label={t('signIn.server')}>
              <Text>{address}</Text>
            </Labelled>
          ) : (
            <Field
              label={t('signIn.server')}
              placeholder={t('signIn.serverExample')}
              value={address}
              error={fault && t(`signIn.${fault}`)}
              onChangeText={changeAddress}
              onSubmitEditing={() => submit.run()}
              inputMode="url"
              enterKeyHint="go"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          {problem && !submit.busy && (
            <Banner
              tone={problem === 'expired' ? 'warning' : 'danger'}
              text={t(`signIn.problem.${problem}`)}
              actions={
                problem === 'unreachable'
                  ? [{ label: t('common:retry'), onPress: submit.run }]
                  : []
              }
              style={styles.problem}
            />
          )}
          <Button
            label={t('signIn.button')}
            busy={submit.busy}
            onPress={submit.run}
          />
        </View>
        <View style={styles.foot}>
          <Text variant="label" color="secondary">
            {t('signIn.version', { version: device.version })}
          </Text>
          <Button
            variant="text"
            label={t('log.title')}
            onPress={() => setShowingLog(true)}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: space.xl,
    padding: space.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  mark: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  words: { gap: space.xs },
  problem: { borderRadius: radius.control },
  foot: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
  },
});
