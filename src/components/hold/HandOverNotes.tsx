import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { useStoryQuery } from '../../api/records';
import { mediaRoom, useMediaState } from '../../media';
import { colors, radius, space } from '../../theme';
import { Banner, ErrorBanner, Text } from '../kit';

type Props = { seat: Seat };
type Note = { id: string; name: string; note: string };

/** The notes of the transfers that were taken, oldest first. A call without one asks the server nothing. */
function useNotes({ session: { id, transfer } }: Seat): {
  notes: Note[];
  error: unknown;
  retry: () => void;
} {
  const { data, error, refetch } = useStoryQuery(id, { skip: !transfer });
  const takenBy = transfer?.takenBy;
  useEffect(() => {
    if (takenBy) {
      void refetch();
    }
  }, [takenBy, refetch]);
  const notes = (data?.transfers ?? []).flatMap(
    ({ state, fromName: name, note, ...sent }) =>
      state === 'accepted' && note ? [{ id: sent.id, name, note }] : [],
  );
  return { notes, error, retry: refetch };
}

/** Keeps the note in front of whoever took the call over, until they put it away. */
export function HandOverBanner({ seat }: Props): ReactElement | null {
  const { t } = useTranslation('hold');
  const { transfer } = seat.session;
  const mine = useNotes(seat).notes.find(
    ({ id }) => id === transfer?.id && transfer.takenBy === seat.id,
  );
  const [dismissed, setDismissed] = useState(false);
  const { appOnShow } = useMediaState(mediaRoom);
  return mine && !dismissed && !appOnShow ? (
    <Banner
      icon="document-text-outline"
      // Its line breaks, which Notes keeps, could push the video off the screen.
      text={t('note.banner', { ...mine, note: mine.note.replace(/\s+/g, ' ') })}
      onDismiss={() => setDismissed(true)}
    />
  ) : null;
}

/** Every note that the call has been handed over with. */
export function HandOverNotes({ seat }: Props): ReactElement {
  const { t } = useTranslation('hold');
  const { notes, error, retry } = useNotes(seat);
  return (
    <>
      <ErrorBanner error={error} onRetry={retry} />
      {notes.length > 0 && (
        <ScrollView tabIndex={0} style={styles.notes}>
          {notes.map(({ id, name, note }) => (
            <View key={id} style={styles.note}>
              <Text variant="label" color="secondary">
                {t('note.from', { name })}
              </Text>
              <Text variant="detail" selectable>
                {note}
              </Text>
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { flexGrow: 0, maxHeight: '40%' },
  note: {
    gap: space.xs,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
});
