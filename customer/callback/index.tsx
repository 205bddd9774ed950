import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { withStrings } from '../language';
import { t } from '../strings';
import { onDemand } from '../ui/onDemand';
import type { VisitClient } from '../visit/VisitClient';

const CallBackForm = onDemand(
  async () => (await withStrings(import('./CallBackForm'))).CallBackForm,
);

export const CallBackEntry = onDemand(
  async () => (await withStrings(import('./CallBackEntry'))).CallBackEntry,
);

type Props = { client: VisitClient; prominent: boolean };

/** "Call me back" for someone in the queue. They keep their place until the server has the request. */
export function CallMeBack({ client, prominent }: Props): JSX.Element {
  const [asking, setAsking] = useState(false);
  return asking ? (
    <CallBackForm
      ask={callAddress => client.askForCallBack(callAddress)}
      onCancel={() => setAsking(false)}
    />
  ) : (
    <button
      class={prominent ? 'button primary' : 'button'}
      onClick={() => setAsking(true)}
    >
      {t(client.state.desk.visit?.startsAt ? 'callMeThen' : 'callMeBack')}
    </button>
  );
}
