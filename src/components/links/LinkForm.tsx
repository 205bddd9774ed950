import dayjs from 'dayjs';
import { useField, useFormikContext } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../protocol/limits';
import type { Agent } from '../../../protocol/roster';
import { useLanguagesQuery } from '../../api/languages';
import { postLink } from '../../api/links';
import { useConnection, useListChange } from '../../hooks';
import { useRoster, useSkills } from '../../hooks/useDirectory';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Picker, SearchField } from '../kit';
import {
  ANY,
  BLANK_LINK,
  type LinkDraft,
  linkDraftSchema,
  linkFrom,
} from './linkDraft';

const DAYS_AHEAD = 180;
const LASTS_DAYS = [1, 7, 30, 90];

type ChoiceProps = {
  name: keyof LinkDraft;
  label: string;
  /** What `ANY` is called, if it may be chosen. */
  any?: string;
  options: { value: string; label: string }[];
};

function Choice({ name, label, any, options }: ChoiceProps): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  return (
    <Picker
      label={label}
      value={value}
      options={[...(any ? [{ value: ANY, label: any }] : []), ...options]}
      onChange={setValue}
    />
  );
}

/** A roster of more than a page is searched, and whoever was chosen stays in the list meanwhile. */
function AgentChoice(): ReactElement {
  const { t } = useTranslation('links', { keyPrefix: 'form' });
  const { agentId } = useFormikContext<LinkDraft>().values;
  const [search, setSearch] = useState('');
  const [kept, setKept] = useState<Agent>();
  const roster = useRoster(search);
  const found = roster.data?.pages[0]?.items ?? [];
  const isKeptApart =
    kept?.id === agentId && !found.some(({ id }) => id === agentId);
  const agents = isKeptApart ? [kept, ...found] : found;
  return (
    <>
      {(roster.hasNextPage || kept || search !== '') && (
        <SearchField
          label={t('findAgent')}
          value={search}
          onChangeText={text => {
            setKept(agents.find(({ id }) => id === agentId));
            setSearch(text);
          }}
        />
      )}
      <Choice
        name="agentId"
        label={t('agent')}
        any={t('anyAgent')}
        options={agents
          .filter(({ active }) => active)
          .map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
    </>
  );
}

function SkillChoice(): ReactElement {
  const { t } = useTranslation('links', { keyPrefix: 'form' });
  const { agentId } = useFormikContext<LinkDraft>().values;
  const { data, hasNextPage, fetchNextPage } = useSkills();
  useEffect(() => {
    if (hasNextPage) {
      fetchNextPage();
    }
  }, [data, hasNextPage, fetchNextPage]);
  return (
    <Choice
      name="skillId"
      label={t('skill')}
      any={t(agentId === ANY ? 'anySkill' : 'agentsSkill')}
      options={(data?.pages ?? [])
        .flatMap(page => page.items)
        .filter(({ active }) => active)
        .map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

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
      {() => (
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
          <AgentChoice />
          <SkillChoice />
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
