import dayjs from 'dayjs';
import type { Contact } from '../../protocol/contacts';
import type { Agent, AgentsQuery } from '../../protocol/roster';
import type { QueueStatistics, Skill } from '../../protocol/skills';
import { useAuthConfigQuery } from '../api/desk';
import {
  useAgentsInfiniteQuery,
  useContactsInfiniteQuery,
  useQueueStatisticsInfiniteQuery,
  useSkillsInfiniteQuery,
} from '../api/directory';
import type { PagedQuery } from '../components/kit';
import { useDebounced } from './useDebounced';
import { useLive } from './useFreshLists';

/** The agent's own contacts. Like the other searches, it waits for a pause in typing. */
export function useContacts(search: string): PagedQuery<Contact> {
  return useContactsInfiniteQuery(useDebounced(search.trim()));
}

function useAgents(
  search: string,
  scope: AgentsQuery['scope'],
): PagedQuery<Agent> {
  useLive('Agents');
  return useAgentsInfiniteQuery({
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
  return useSkillsInfiniteQuery();
}

/** Today begins at midnight in this device's time zone. */
export function useQueueStatistics(now: number): PagedQuery<QueueStatistics> {
  useLive('QueueStats');
  return useQueueStatisticsInfiniteQuery(dayjs(now).startOf('day').valueOf());
}

/** False where the organisation's own sign-in service keeps the passwords. */
export function useKeepsPasswords(): boolean {
  return useAuthConfigQuery().data?.passwords ?? false;
}
