import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Role } from '../../../protocol/agents';
import {
  type Agent,
  type AgentAccess,
  AgentChange,
  NewAgent,
  type SkillLevels,
} from '../../../protocol/roster';
import { postAgent, putAgent } from '../../api/directory';
import { useListChange } from '../../store/directory';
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

export function AgentForm({ agent, onAccess, onClose }: Props): ReactElement {
  const { t } = useTranslation('directory');
  const save = useListChange('Agents', async ({ email, ...fields }: NewAgent) =>
    agent
      ? putAgent(agent.id, fields)
      : onAccess(await postAgent({ email, ...fields })),
  );

  return (
    <FormDialog<NewAgent>
      title={t(agent ? 'agents.edit' : 'agents.add')}
      schema={agent ? AgentChange : NewAgent}
      initialValues={{
        displayName: agent?.displayName ?? '',
        email: '',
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
          {!agent && (
            <FormField
              name="email"
              label={t('email')}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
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
