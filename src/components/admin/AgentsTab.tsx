import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent, AgentAccess } from '../../../protocol/roster';
import { useRoster } from '../../hooks/useDirectory';
import { noMatch } from '../contacts/noMatch';
import { CopyRow } from '../CopyRow';
import {
  Badge,
  Button,
  DoneDialog,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  StatusBadge,
  Text,
} from '../kit';
import { Toolbar } from '../Toolbar';
import { AgentForm } from './AgentForm';
import { AgentMenu } from './AgentMenu';

export function AgentsTab(): ReactElement {
  const { t } = useTranslation('directory');
  const [search, setSearch] = useState('');
  const roster = useRoster(search);
  const [form, setForm] = useState<{ agent?: Agent } | null>(null);
  const [menuFor, setMenuFor] = useState<Agent | null>(null);
  const [access, setAccess] = useState<AgentAccess | null>(null);

  function renderRow(agent: Agent): ReactElement {
    const { displayName, email, role, skills, active, status } = agent;
    return (
      <ListRow
        icon={role === 'supervisor' ? 'shield-outline' : 'headset-outline'}
        title={displayName}
        subtitle={`${t(`agents.roles.${role}`)} · ${email}`}
        snippet={
          skills
            .map(({ name, level }) => t('agents.skillLevel', { name, level }))
            .join(', ') || t('agents.noSkills')
        }
        trailing={
          active ? (
            <StatusBadge status={status} />
          ) : (
            <Badge icon="ban" label={t('agents.deactivated')} />
          )
        }
        onPress={() => setForm({ agent })}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('agents.more', { name: displayName })}
            onPress={() => setMenuFor(agent)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <Toolbar
        main={
          <SearchField
            label={t('agents.search')}
            value={search}
            onChangeText={setSearch}
          />
        }
      >
        <Button
          icon="add"
          label={t('agents.add')}
          onPress={() => setForm({})}
        />
      </Toolbar>
      <PagedList
        query={roster}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={noMatch()}
      />
      {form && (
        <AgentForm
          {...form}
          onAccess={setAccess}
          onClose={() => setForm(null)}
        />
      )}
      {menuFor && (
        <AgentMenu
          agent={menuFor}
          onAccess={setAccess}
          onClose={() => setMenuFor(null)}
        />
      )}
      {access?.password && (
        <DoneDialog
          title={t('agents.accessTitle', { name: access.agent.displayName })}
          onClose={() => setAccess(null)}
        >
          <Text color="label">{t('agents.accessMessage')}</Text>
          <CopyRow
            label={t('agents.password')}
            value={access.password}
            copyLabel={t('agents.copyPassword')}
          />
        </DoneDialog>
      )}
    </Screen>
  );
}
