import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { type OpeningHours, Weekday } from '../../../protocol/hours';
import { saveHours } from '../../api/hours';
import { useListChange } from '../../hooks';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Text, Toggle } from '../kit';
import { readHours, TypedHours, writeHours } from './hoursText';

type Props = {
  /** Left out for the organisation. */
  skill?: { id: string; name: string };
  hours: OpeningHours | null;
  /** What the form starts from when there are no hours yet. */
  usualWeek?: OpeningHours['week'];
  timeZone: string;
  onClose: () => void;
};
type Values = TypedHours & { isSet: boolean };

const DAYTIME = [{ opens: '09:00', closes: '17:00' }];
const OFFICE_WEEK = {
  mon: DAYTIME,
  tue: DAYTIME,
  wed: DAYTIME,
  thu: DAYTIME,
  fri: DAYTIME,
};

const Form = z.discriminatedUnion('isSet', [
  z.object({ isSet: z.literal(false) }),
  z.extend(TypedHours, { isSet: z.literal(true) }),
]);

export function HoursForm({
  skill,
  hours,
  usualWeek = OFFICE_WEEK,
  timeZone,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('organisation');
  const whose = skill ? 'skill' : 'organisation';
  const save = useListChange('Organisation', (values: Values) =>
    saveHours(skill?.id, values.isSet ? readHours(values) : null),
  );
  return (
    <FormDialog<Values>
      title={skill ? t('hours.of', { name: skill.name }) : t('hours.title')}
      schema={Form}
      initialValues={{
        isSet: hours !== null,
        ...writeHours(hours ?? { week: usualWeek, holidays: [] }),
      }}
      save={save}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <Toggle
            label={t(`hours.${whose}.toggle`)}
            hint={t(`hours.${whose}.hint`)}
            value={values.isSet}
            onChange={isSet => setFieldValue('isSet', isSet)}
          />
          {values.isSet && (
            <>
              <Text variant="label" color="secondary">
                {t('hours.howTo', { timeZone })}
              </Text>
              {Weekday.options.map(day => (
                <FormField
                  key={day}
                  name={day}
                  label={t(`hours.day.${day}`)}
                  placeholder={t('hours.closedAllDay')}
                  autoCapitalize="none"
                  autoCorrect={false}
                />
              ))}
              <FormField
                name="holidays"
                label={t('hours.holidays')}
                hint={t('hours.holidaysHint')}
                autoCorrect={false}
                multiline
              />
              {skill && (
                <Toggle
                  label={t('hours.openOnHolidays')}
                  value={values.openOnHolidays}
                  onChange={open => setFieldValue('openOnHolidays', open)}
                />
              )}
            </>
          )}
        </>
      )}
    </FormDialog>
  );
}
