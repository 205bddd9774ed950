import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { mayBringAside } from '../../../protocol/hold';
import type { Participant } from '../../../protocol/sessions';
import { bringAside, removeParticipant } from '../../api/sessions';
import { useAction } from '../../hooks';
import { space } from '../../theme';
import { ActionDialog } from '../form/ActionDialog';
import { Button, ErrorBanner, ListRow, Text } from '../kit';
import { InvitationRow } from './InvitationRow';
import { invitationsToShow, isFull, isRemovable } from './rules';

type Props = { seat: Seat; onAdd: () => void };

/** Who is invited and who is in the call. */
export function People({ seat, onAdd }: Props): ReactElement {
  const { t } = useTranslation(['party', 'hold']);
  const [toRemove, setToRemove] = useState<Participant | null>(null);
  const { session } = seat;
  const full = isFull(session);
  const remove = useAction(
    async () => toRemove && removeParticipant(session.id, toRemove.id),
  );
  const invite = useAction((id: string) => bringAside(session.id, id));

  function renderPerson(person: Participant): ReactElement {
    const { id, displayName: name, kind, connected, place } = person;
    const role = t(connected ? `people.role.${kind}` : 'people.reconnecting');
    return (
      <ListRow
        key={id}
        icon={kind === 'agent' ? 'headset-outline' : 'person-outline'}
        title={id === seat.id ? t('people.you', { name }) : name}
        subtitle={place === 'aside' ? `${role} · ${t('hold:aside')}` : role}
        actions={
          isRemovable(session, person) && (
            <>
              {mayBringAside(
                session.participants,
                session.requestId,
                person,
              ) && (
                <Button
                  variant="text"
                  label={t('hold:bringAside')}
                  accessibilityLabel={t('hold:bringAsideNamed', { name })}
                  busy={invite.busy}
                  onPress={() => invite.run(id)}
                />
              )}
              <Button
                variant="dangerText"
                label={t('people.remove')}
                accessibilityLabel={t('people.removeNamed', { name })}
                onPress={() => setToRemove(person)}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <ScrollView>
      <View style={styles.summary}>
        <Text variant="detail" color="label" style={styles.seats}>
          {full
            ? t('add.full')
            : t('people.seats', { taken: session.seatsTaken })}
        </Text>
        <Button
          variant="secondary"
          label={t('people.addSomeone')}
          disabled={full}
          onPress={onAdd}
        />
      </View>
      <ErrorBanner error={invite.error} onDismiss={invite.clear} />
      {invitationsToShow(session).map(invitation => (
        <InvitationRow
          key={invitation.id}
          sessionId={session.id}
          invitation={invitation}
        />
      ))}
      {session.participants.map(renderPerson)}
      {toRemove && (
        <ActionDialog
          title={t('people.removeTitle', { name: toRemove.displayName })}
          message={t('people.removeHint')}
          confirmLabel={t('people.removeConfirm')}
          action={remove}
          onClose={() => setToRemove(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  seats: { flex: 1 },
});
