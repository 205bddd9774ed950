import type * as z from 'zod/mini';
import { Refusal } from '../../protocol/errors';
import type {
  OrganisationChange,
  OrganisationProfile,
} from '../../protocol/organisation';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';
import { readTimeZone } from './timeZone';

export async function readProfile(
  db: Db,
  key: 'id' | 'slug',
  value: string,
): Promise<OrganisationProfile> {
  const { digest, ...profile } = await db
    .selectFrom('organisations')
    .leftJoin('logos', 'logos.orgId', 'organisations.id')
    .select(['slug', 'name', 'timeZone', 'privacyUrl', 'digest'])
    .where(key, '=', value)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_organisation'));
  return {
    ...profile,
    logoUrl: digest && `/orgs/${profile.slug}/logo?v=${digest.slice(0, 16)}`,
  };
}

/** Every agent's screen shows the name. */
async function refreshAgents(change: Change): Promise<void> {
  const agents = await change.tx
    .selectFrom('agents')
    .select('id')
    .where('orgId', '=', change.org.id)
    .where('socketId', 'is not', null)
    .execute();
  agents.forEach(({ id }) => change.agents.add(id));
}

export async function changeProfile(
  change: Change,
  { name, timeZone, privacyUrl }: z.output<typeof OrganisationChange>,
): Promise<OrganisationProfile> {
  const { tx, org } = change;
  const fields = {
    name,
    privacyUrl,
    timeZone: timeZone && readTimeZone(timeZone),
  };
  if (Object.values(fields).some(value => value !== undefined)) {
    await updateRow(tx, 'organisations', org.id, fields);
  }
  if (name) {
    await refreshAgents(change);
  }
  return readProfile(tx, 'id', org.id);
}
