import type { Command } from 'commander';
import { Name } from '../../protocol/fields';
import { addApiKey, revokeApiKey } from '../accounts/apiKeys';
import { changeAudited } from './audited';
import {
  type DataOption,
  dataOption,
  ownCommand,
  parsedBy,
  withDatabase,
} from './options';
import { getNamedOrg, parseSlug } from './org';

function addKey(
  options: DataOption & { org: string; name: string },
): Promise<void> {
  return withDatabase(options, async db => {
    const org = await getNamedOrg(db, options.org);
    const { name } = options;
    const key = await changeAudited(
      db,
      { orgId: org.id, action: 'key.added' },
      tx => addApiKey(tx, { orgId: org.id, name }, Date.now()),
    );
    console.log(`Added "${name}" to ${org.name}, with the id ${key.id}.`);
    console.log(`Key (shown once): ${key.token}`);
  });
}

function listKeys(options: DataOption & { org?: string }): Promise<void> {
  return withDatabase(options, async db => {
    const org = options.org && (await getNamedOrg(db, options.org));
    const keys = await db
      .selectFrom('apiKeys')
      .innerJoin('organisations', 'organisations.id', 'apiKeys.orgId')
      .select(['apiKeys.id', 'apiKeys.name', 'slug', 'createdAt'])
      .where('revokedAt', 'is', null)
      .where(eb => (org ? eb('orgId', '=', org.id) : eb.lit(true)))
      .orderBy('createdAt')
      .execute();
    const lines = keys.map(({ id, createdAt, slug, name }) =>
      [id, new Date(createdAt).toISOString().slice(0, 10), slug, name].join(
        '  ',
      ),
    );
    console.log(lines.join('\n') || 'There are no API keys.');
  });
}

function revokeKey(id: string, options: DataOption): Promise<void> {
  return withDatabase(options, async db => {
    const subjectId = id.trim().toLowerCase();
    const key = await db
      .selectFrom('apiKeys')
      .select(['orgId', 'name'])
      .where('id', '=', subjectId)
      .executeTakeFirst();
    if (!key) {
      throw new Error(
        `No key has that id. "${ownCommand()} key list" shows them.`,
      );
    }
    const { orgId, name } = key;
    await changeAudited(db, { orgId, action: 'key.revoked', subjectId }, tx =>
      revokeApiKey(tx, subjectId, Date.now()),
    );
    console.log(`Revoked "${name}". The links that it made still work.`);
  });
}

export function keyCommands(program: Command): void {
  const key = program
    .command('key')
    .description('add, list and revoke API keys');
  const command = (name: string): Command =>
    key.command(name).addOption(dataOption());

  command('add')
    .description("create a key for one organisation's other systems")
    .requiredOption('--org <slug>', 'its organisation', parseSlug)
    .option('--name <name>', 'what uses it', parsedBy(Name), 'API key')
    .action(addKey);

  command('list')
    .description('show the keys that work')
    .option('--org <slug>', "only this organisation's", parseSlug)
    .action(listKeys);

  command('revoke')
    .description('stop a key at once')
    .argument('<id>', 'as "key list" shows it')
    .action(revokeKey);
}
