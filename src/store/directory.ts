import { NavigationContext } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useCallback, useContext, useEffect } from 'react';
import type { Contact } from '../../protocol/contacts';
import type { Page } from '../../protocol/fields';
import type { Agent, AgentsQuery } from '../../protocol/roster';
import type { QueueStatistics, Skill } from '../../protocol/skills';
import { useAuthConfigQuery } from '../api/desk';
import { getAgents, getContacts, getQueues, getSkills } from '../api/directory';
import type { PagedQuery } from '../components/kit';
import {
  type Action,
  useAction,
  useAppDispatch,
  useDebounced,
  useServerEvent,
} from '../hooks';
import { byCursor, type Cursor, queries } from './queries';

type List =
  | 'Contacts'
  | 'Agents'
  | 'Skills'
  | 'Content'
  | 'QueueStats'
  | 'Queue'
  | 'LiveCalls'
  | 'Organisation'
  | 'Links';

const endpoints = queries.injectEndpoints({
  endpoints: build => ({
    contacts: build.infiniteQuery<Page<Contact>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg: q, pageParam: cursor }) =>
        () =>
          getContacts({ q, cursor }),
      providesTags: ['Contacts'],
    }),
    agents: build.infiniteQuery<Page<Agent>, AgentsQuery, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam: cursor }) =>
        () =>
          getAgents({ ...queryArg, cursor }),
      providesTags: ['Agents'],
    }),
    skills: build.infiniteQuery<Page<Skill>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ pageParam: cursor }) =>
        () =>
          getSkills({ cursor }),
      providesTags: ['Skills'],
    }),
    queueStatistics: build.infiniteQuery<Page<QueueStatistics>, number, Cursor>(
      {
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg: since }) =>
          () =>
            getQueues(since),
        providesTags: ['QueueStats'],
      },
    ),
  }),
});

/**
 * `queue.counts` follows every change of a status, a skill or a queue. A list on a screen that
 * is out of sight catches up when it comes back; one in a call's panel has no screen.
 */
export function useLive(list: List): void {
  const dispatch = useAppDispatch();
  const screen = useContext(NavigationContext);
  const refresh = useCallback(
    () => dispatch(queries.util.invalidateTags([list])),
    [dispatch, list],
  );
  useServerEvent(
    'queue.counts',
    () => screen?.isFocused() !== false && refresh(),
  );
  useEffect(() => screen?.addListener('focus', refresh), [screen, refresh]);
}

/** The agent's own contacts. Like the other searches, it waits for a pause in typing. */
export function useContacts(search: string): PagedQuery<Contact> {
  return endpoints.useContactsInfiniteQuery(useDebounced(search.trim()));
}

function useAgents(
  search: string,
  scope: AgentsQuery['scope'],
): PagedQuery<Agent> {
  useLive('Agents');
  return endpoints.useAgentsInfiniteQuery({
    q: useDebounced(search.trim()),
    scope,
  });
}

/** The other active agents, with their live status. */
export function useColleagues(search: string): PagedQuery<Agent> {
  return useAgents(search, 'colleagues');
}

/** Every agent, for a supervisor. */
export function useRoster(search: string): PagedQuery<Agent> {
  return useAgents(search, 'roster');
}

/** Every skill, inactive ones too. */
export function useSkills(): PagedQuery<Skill> {
  useLive('Skills');
  return endpoints.useSkillsInfiniteQuery();
}

/** Today begins at midnight in this device's time zone. */
export function useQueueStatistics(now: number): PagedQuery<QueueStatistics> {
  useLive('QueueStats');
  return endpoints.useQueueStatisticsInfiniteQuery(
    dayjs(now).startOf('day').valueOf(),
  );
}

/** False where the organisation's own sign-in service keeps the passwords. */
export function useKeepsPasswords(): boolean {
  return useAuthConfigQuery().data?.passwords ?? false;
}

/** A command that changes a list, which is then read again. */
export function useListChange<Args extends unknown[]>(
  list: List,
  command: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const dispatch = useAppDispatch();
  return useAction((...args: Args) =>
    // Also after a failure: a request that timed out may have been carried out.
    command(...args).finally(() =>
      dispatch(queries.util.invalidateTags([list])),
    ),
  );
}
