import type { JSX } from 'preact';
import { Room } from '../call/Room';
import { t } from '../strings';
import { Loading } from '../ui/Sheet';
import { EndingPage } from './EndingPage';
import type { KeptPass, PassStore } from './PassStore';
import { endingOf } from './state';
import { useVisit } from './useVisit';

type Props = {
  pass: KeptPass;
  store: PassStore;
  /** Null for a guest, who has no queue to call. */
  onStartAgain: ((name?: string) => void) | null;
};

export function VisitPage({ pass, store, onStartAgain }: Props): JSX.Element {
  const client = useVisit(pass, store);
  const { desk, link } = client.state;
  const ending = endingOf(client.state);
  if (ending) {
    return (
      <EndingPage client={client} ending={ending} onStartAgain={onStartAgain} />
    );
  }
  if (!desk.visit) {
    const retrying = link.status === 'reconnecting';
    return <Loading text={t(retrying ? 'reconnecting' : 'loading')} />;
  }
  return <Room client={client} visit={desk.visit} />;
}
