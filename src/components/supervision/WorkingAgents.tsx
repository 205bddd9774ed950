import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agent } from '../../../protocol/roster';
import { setAway } from '../../api/supervision';
import { useListChange, useToast } from '../../hooks';
import { SearchedColleagues } from '../contacts/SearchedColleagues';
import { Button, ErrorBanner } from '../kit';

export function WorkingAgents(): ReactElement {
  const { t } = useTranslation('supervision');
  const toast = useToast();
  const sendAway = useListChange('Agents', async ({ id }: Agent) => {
    const { status, displayName: name } = await setAway(id);
    if (status !== 'offline') {
      toast(
        t(`agents.${status === 'away' ? 'isAway' : 'awayLater'}`, { name }),
      );
    }
  });
  return (
    <>
      <ErrorBanner error={sendAway.error} onDismiss={sendAway.clear} />
      <SearchedColleagues
        renderAction={agent => (
          <Button
            variant="secondary"
            label={t('agents.setAway')}
            accessibilityLabel={t('agents.setAwayNamed', {
              name: agent.displayName,
            })}
            disabled={
              sendAway.busy ||
              agent.status === 'away' ||
              agent.status === 'offline'
            }
            onPress={() => sendAway.run(agent)}
          />
        )}
      />
    </>
  );
}
