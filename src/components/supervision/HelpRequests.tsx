import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wentStale } from '../../api/queries';
import { useLiveCallsInfiniteQuery } from '../../api/supervision';
import {
  useAppDispatch,
  useAppSelector,
  useServerEvent,
  useToast,
} from '../../hooks';
import { selectMe, selectSeat } from '../../store/selectors';
import { Banner, ErrorBanner } from '../kit';
import { useJoin } from './useJoin';

/** More would cover the screen. Admin's live calls show them all. */
const MOST_SHOWN = 3;

function Requests(): ReactElement {
  const { t } = useTranslation('supervision');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const inCall = useAppSelector(state => selectSeat(state) !== null);
  const { data, refetch } = useLiveCallsInfiniteQuery('help');
  const calls = data?.pages[0]?.items ?? [];
  const join = useJoin();

  useServerEvent('help.update', ({ helpFor: name }) => {
    dispatch(wentStale('LiveCalls'));
    // Their own call covers the banners.
    if (name && inCall) {
      toast(t('help.news', { name }));
    }
  });
  // An asker who leaves changes status, which sends this.
  useServerEvent('queue.counts', () => calls.length > 0 && refetch());

  return (
    <>
      {calls.slice(0, MOST_SHOWN).map(({ id, helpFor, partyName }) => (
        <Banner
          key={id}
          tone="warning"
          icon="hand-left-outline"
          text={t('help.request', { name: helpFor ?? '', party: partyName })}
          actions={[
            {
              label: t('live.join'),
              variant: 'primary',
              busy: join.busy,
              onPress: () => join.run(id),
            },
          ]}
        />
      ))}
      <ErrorBanner error={join.error} onDismiss={join.clear} />
    </>
  );
}

/** Tells a supervisor, on any screen, of the agents who ask for help. */
export function HelpRequests(): ReactElement | null {
  const role = useAppSelector(state => selectMe(state)?.role);
  return role === 'supervisor' ? <Requests /> : null;
}
