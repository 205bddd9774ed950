import type { PasswordChange } from '../../protocol/auth';
import type { Contact, ContactFields } from '../../protocol/contacts';
import type { Page, PageQuery } from '../../protocol/fields';
import type {
  Agent,
  AgentAccess,
  AgentChange,
  AgentsQuery,
  NewAgent,
} from '../../protocol/roster';
import type { SearchQuery } from '../../protocol/search';
import type {
  QueueStatistics,
  Skill,
  SkillFields,
} from '../../protocol/skills';
import { http } from './client';
import { byCursor, type Cursor, queries } from './queries';

/** GET /contacts */
async function getContacts(params: SearchQuery): Promise<Page<Contact>> {
  return (await http.get('/contacts', { params })).data;
}

/** POST /contacts */
export async function postContact(fields: ContactFields): Promise<void> {
  await http.post('/contacts', fields);
}

/** PUT /contacts/{id} */
export async function putContact(
  id: string,
  fields: ContactFields,
): Promise<void> {
  await http.put(`/contacts/${id}`, fields);
}

/** DELETE /contacts/{id} */
export async function deleteContact(id: string): Promise<void> {
  await http.delete(`/contacts/${id}`);
}

/** GET /skills */
async function getSkills(params: PageQuery): Promise<Page<Skill>> {
  return (await http.get('/skills', { params })).data;
}

/** POST /skills */
export async function postSkill(fields: SkillFields): Promise<void> {
  await http.post('/skills', fields);
}

/** PUT /skills/{id} */
export async function putSkill(id: string, fields: SkillFields): Promise<void> {
  await http.put(`/skills/${id}`, fields);
}

/** DELETE /skills/{id} */
export async function deleteSkill(id: string): Promise<void> {
  await http.delete(`/skills/${id}`);
}

/** GET /queues */
async function getQueues(since: number): Promise<Page<QueueStatistics>> {
  return (await http.get('/queues', { params: { since } })).data;
}

/** GET /agents */
async function getAgents(params: AgentsQuery): Promise<Page<Agent>> {
  return (await http.get('/agents', { params })).data;
}

/** POST /agents */
export async function postAgent(agent: NewAgent): Promise<AgentAccess> {
  return (await http.post('/agents', agent)).data;
}

/** PUT /agents/{id} */
export async function putAgent(id: string, change: AgentChange): Promise<void> {
  await http.put(`/agents/${id}`, change);
}

/** POST /agents/{id}/password */
export async function postPasswordReset(id: string): Promise<AgentAccess> {
  return (await http.post(`/agents/${id}/password`)).data;
}

/** DELETE /agents/{id}/identity */
export async function deleteIdentity(id: string): Promise<void> {
  await http.delete(`/agents/${id}/identity`);
}

/** PUT /agents/me/password */
export async function putPassword(change: PasswordChange): Promise<void> {
  await http.put('/agents/me/password', change);
}

export const {
  useContactsInfiniteQuery,
  useAgentsInfiniteQuery,
  useSkillsInfiniteQuery,
  useQueueStatisticsInfiniteQuery,
} = queries.injectEndpoints({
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
