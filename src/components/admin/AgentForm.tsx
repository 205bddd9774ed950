import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../protocol/agents';
import {
  type Agent,
  type AgentAccess,
  changedFields,
  NewAgent,
  type SkillLevels,
} from '../../../protocol/roster';
import { postAgent, putAgent } from '../../api/directory';
import { useListChange } from '../../hooks';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Labelled, Segmented } from '../kit';
import { SkillLevelsField } from './SkillLevelsField';

type Props = {
  /** Without one, the form adds an agent. */
  agent?: Agent;
  onAccess: (access: AgentAccess) => void;
  onClose: () => void;
};

/** Sends only what was changed here, so another supervisor's change to the rest stands. */
function saveChanges(was: Agent, fields: NewAgent): Promise<void> {
  const changes = changedFields(was, fields).map(field => [
    field,
    fields[field as keyof NewAgent],
  ]);
  return putAgent(was.id, {
    ...Object.fromEntries(changes),
    was,
  });
}

export function AgentForm({ agent, onAccess, onClose }: Props): ReactElement {
  const { t } = useTranslation('directory');
  const save = useListChange('Agents', async (fields: NewAgent) =>
    agent ? saveChanges(agent, fields) : onAccess(await postAgent(fields)),
  );

  return (
    <FormDialog<NewAgent>
      title={t(agent ? 'agents.edit' : 'agents.add')}
      schema={NewAgent}
      initialValues={{
        displayName: agent?.displayName ?? '',
        email: agent?.email ?? '',
        role: agent?.role ?? 'agent',
        skills: (agent?.skills ?? []) as SkillLevels,
      }}
      save={save}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormField
            name="displayName"
            label={t('name')}
            autoCapitalize="words"
            autoComplete="off"
            autoFocus={!agent}
          />
          <FormField
            name="email"
            label={t('email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <Labelled label={t('agents.role')}>
            <Segmented
              label={t('agents.role')}
              value={values.role}
              options={Role.options.map(value => ({
                value,
                label: t(`agents.roles.${value}`),
              }))}
              onChange={role => setFieldValue('role', role)}
            />
          </Labelled>
          <SkillLevelsField />
        </>
      )}
    </FormDialog>
  );
}
