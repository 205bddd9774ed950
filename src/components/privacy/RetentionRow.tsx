import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  MOST_CALLS_COUNTED,
  Retention,
  type RetentionPreview,
} from '../../../protocol/privacy';
import { westernDigits } from '../../../protocol/search';
import {
  getRetentionPreview,
  putRetention,
  useRetentionQuery,
} from '../../api/privacy';
import { useConnection, useListChange } from '../../hooks';
import { formatTime } from '../../utils/formatTime';
import { ActionDialog } from '../form/ActionDialog';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { ErrorBanner, Icon, ListRow } from '../kit';

type Typed = { days: string };
type Proposal = RetentionPreview & { days: number };

/** Anything but digits is refused, since "1.000" may mean a thousand. */
function readDays({ days }: Typed): Retention {
  const digits = westernDigits(days).trim();
  return { days: digits ? Number(/^\d+$/.exec(digits)?.[0]) : null };
}

const TypedRetention = z.pipe(z.transform(readDays), Retention);

function Confirmation({
  proposal: { days, calls, before },
  onClose,
}: {
  proposal: Proposal;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'retention' });
  const time = formatTime(before, useConnection().now());
  const atOnce =
    calls < MOST_CALLS_COUNTED
      ? t('calls', { count: calls, time })
      : t('manyCalls', { most: calls, time });
  return (
    <ActionDialog
      title={t('confirmTitle', { count: days })}
      message={`${atOnce} ${t('confirmMessage')}`}
      confirmLabel={t('confirm')}
      action={useListChange('Organisation', () => putRetention({ days }))}
      onClose={onClose}
    />
  );
}

type FormProps = Retention & {
  onPropose: (proposal: Proposal) => void;
  onClose: () => void;
};

/** Only keeping everything is saved at once. Another supervisor may have lengthened the period that is shown. */
function RetentionForm({ days, onPropose, onClose }: FormProps): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'retention' });
  const save = useListChange('Organisation', async (typed: Typed) => {
    const wanted = readDays(typed).days;
    if (wanted === null) {
      await putRetention({ days: null });
    } else {
      onPropose({ days: wanted, ...(await getRetentionPreview(wanted)) });
    }
  });
  return (
    <FormDialog<Typed>
      title={t('title')}
      schema={TypedRetention}
      initialValues={{ days: String(days ?? '') }}
      save={save}
      onClose={onClose}
    >
      {({ submitForm }) => (
        <FormField
          name="days"
          label={t('label')}
          hint={t('hint')}
          inputMode="numeric"
          autoFocus
          onSubmitEditing={submitForm}
        />
      )}
    </FormDialog>
  );
}

export function RetentionRow(): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'retention' });
  const { data: retention, error, refetch } = useRetentionQuery();
  const [editing, setEditing] = useState(false);
  const [proposal, setProposal] = useState<Proposal>();
  if (!retention) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  const { days } = retention;
  return (
    <>
      <ListRow
        icon="hourglass-outline"
        title={t('title')}
        subtitle={days ? t('on', { count: days }) : t('off')}
        trailing={<Icon name="chevron-forward" color="secondary" />}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <RetentionForm
          days={days}
          onPropose={setProposal}
          onClose={() => setEditing(false)}
        />
      )}
      {proposal && !editing && (
        <Confirmation
          proposal={proposal}
          onClose={() => setProposal(undefined)}
        />
      )}
    </>
  );
}
