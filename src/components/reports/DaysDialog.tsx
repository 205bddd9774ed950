import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { ReportQuery } from '../../../protocol/reports';
import { useAction } from '../../hooks';
import { readDate } from '../../utils/typedDates';
import { DayFields } from '../form/DayFields';
import { FormDialog } from '../form/FormDialog';

const TypedDays = z.pipe(
  z.transform(({ from, to }: ReportQuery) => ({
    from: readDate(from),
    to: readDate(to),
  })),
  ReportQuery,
);

type Props = {
  days: ReportQuery;
  onChange: (days: ReportQuery) => void;
  onClose: () => void;
};

export function DaysDialog({ days, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const show = useAction(async (typed: ReportQuery) =>
    onChange(TypedDays.parse(typed)),
  );
  return (
    <FormDialog
      title={t('chooseDays')}
      schema={TypedDays}
      initialValues={days}
      save={show}
      saveLabel={t('show')}
      onClose={onClose}
    >
      {() => <DayFields />}
    </FormDialog>
  );
}
