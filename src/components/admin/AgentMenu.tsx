import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent, AgentAccess } from '../../../protocol/roster';
import { useAuthConfigQuery } from '../../api/desk';
import {
  deleteIdentity,
  postPasswordReset,
  putAgent,
} from '../../api/directory';
import { useAction, useListChange, useMe } from '../../hooks';
import { ActionDialog } from '../form/ActionDialog';
import { Button, Dialog, ErrorBanner } from '../kit';

type Props = {
  agent: Agent;
  onAccess: (access: AgentAccess) => void;
  onClose: () => void;
};

/** What a supervisor can do to an agent's sign-in. */
export function AgentMenu({ agent, onAccess, onClose }: Props): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const { id, displayName: name, active } = agent;
  const me = useMe();
  // Undefined until the server has said who keeps the passwords.
  const passwords = useAuthConfigQuery().data?.passwords;
  const renewal = passwords ? 'reset' : 'relink';
  const canRenew = passwords !== undefined && active && id !== me.id;
  const [asking, setAsking] = useState<
    'reset' | 'relink' | 'deactivate' | null
  >(null);
  const reset = useAction(async () => onAccess(await postPasswordReset(id)));
  const relink = useAction(() => deleteIdentity(id));
  const switchActive = useListChange('Agents', () =>
    putAgent(id, { active: !active }),
  );

  if (asking) {
    return (
      <ActionDialog
        title={t(`agents.${asking}Title`, { name })}
        message={t(`agents.${asking}Message`)}
        confirmLabel={t(`agents.${asking}`)}
        action={{ reset, relink, deactivate: switchActive }[asking]}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={name} onClose={onClose}>
      <ErrorBanner error={switchActive.error} />
      {canRenew && (
        <Button
          variant="secondary"
          label={t(`agents.${renewal}`)}
          onPress={() => setAsking(renewal)}
        />
      )}
      {active ? (
        <Button
          variant="secondary"
          label={t('agents.deactivate')}
          onPress={() => setAsking('deactivate')}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('agents.reactivate')}
          busy={switchActive.busy}
          onPress={async () => (await switchActive.run()) && onClose()}
        />
      )}
      <Button variant="text" label={t('common:close')} onPress={onClose} />
    </Dialog>
  );
}
