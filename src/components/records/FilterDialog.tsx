import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outcome } from '../../../protocol/records';
import { Direction } from '../../../protocol/sessions';
import { useAction, useMe } from '../../hooks';
import { AgentChoice, Choice, SkillChoice } from '../form/Choices';
import { DayFields } from '../form/DayFields';
import { FormDialog } from '../form/FormDialog';
import { Button } from '../kit';
import {
  type CallFilters,
  DAY_CHOICES,
  NO_FILTERS,
  TypedFilters,
} from './callFilters';

type Props = {
  filters: CallFilters;
  /** The list holds other agents' calls too. */
  ofEveryone: boolean;
  onChange: (filters: CallFilters) => void;
  onClose: () => void;
};

export function FilterDialog({
  filters,
  ofEveryone,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('records');
  const isSupervisor = useMe().role === 'supervisor';
  const apply = useAction(async (values: CallFilters) => onChange(values));
  const any = t('filter.any');
  return (
    <FormDialog
      title={t('filter.title')}
      schema={TypedFilters}
      initialValues={filters}
      save={apply}
      saveLabel={t('filter.apply')}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <Choice
            name="outcome"
            label={t('outcome.label')}
            any={any}
            options={[
              ...Outcome.options.map(value => ({
                value,
                label: t(`outcome.${value}`),
              })),
              { value: 'none', label: t('recent.needsWrapUp') },
            ]}
          />
          <Choice
            name="direction"
            label={t('detail.direction')}
            any={any}
            options={[
              ...Direction.options.map(value => ({
                value,
                label: t(`direction.${value}`),
              })),
              { value: 'missed', label: t('recent.missed') },
            ]}
          />
          <Choice
            name="days"
            label={t('filter.days')}
            any={any}
            options={DAY_CHOICES.map(value => ({
              value,
              label: t(`filter.spans.${value}`),
            }))}
          />
          {values.days === 'typed' && <DayFields />}
          {ofEveryone && (
            <AgentChoice label={t('detail.agent')} any={any} withInactive />
          )}
          {isSupervisor && (
            <SkillChoice label={t('detail.skill')} any={any} withInactive />
          )}
          {filters !== NO_FILTERS && (
            <Button
              variant="secondary"
              label={t('filter.clear')}
              onPress={() => {
                onChange(NO_FILTERS);
                onClose();
              }}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
