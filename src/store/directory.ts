import dayjs from 'dayjs';
import type { Contact } from '../../protocol/contacts';
import type { Page } from '../../protocol/fields';
import type { Agent, AgentsQuery } from '../../protocol/roster';
import type { QueueStatistics, Skill } from '../../protocol/skills';
import {
  fetchAgents,
  fetchContacts,
  fetchQueueStatistics,
  fetchSkills,
} from '../api/directory';
import type { PagedQuery } from '../components/kit';
import {
  type Action,
  useAction,
  useAppDispatch,
  useDebounced,
  useNow,
  useServerEvent,
} from '../hooks';
import { byCursor, type Cursor, queries } from './queries';

type List = 'Contacts' | 'Agents' | 'Skills' | 'QueueStats';

const lists = queries.injectEndpoints({
  endpoints: build => ({
    contacts: build.infiniteQuery<Page<Contact>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg: q, pageParam: cursor }) =>
        () =>
          fetchContacts({ q, cursor }),
      providesTags: ['Contacts'],
    }),
    agents: build.infiniteQuery<Page<Agent>, AgentsQuery, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam: cursor }) =>
        () =>
          fetchAgents({ ...queryArg, cursor }),
      providesTags: ['Agents'],
    }),
    skills: build.infiniteQuery<Page<Skill>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query:
        ({ pageParam: cursor }) =>
        () =>
          fetchSkills({ cursor }),
      providesTags: ['Skills'],
    }),
    queueStatistics: build.infiniteQuery<Page<QueueStatistics>, number, Cursor>(
      {
        infiniteQueryOptions: byCursor,
        query:
          ({ queryArg: since }) =>
          () =>
            fetchQueueStatistics(since),
        providesTags: ['QueueStats'],
      },
    ),
  }),
});

/** `queue.counts` follows every change of a status, a skill or a queue. */
function useLive(list: List): void {
  const dispatch = useAppDispatch();
  useServerEvent('queue.counts', () => {
    dispatch(queries.util.invalidateTags([list]));
  });
}

/** The agent's own contacts. Like the other searches, it waits for a pause in typing. */
export function useContacts(search: string): PagedQuery<Contact> {
  return lists.useContactsInfiniteQuery(useDebounced(search.trim()));
}

function useAgents(
  search: string,
  scope: AgentsQuery['scope'],
): PagedQuery<Agent> {
  useLive('Agents');
  return lists.useAgentsInfiniteQuery({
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
  return lists.useSkillsInfiniteQuery();
}

/** Today begins at midnight in this device's time zone. */
export function useQueueStatistics(): PagedQuery<QueueStatistics> {
  useLive('QueueStats');
  return lists.useQueueStatisticsInfiniteQuery(
    dayjs(useNow()).startOf('day').valueOf(),
  );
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
