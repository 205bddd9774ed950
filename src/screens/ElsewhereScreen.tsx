import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DialogLayer, EmptyState, Screen } from '../components/kit';
import { SignOutButton } from '../components/settings/SignOutButton';
import { useAction, useAppDispatch, useConnection, useMe } from '../hooks';
import { ringer } from '../platform/ringer';
import { restoreNotes } from '../store/notesStorage';
import { space } from '../theme';

/** Another device has this agent's calls. Nothing here disturbs it until the agent asks. */
export function ElsewhereScreen({ inCall }: { inCall: boolean }): ReactElement {
  const { t } = useTranslation('desk', { keyPrefix: 'elsewhere' });
  const dispatch = useAppDispatch();
  const connection = useConnection();
  const { id } = useMe();
  const why = inCall ? 'in_call_elsewhere' : 'replaced';
  const takeOver = useAction(async () => {
    ringer.unlock();
    // Another tab of this browser may have added to the notes since.
    await dispatch(restoreNotes(id));
    connection.open(inCall ? 'force' : 'start');
  });

  return (
    <DialogLayer>
      <Screen>
        <EmptyState
          icon="tablet-landscape-outline"
          title={t(`${why}.title`)}
          hint={t(`${why}.hint`)}
          action={
            <View style={styles.actions}>
              <Button
                label={t(`${why}.action`)}
                busy={takeOver.busy}
                onPress={takeOver.run}
              />
              <SignOutButton variant="text" label={t('signOut')} />
            </View>
          }
        />
      </Screen>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
