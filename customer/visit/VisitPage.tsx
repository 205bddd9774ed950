import type { JSX } from 'preact';
import type { VisitorPass } from '../../protocol/queue';
import { Room } from '../call/Room';
import { useToldToWindow } from '../embedded/useCallWindow';
import { t } from '../strings';
import { Loading } from '../ui/Sheet';
import { EndingPage } from './EndingPage';
import type { PassStore } from './PassStore';
import { endingOf } from './state';
import { UnsentStopIn } from './unsentStop';
import { useVisit } from './useVisit';

type Props = {
  pass: VisitorPass;
  store: PassStore;
  isGuest: boolean;
  onStartAgain: (name?: string) => void;
};

export function VisitPage({ pass, store, ...onward }: Props): JSX.Element {
  const client = useVisit(pass, store);
  const { desk, link } = client.state;
  const ending = endingOf(client.state);
  useToldToWindow('visiting', !ending);
  if (ending) {
    return <EndingPage client={client} ending={ending} {...onward} />;
  }
  if (desk.visit && (desk.seat || desk.visit.waiting)) {
    return (
      <UnsentStopIn.Provider value={id => store.unsentStop(pass, id)}>
        <Room client={client} visit={desk.visit} />
      </UnsentStopIn.Provider>
    );
  }
  if (link.status !== 'reconnecting') {
    return <Loading />;
  }
  return (
    <Loading text={t('reconnecting')}>
      <button class="button" onClick={() => client.leave()}>
        {t('cancel')}
      </button>
    </Loading>
  );
}
