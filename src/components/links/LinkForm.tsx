import dayjs from 'dayjs';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../protocol/limits';
import { useLanguagesQuery } from '../../api/languages';
import { postLink } from '../../api/links';
import { useConnection, useListChange } from '../../hooks';
import { ANY } from '../form/any';
import { AgentChoice, Choice, SkillChoice } from '../form/Choices';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import {
  BLANK_LINK,
  type LinkDraft,
  linkDraftSchema,
  linkFrom,
} from './linkDraft';

const DAYS_AHEAD = 180;
const LASTS_DAYS = [1, 7, 30, 90];

function WhenFields({ now }: { now: number }): ReactElement {
  const { t } = useTranslation('links', { keyPrefix: 'form' });
  const { day } = useFormikContext<LinkDraft>().values;
  const [days] = useState(() =>
    Array.from({ length: DAYS_AHEAD }, (_, ahead) => {
      const date = dayjs(now).add(ahead, 'day');
      return {
        value: date.format('YYYY-MM-DD'),
        label: date.format('dddd D MMMM'),
      };
    }),
  );
  return (
    <>
      <Choice name="day" label={t('day')} any={t('noDay')} options={days} />
      {day === ANY ? (
        <Choice
          name="lastsDays"
          label={t('lasts')}
          options={LASTS_DAYS.map(count => ({
            value: String(count),
            label: t('days', { count }),
          }))}
        />
      ) : (
        <FormField name="time" label={t('time')} hint={t('timeHint')} />
      )}
    </>
  );
}

type Props = {
  onIssued: (issued: { name: string; url: string }) => void;
  onClose: () => void;
};

export function LinkForm({ onIssued, onClose }: Props): ReactElement {
  const { t } = useTranslation('links');
  const connection = useConnection();
  const { data: languages = [] } = useLanguagesQuery();
  const save = useListChange('Links', async (draft: LinkDraft) => {
    const { url } = await postLink(linkFrom(draft, connection.now()));
    onIssued({ name: draft.name, url });
  });
  const plain = { autoCapitalize: 'none', autoCorrect: false } as const;

  return (
    <FormDialog
      title={t('add')}
      schema={linkDraftSchema(() => connection.now())}
      initialValues={BLANK_LINK}
      save={save}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <FormField
            name="name"
            label={t('form.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoFocus
          />
          <FormField
            {...plain}
            name="reference"
            label={t('form.reference')}
            hint={t('form.referenceHint')}
          />
          <WhenFields now={connection.now()} />
          <AgentChoice label={t('form.agent')} any={t('form.anyAgent')} />
          <SkillChoice
            label={t('form.skill')}
            any={t(
              values.agentId === ANY ? 'form.anySkill' : 'form.agentsSkill',
            )}
          />
          <Choice
            name="priority"
            label={t('form.priority')}
            options={Array.from(
              { length: limits.priority + 1 },
              (_, level) => ({
                value: String(level),
                label: String(level),
              }),
            )}
          />
          <Choice
            name="language"
            label={t('form.language')}
            any={t('form.anyLanguage')}
            options={languages.map(({ tag, name }) => ({
              value: tag,
              label: name,
            }))}
          />
          <FormField
            {...plain}
            name="callAddress"
            label={t('form.callAddress')}
            placeholder={t('form.optional')}
          />
          <FormField
            name="details"
            label={t('form.details')}
            hint={t('form.detailsHint')}
            placeholder={t('form.optional')}
            multiline
          />
        </>
      )}
    </FormDialog>
  );
}
