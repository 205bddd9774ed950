import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BLANK_DRAFT, useDraft } from '../../hooks/useDraft';
import { space } from '../../theme';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { HandOverNotes } from '../hold/HandOverNotes';
import { Text } from '../kit';
import { NotesField } from './NotesField';
import { useLeftCaret } from './useKeptCaret';

function NotesBody({ seat }: PanelProps): ReactElement {
  const { t } = useTranslation('records');
  const [{ notes }, change] = useDraft(seat.session.id, BLANK_DRAFT);
  const caret = useLeftCaret(seat.session.id);
  return (
    <View style={styles.body}>
      <HandOverNotes seat={seat} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.own}
      >
        <NotesField
          {...caret}
          labelHidden
          value={notes}
          onChangeText={text => change({ notes: text })}
          containerStyle={styles.field}
          style={styles.fill}
        />
        <Text variant="meta" color="secondary">
          {t('notes.private')}
        </Text>
      </ScrollView>
    </View>
  );
}

export const notesPanel: CallPanel = {
  id: 'notes',
  icon: 'create-outline',
  label: () => i18next.t('notes.label', { ns: 'records' }),
  Body: NotesBody,
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.xs, padding: space.lg },
  own: { flexGrow: 1, gap: space.xs },
  // Two lines and the counter. In a pane too low for them, the rest scrolls.
  field: { flex: 1, minHeight: 88 },
  fill: { flex: 1, minHeight: 0 },
});
