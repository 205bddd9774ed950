import { useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Outcome, RecordSave } from '../../../protocol/records';
import {
  useAppDispatch,
  useAppSelector,
  useConnection,
  useToast,
} from '../../hooks';
import { useDraft } from '../../hooks/useDraft';
import type { Draft } from '../../store/notes';
import { saveRecord } from '../../store/outbox';
import { space } from '../../theme';
import { validateWith } from '../../utils/validate';
import { BookingFields } from '../followups/BookingFields';
import { tomorrow } from '../followups/dueChoices';
import { Button, Picker, Text } from '../kit';
import { NotesField } from './NotesField';
import { RefusedSave } from './RefusedSave';
import { useTakenCaret } from './useKeptCaret';

type Props = {
  sessionId: string;
  partyName: string;
  /** The server would keep neither notes nor a follow-up. */
  isErased?: boolean;
  /** What the form holds until something is typed on this device. */
  start: Draft;
  /** The notes were saved, queued, or thrown away. */
  onDone: () => void;
  /** Other actions, beside Save. */
  children?: ReactNode;
};

const validate = validateWith<Draft>(RecordSave);

export function RecordForm({
  sessionId,
  partyName,
  isErased,
  start,
  onDone,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const connection = useConnection();
  const [stored, storeChange] = useDraft(sessionId, start);
  const caret = useTakenCaret(sessionId);
  const refusal = useAppSelector(
    state => state.notes.outbox[sessionId]?.refusal,
  );
  const draft = {
    notes: stored.notes,
    baseVersion: stored.baseVersion,
    outcome: stored.outcome ?? start.outcome,
    followUp: stored.followUp,
  };

  // A new follow-up's time is fixed here, since its save may not arrive until later.
  function chooseOutcome(outcome: Outcome): void {
    const isNew = outcome === 'followup' && start.outcome !== outcome;
    const followUp = isNew ? { dueAt: tomorrow(connection.now()) } : undefined;
    storeChange({ outcome, followUp });
  }

  async function save(values: Draft): Promise<void> {
    const result = await dispatch(
      saveRecord({ ...values, outcome: values.outcome!, sessionId, partyName }),
    );
    if (result !== 'refused') {
      toast(t(result === 'saved' ? 'saved' : 'willSync'));
      onDone();
    }
  }

  // The draft in the store is the one copy of the values, and Formik follows it.
  const form = useFormik({
    initialValues: draft,
    enableReinitialize: true,
    validate,
    onSubmit: save,
  });

  return (
    <>
      {refusal && (
        <RefusedSave
          sessionId={sessionId}
          refusal={refusal}
          notes={draft.notes}
          onMerge={storeChange}
          onReplace={baseVersion => save({ ...draft, baseVersion })}
          onDiscarded={onDone}
        />
      )}
      <Picker
        label={t('outcome.label')}
        placeholder={t('outcome.choose')}
        value={draft.outcome}
        options={Outcome.options.map(value => ({
          value,
          label: t(`outcome.${value}`),
        }))}
        error={form.errors.outcome}
        onChange={chooseOutcome}
      />
      {draft.outcome === 'followup' && !isErased && (
        <BookingFields
          sessionId={sessionId}
          value={draft.followUp}
          error={form.errors.followUp}
          onChange={followUp => storeChange({ followUp })}
        />
      )}
      {isErased ? (
        <Text color="secondary">{t('notes.erased')}</Text>
      ) : (
        <NotesField
          {...caret}
          value={draft.notes}
          onChangeText={notes => storeChange({ notes })}
          style={styles.notes}
        />
      )}
      <View style={styles.actions}>
        {children}
        <Button
          label={t('common:save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { height: 220 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  save: { minWidth: 160, marginLeft: 'auto' },
});
