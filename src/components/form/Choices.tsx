import { useField, useFormikContext } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent } from '../../../protocol/roster';
import { useRoster, useSkills } from '../../hooks/useDirectory';
import { Picker, SearchField } from '../kit';
import type { Option } from '../kit/Picker';
import { ANY } from './any';

type Labels = {
  label: string;
  /** What `ANY` is called, if it may be chosen. */
  any?: string;
};

type Props = Labels & { name: string; options: Option<string>[] };

/** A `Picker` of the surrounding Formik form. */
export function Choice({ name, label, any, options }: Props): ReactElement {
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

type ListProps = Labels & { withInactive?: boolean };
type AgentValues = { agentId: string; keptAgent?: Agent };

/**
 * The form's `agentId`. A roster of more than a page is searched, and whoever was chosen is kept
 * with the form's values, so that they stay in the list.
 */
export function AgentChoice({
  withInactive,
  ...labels
}: ListProps): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<AgentValues>();
  const { agentId, keptAgent } = values;
  const [search, setSearch] = useState('');
  const roster = useRoster(search);
  const found = roster.data?.pages[0]?.items ?? [];
  const listed = found.find(({ id }) => id === agentId);
  const agents =
    !listed && keptAgent?.id === agentId ? [keptAgent, ...found] : found;
  useEffect(() => {
    if (listed) {
      setFieldValue('keptAgent', listed, false);
    }
  }, [listed, setFieldValue]);
  const [isLong, setLong] = useState(false);
  return (
    <>
      {(roster.hasNextPage || isLong) && (
        <SearchField
          label={t('findAgent')}
          value={search}
          onChangeText={text => {
            setLong(true);
            setSearch(text);
          }}
        />
      )}
      <Choice
        {...labels}
        name="agentId"
        options={agents
          .filter(({ active }) => active || withInactive)
          .map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
    </>
  );
}

/** The form's `skillId`. */
export function SkillChoice({
  withInactive,
  ...labels
}: ListProps): ReactElement {
  const { data, hasNextPage, fetchNextPage } = useSkills();
  useEffect(() => {
    if (hasNextPage) {
      fetchNextPage();
    }
  }, [data, hasNextPage, fetchNextPage]);
  return (
    <Choice
      {...labels}
      name="skillId"
      options={(data?.pages ?? [])
        .flatMap(page => page.items)
        .filter(({ active }) => active || withInactive)
        .map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
