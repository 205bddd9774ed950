import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type {
  NewInvitation,
  SendTo,
  Session,
} from '../../../protocol/sessions';
import { invite } from '../../api/sessions';
import { useAction } from '../../hooks';
import { space } from '../../theme';
import { SearchedColleagues } from '../contacts/SearchedColleagues';
import { inset } from '../inset';
import { Button, ErrorBanner, Icon, ListRow, Segmented } from '../kit';
import { Searched } from '../Searched';
import { AskForHelp } from '../supervision/AskForHelp';
import { ContactsToInvite } from './ContactsToInvite';
import { type GuestDraft, NO_GUEST } from './guestDraft';
import { GuestForm } from './GuestForm';
import { LanguagePicker } from './LanguagePicker';
import { isPending } from './rules';
import { SendToPicker } from './SendToPicker';

type Props = GuestDraft & { session: Session; onShowPeople: () => void };

const SOURCES = ['colleagues', 'contacts', 'guest'] as const;

/** Choosing whom to add. The list of people then shows how the invitation goes. */
export function Invite({
  session,
  guest,
  onGuestChange,
  onShowPeople,
}: Props): ReactElement {
  const { t } = useTranslation('party');
  const [source, setSource] = useState<(typeof SOURCES)[number]>(
    guest.name || guest.callAddress ? 'guest' : 'colleagues',
  );
  const [language, setLanguage] = useState<string>();
  const [sendTo, setSendTo] = useState<SendTo>();
  const send = useAction(async (invitee: NewInvitation) => {
    await invite(session.id, invitee);
    if ('name' in invitee) {
      onGuestChange(NO_GUEST);
    }
    onShowPeople();
  });
  const involved = new Set([
    ...session.participants.map(({ refId }) => refId),
    ...session.invitations.filter(isPending).map(({ agentId }) => agentId),
  ]);

  function addButton(
    name: string,
    invitee: NewInvitation,
    possible: boolean,
  ): ReactElement {
    return (
      <Button
        variant="secondary"
        label={t('add.add')}
        accessibilityLabel={t('add.addNamed', { name })}
        disabled={!possible || send.busy}
        onPress={() => send.run(invitee)}
      />
    );
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.choices}>
        <ListRow
          icon="people-outline"
          title={t('people.title')}
          subtitle={t('people.seats', { taken: session.seatsTaken })}
          trailing={<Icon name="chevron-forward" color="secondary" />}
          onPress={onShowPeople}
        />
        <AskForHelp session={session} />
        <Segmented
          label={t('add.who')}
          value={source}
          options={SOURCES.map(value => ({ value, label: t(`add.${value}`) }))}
          onChange={setSource}
          style={inset}
        />
        {source === 'contacts' && (
          <View style={[inset, styles.pickers]}>
            <SendToPicker value={sendTo} onChange={setSendTo} />
            <LanguagePicker value={language} onChange={setLanguage} />
          </View>
        )}
      </ScrollView>
      <ErrorBanner error={send.error} onDismiss={send.clear} style={inset} />
      <View style={styles.list}>
        {source === 'colleagues' && (
          <SearchedColleagues
            renderAction={({ id, displayName, status }) =>
              addButton(
                displayName,
                { agentId: id },
                status === 'available' && !involved.has(id),
              )
            }
          />
        )}
        {source === 'contacts' && (
          <Searched label={t('add.searchContacts')}>
            {search => (
              <ContactsToInvite
                search={search}
                renderAction={({ id, name }) =>
                  addButton(
                    name,
                    { contactId: id, language, sendTo },
                    !involved.has(id),
                  )
                }
              />
            )}
          </Searched>
        )}
        {source === 'guest' && (
          <GuestForm
            guest={guest}
            onGuestChange={onGuestChange}
            onInvite={send.run}
          />
        )}
      </View>
    </>
  );
}

// In a low pane the choices scroll, and leave the list its search field and a row.
const styles = StyleSheet.create({
  choices: { flexGrow: 0 },
  pickers: { gap: space.md },
  list: { flex: 1, minHeight: 136 },
});
