import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inset } from '../inset';
import { Screen, Segmented } from '../kit';
import { LiveCalls } from '../supervision/LiveCalls';
import { WholeQueue } from '../supervision/WholeQueue';
import { WorkingAgents } from '../supervision/WorkingAgents';
import { QueueFigures } from './QueueFigures';

const views = {
  skills: QueueFigures,
  waiting: WholeQueue,
  live: LiveCalls,
  agents: WorkingAgents,
};
type ViewName = keyof typeof views;

export function QueuesTab(): ReactElement {
  const { t } = useTranslation('supervision');
  const [shown, setShown] = useState<ViewName>('skills');
  const Shown = views[shown];
  return (
    <Screen>
      <Segmented
        label={t('show')}
        value={shown}
        options={(Object.keys(views) as ViewName[]).map(value => ({
          value,
          label: t(`views.${value}`),
        }))}
        onChange={setShown}
        style={inset}
      />
      <Shown />
    </Screen>
  );
}
