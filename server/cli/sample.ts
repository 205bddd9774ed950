import { randomPassword, storePassword } from '../base/auth/passwords';
import type { Db } from '../base/db/open';
import { seedSampleContent } from '../content/sample';
import { createAgent, createOrganisation } from '../orgs/create';
import { serveListed } from '../sample/serve';
import { ownCommand } from './options';

const MARK = 'sample';
const ORG = { slug: 'sample', name: 'Riverside Clinic' };
const AGENTS = [
  {
    email: 'ada@example.com',
    displayName: 'Ada Okafor',
    role: 'supervisor',
    skills: { Appointments: 5, Billing: 5, 'Technical support': 3 },
  },
  {
    email: 'ben@example.com',
    displayName: 'Ben Larsen',
    role: 'agent',
    skills: { Appointments: 3, Billing: 3, 'Technical support': 5 },
  },
] as const;

/** Serves the sample's website on the port after the desk's. */
export async function serveSite(
  db: Db,
  desk: string,
  deskPort: number,
): Promise<string> {
  // As with the app, so that no other command waits for Fastify to load.
  const { buildSampleSite } = await import('../sample/site');
  const { slug } = ORG;
  return serveListed(await buildSampleSite(desk, slug), {
    db,
    slug,
    port: deskPort + 1,
  });
}

export async function holdsSample(db: Db): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('serverKeys')
      .select('name')
      .where('name', '=', MARK)
      .executeTakeFirst(),
  );
}

/** Creates the sample organisation. Returns its passwords by email, or none if it was already there. */
export async function seedSample(db: Db): Promise<Map<string, string>> {
  if (await holdsSample(db)) {
    return new Map();
  }
  if (await db.selectFrom('organisations').select('id').executeTakeFirst()) {
    throw new Error(
      'This database holds real organisations. Give --sample a --data folder of its own.',
    );
  }
  const accounts = await Promise.all(
    AGENTS.map(async agent => ({ agent, ...(await randomPassword()) })),
  );
  await db.transaction().execute(async tx => {
    const now = Date.now();
    const orgId = await createOrganisation(tx, ORG);
    await tx
      .insertInto('serverKeys')
      .values({ name: MARK, value: orgId })
      .execute();
    for (const { agent, hash } of accounts) {
      const id = await createAgent(tx, { orgId, ...agent }, now);
      await storePassword(tx, id, hash);
      if (agent.role === 'supervisor') {
        await seedSampleContent(tx, { orgId, createdBy: id }, now);
      }
    }
  });
  return new Map(
    accounts.map(({ agent, password }) => [agent.email, password]),
  );
}

export function sampleWelcome(
  publicUrl: string,
  siteUrl: string,
  data: string,
  passwords: Map<string, string>,
): string {
  const dataFlag = data === 'data' ? '' : ` --data "${data}"`;
  const accounts = AGENTS.map(({ email, role }) =>
    `  ${email}  ${role.padEnd(10)}  ${
      passwords.has(email) ? `password: ${passwords.get(email)}` : ''
    }`.trimEnd(),
  );
  return `
Video Desk is running, with the sample organisation ${ORG.name}.

  Agents     ${publicUrl}/agent/
  Customers  ${publicUrl}/join/${ORG.slug}
  Its site   ${siteUrl}/  (call from here to try co-browse)

Sign in as:

${accounts.join('\n')}

Passwords are shown only on the first start. To get a new one, run this in another terminal:

  ${ownCommand()} agent password ${AGENTS[0].email}${dataFlag}
`;
}
