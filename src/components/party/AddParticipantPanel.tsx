import { t as translate } from 'i18next';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../protocol/sessions';
import { useAppDispatch, useToast } from '../../hooks';
import { Invite } from '../../platform/deferred';
import { panelOpened } from '../../store/callView';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { Banner } from '../kit';
import { HelpAsked } from '../supervision/AskForHelp';
import { type GuestDraft, NO_GUEST } from './guestDraft';
import { People } from './People';
import { isFull, isPending, missOf } from './rules';

function InviteOrPeople({
  seat,
  ...draft
}: Pick<PanelProps, 'seat'> & GuestDraft): ReactElement {
  const { session } = seat;
  const [adding, setAdding] = useState(
    !isFull(session) && !session.invitations.some(isPending),
  );
  return adding && !isFull(session) ? (
    <Invite
      {...draft}
      session={session}
      onShowPeople={() => setAdding(false)}
    />
  ) : (
    <People seat={seat} onAdd={() => setAdding(true)} />
  );
}

function Body({ seat, isOpen }: PanelProps): ReactElement | null {
  const [guest, setGuest] = useState(NO_GUEST);
  return isOpen ? (
    <InviteOrPeople seat={seat} guest={guest} onGuestChange={setGuest} />
  ) : null;
}

/** Says so when an invitation that was open comes to nothing. */
function useMissNews(invitations: Invitation[]): void {
  const { t } = useTranslation('party');
  const toast = useToast();
  const open = useRef<string[]>([]);
  useEffect(() => {
    for (const invitation of invitations) {
      const miss = missOf(invitation);
      if (miss && open.current.includes(invitation.id)) {
        toast(t(`invitation.news.${miss}`, { name: invitation.displayName }));
      }
    }
    open.current = invitations.filter(isPending).map(({ id }) => id);
  }, [invitations, t, toast]);
}

/** At six the panel's button is disabled, so this says why and leads to the people. */
function Presence({ seat, isOpen }: PanelProps): ReactElement {
  const { t } = useTranslation('party');
  const dispatch = useAppDispatch();
  useMissNews(seat.session.invitations);
  return (
    <>
      <HelpAsked session={seat.session} />
      {isFull(seat.session) && !isOpen && (
        <Banner
          icon="people-outline"
          text={t('add.full')}
          actions={[
            {
              label: t('people.title'),
              onPress: () => dispatch(panelOpened('addParticipant')),
            },
          ]}
        />
      )}
    </>
  );
}

export const addParticipantPanel: CallPanel = {
  id: 'addParticipant',
  icon: 'person-add-outline',
  label: () => translate('add.title', { ns: 'party' }),
  caption: () => translate('add.add', { ns: 'party' }),
  // A guest's number is often read out of the chat.
  keepMounted: true,
  Body,
  Presence,
  useBadge: ({ session }) => session.invitations.some(isPending),
  useDisabled: ({ session }) => isFull(session),
};
