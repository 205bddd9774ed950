import { Argument, type Command, InvalidArgumentError } from 'commander';
import type { AuditAction } from '../../protocol/audit';
import { Email } from '../../protocol/email';
import { Refusal } from '../../protocol/errors';
import { Name } from '../../protocol/fields';
import { unlinkIdentity } from '../accounts/agentAccounts';
import { revokeTokens } from '../accounts/revoke';
import { randomPassword, storePassword } from '../base/auth/passwords';
import { issueScriptToken } from '../base/auth/scriptTokens';
import type { Db } from '../base/db/open';
import { createAgent } from '../orgs/create';
import { skillKeyOf } from '../schema/skillKey';
import { changeAudited } from './audited';
import {
  type DataOption,
  dataOption,
  parsedBy,
  wholeNumber,
  withDatabase,
} from './options';
import { getNamedOrg, parseSlug } from './org';

const TOKEN_MS = 60 * 60 * 1000;

type Skills = Record<string, number>;
type NewAgent = {
  org: string;
  name: string;
  supervisor?: true;
  skill?: Skills;
};

function addSkill(text: string, earlier: Skills = {}): Skills {
  const [, typedName, level] = /^(.*):([^:]*)$/s.exec(text) ?? [];
  if (typedName === undefined || level === undefined) {
    throw new InvalidArgumentError(
      'Write it as NAME:LEVEL, such as Billing:3.',
    );
  }
  const name = parsedBy(Name)(typedName);
  if (
    Object.keys(earlier).some(other => skillKeyOf(other) === skillKeyOf(name))
  ) {
    throw new InvalidArgumentError(`${name} is given twice.`);
  }
  return { ...earlier, [name]: wholeNumber(1, 5)(level) };
}

/** Does something to an active agent's account, on the record. */
async function changeAgent<Result>(
  db: Db,
  email: string,
  action: AuditAction,
  work: (tx: Db, id: string) => Promise<Result>,
): Promise<Result> {
  const { id, orgId, active } = await db
    .selectFrom('agents')
    .select(['id', 'orgId', 'active'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new Error(`No agent has the address ${email}.`),
    );
  if (!active) {
    throw new Error(
      `${email} is deactivated. A supervisor can reactivate them in Admin.`,
    );
  }
  return changeAudited(db, { orgId, action, subjectId: id }, tx =>
    work(tx, id),
  );
}

function addAgent(
  email: string,
  options: DataOption & NewAgent,
): Promise<void> {
  return withDatabase(options, async (db, { issuer }) => {
    const org = await getNamedOrg(db, options.org);
    const role = options.supervisor ? 'supervisor' : 'agent';
    const secret = issuer ? null : await randomPassword();
    await changeAudited(
      db,
      { orgId: org.id, action: 'agent.added' },
      async tx => {
        const id = await createAgent(
          tx,
          {
            orgId: org.id,
            email,
            displayName: options.name,
            role,
            skills: options.skill ?? {},
          },
          Date.now(),
        );
        if (secret) {
          await storePassword(tx, id, secret.hash);
        }
        return id;
      },
    );
    console.log(`Added ${options.name} (${email}) to ${org.name} as ${role}.`);
    if (secret) {
      console.log(`Password (shown once): ${secret.password}`);
    }
  });
}

function resetPassword(email: string, options: DataOption): Promise<void> {
  return withDatabase(options, async (db, { issuer }) => {
    if (issuer) {
      throw new Refusal('passwords_elsewhere');
    }
    const { password, hash } = await randomPassword();
    await changeAgent(db, email, 'agent.password', async (tx, id) => {
      await storePassword(tx, id, hash);
      await revokeTokens(tx, id);
    });
    console.log(`Signed ${email} out everywhere.`);
    console.log(`Password (shown once): ${password}`);
  });
}

function relink(email: string, options: DataOption): Promise<void> {
  return withDatabase(options, async db => {
    await changeAgent(db, email, 'agent.relinked', async (tx, id) => {
      await unlinkIdentity(tx, id);
      await revokeTokens(tx, id);
    });
    console.log(`The next sign-in at the provider as ${email} will be linked.`);
  });
}

function printToken(email: string, options: DataOption): Promise<void> {
  return withDatabase(options, async db => {
    const token = await changeAgent(db, email, 'agent.token', (tx, id) =>
      issueScriptToken(tx, id, Date.now() + TOKEN_MS),
    );
    console.log(token);
  });
}

export function agentCommands(program: Command): void {
  const agent = program
    .command('agent')
    .description('add agents and reset their passwords');
  const command = (parent: Command, name: string): Command =>
    parent
      .command(name)
      .addArgument(new Argument('<email>').argParser(parsedBy(Email)))
      .addOption(dataOption());

  command(agent, 'add')
    .description('create an agent, and any skill that is missing')
    .requiredOption('--org <slug>', 'their organisation', parseSlug)
    .requiredOption(
      '--name <name>',
      'the name that customers see',
      parsedBy(Name),
    )
    .option('--supervisor', 'also let them manage skills, agents and content')
    .option(
      '--skill <name:level>',
      'a skill, at a level from 1 to 5; repeatable',
      addSkill,
    )
    .action(addAgent);

  command(agent, 'password')
    .description('reset a password, and sign the agent out')
    .action(resetPassword);

  command(agent, 'relink')
    .description('accept an account that was made anew at your provider')
    .action(relink);

  command(program, 'token')
    .description('print a bearer token that lasts an hour, for scripts')
    .action(printToken);
}
