import { t as translate } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../protocol/limits';
import { startTransfer } from '../../api/sessions';
import { useAction } from '../../hooks';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import {
  Button,
  ErrorBanner,
  Field,
  FormScroll,
  ListRow,
  Toggle,
} from '../kit';
import { isFull, isPending } from './rules';
import { TransferBanner } from './TransferBanner';
import { type Target, TransferTargets } from './TransferTargets';

function Body({ seat, isOpen, close }: PanelProps): ReactElement | null {
  const { t } = useTranslation('party');
  const [target, setTarget] = useState<Target | null>(null);
  const [wantsWarm, setWantsWarm] = useState(false);
  const [note, setNote] = useState('');
  const full = isFull(seat.session);
  const warm = wantsWarm && !full;
  const send = useAction(async ({ kind, id }: Target) => {
    const to = kind === 'skill' ? { toSkillId: id } : { toAgentId: id };
    await startTransfer(seat.session.id, { ...to, warm, note });
    setTarget(null);
    close();
  });

  if (!isOpen) {
    return null;
  }
  if (!target) {
    return <TransferTargets onChoose={setTarget} />;
  }
  const { kind, name } = target;
  const limit = limits.transferNoteLength;
  const { length } = [...note];
  const tooLong = length > limit;
  const hint = warm ? t('transfer.warmHint') : t(`transfer.coldHint.${kind}`);
  return (
    <>
      <ListRow
        icon={kind === 'skill' ? 'layers-outline' : 'headset-outline'}
        title={name}
        subtitle={t(`transfer.${kind}`)}
        actions={
          <Button
            variant="text"
            label={t('transfer.change')}
            onPress={() => {
              send.clear();
              setTarget(null);
            }}
          />
        }
      />
      <FormScroll>
        <Toggle
          label={t('transfer.warm')}
          hint={full ? t('transfer.warmFull') : hint}
          value={warm}
          disabled={full}
          onChange={setWantsWarm}
        />
        <Field
          multiline
          label={t('transfer.note')}
          hint={t('transfer.noteHint', { length, limit })}
          error={tooLong ? 'transfer_note_too_long' : undefined}
          value={note}
          onChangeText={setNote}
        />
        <ErrorBanner error={send.error} />
        <Button
          label={t('transfer.toNamed', { name })}
          busy={send.busy}
          disabled={tooLong}
          onPress={() => send.run(target)}
        />
      </FormScroll>
    </>
  );
}

export const transferPanel: CallPanel = {
  id: 'transfer',
  icon: 'swap-horizontal',
  label: () => translate('transfer.title', { ns: 'party' }),
  // The note is still there for the next try, if this one is declined.
  keepMounted: true,
  Body,
  Presence: TransferBanner,
  useDisabled: ({ session }) =>
    isPending(session.transfer) || session.partyLeft,
};
