import { type Command, InvalidArgumentError, Option } from 'commander';
import { Name } from '../../protocol/fields';
import type { Db } from '../base/db/open';
import { randomToken } from '../base/secrets';
import {
  DEFAULT_CAP_MEGABYTES,
  readStorage,
  setStorageCap,
} from '../content/storageCap';
import { findOrgBySlug } from '../desk/organisation';
import { createOrganisation } from '../orgs/create';
import type { OrgRow } from '../schema/tables/desk';
import { deleteEvents } from '../webhooks/rows';
import { newSecret } from '../webhooks/signature';
import { changeAudited } from './audited';
import { describeFailures, parseEventWebhook } from './eventWebhook';
import {
  type DataOption,
  dataOption,
  ownCommand,
  parsedBy,
  wholeNumber,
  withDatabase,
} from './options';

type Timers = { offerSeconds?: number; wrapUpSeconds?: number };
type Changes = Timers & {
  name?: string;
  storageMegabytes?: number;
  cobrowseSite?: string[];
  cobrowseSites: boolean;
  cobrowseMask?: string[];
  cobrowseMasks: boolean;
  webhook?: string | false;
  eventWebhook?: string | false;
};

export function parseSlug(text: string): string {
  const slug = text.trim().toLowerCase();
  if (!/^[a-z\d]([a-z\d-]{0,38}[a-z\d])?$/.test(slug)) {
    throw new InvalidArgumentError(
      'Use up to 40 letters (a to z), digits and dashes, such as "riverside-clinic".',
    );
  }
  return slug;
}

function addSite(text: string, earlier: string[] = []): string[] {
  const url = URL.parse(text.includes('://') ? text : `https://${text.trim()}`);
  if (url?.protocol !== 'https:' || url.host.includes('*')) {
    throw new InvalidArgumentError(
      'Give one https:// site, without a wildcard.',
    );
  }
  return [...new Set([...earlier, url.origin])];
}

/** The server has no CSS engine. A page masks everything for a selector that it cannot read. */
function addMask(text: string, earlier: string[] = []): string[] {
  const selector = text.trim();
  if (!/^[^{}]{1,500}$/.test(selector) || earlier.length >= 100) {
    throw new InvalidArgumentError(
      'Give a CSS selector of up to 500 characters, such as ".account-number", and at most 100 of them.',
    );
  }
  return [...new Set([...earlier, selector])];
}

function parseWebhook(text: string): string {
  const url = URL.parse(text);
  if (!url || !['https:', 'http:'].includes(url.protocol) || url.username) {
    throw new InvalidArgumentError(
      'Give an https:// or http:// address, without a user name.',
    );
  }
  return url.href;
}

export async function getNamedOrg(db: Db, slug: string): Promise<OrgRow> {
  const org = await findOrgBySlug(db, slug);
  if (!org) {
    throw new Error(
      `There is no organisation "${slug}". Create it with "${ownCommand()} org add".`,
    );
  }
  return org;
}

async function describe(db: Db, slug: string): Promise<void> {
  const org = await getNamedOrg(db, slug);
  const { used, cap } = await readStorage(db, org.id);
  const sites = JSON.parse(org.cobrowseSites) as string[];
  const masks = JSON.parse(org.cobrowseMasks) as string[];
  console.log(`${org.name} (${org.slug})
  Customers' page  /join/${org.slug}
  Offer            ${org.offerSeconds} s
  Wrap-up          ${org.wrapUpSeconds} s
  Storage          ${Math.ceil(used)} of ${cap} MB
  Co-browse sites  ${sites.join(', ') || 'none'}
  Co-browse masks  ${masks.join(', ') || 'none'}
  Webhook          ${org.webhookUrl ?? 'none'}
  Event webhook    ${org.eventWebhookUrl ?? 'none'}`);
  const failures = await describeFailures(db, org.id);
  if (failures) {
    console.log(`  Failed events    ${failures}`);
  }
}

function addOrg(
  slug: string,
  { data, ...fields }: DataOption & Timers & { name: string },
): Promise<void> {
  return withDatabase({ data, create: true }, async db => {
    if (await findOrgBySlug(db, slug)) {
      throw new Error(
        `The organisation "${slug}" already exists. Change it with "${ownCommand()} org set".`,
      );
    }
    await createOrganisation(db, { slug, ...fields });
    await describe(db, slug);
  });
}

function setOrg(
  slug: string,
  {
    data,
    cobrowseSite,
    cobrowseSites,
    cobrowseMask,
    cobrowseMasks,
    webhook,
    eventWebhook,
    storageMegabytes,
    ...fields
  }: DataOption & Changes,
): Promise<void> {
  const sites = cobrowseSites ? cobrowseSite : [];
  const masks = cobrowseMasks ? cobrowseMask : [];
  const webhookSecret = webhook ? randomToken() : null;
  const eventWebhookSecret = eventWebhook ? newSecret() : null;
  return withDatabase({ data }, async db => {
    const { id } = await getNamedOrg(db, slug);
    const action =
      (webhook ?? eventWebhook) === undefined
        ? 'organisation.changed'
        : 'organisation.webhook';
    await changeAudited(db, { orgId: id, action, subjectId: id }, async tx => {
      await tx
        .updateTable('organisations')
        .set(eb => ({
          ...fields,
          ...(sites && { cobrowseSites: JSON.stringify(sites) }),
          ...(masks && { cobrowseMasks: JSON.stringify(masks) }),
          ...(webhook !== undefined && {
            webhookUrl: webhook || null,
            webhookSecret,
          }),
          ...(eventWebhook !== undefined && {
            eventWebhookUrl: eventWebhook || null,
            eventWebhookSecret,
          }),
          revision: eb('revision', '+', 1),
        }))
        .where('id', '=', id)
        .execute();
      if (storageMegabytes) {
        await setStorageCap(tx, id, storageMegabytes);
      }
    });
    if (eventWebhook === false) {
      await deleteEvents(db, id, Number.MAX_SAFE_INTEGER);
    }
    await describe(db, slug);
    if (webhookSecret) {
      console.log(`Webhook secret (shown once): ${webhookSecret}`);
    }
    if (eventWebhookSecret) {
      console.log(`Event webhook secret (shown once): ${eventWebhookSecret}`);
    }
  });
}

export function orgCommands(program: Command): void {
  const org = program
    .command('org')
    .description('create and change organisations');
  const command = (name: string): Command =>
    org
      .command(name)
      .argument('<slug>', "the name in the customers' link", parseSlug)
      .addOption(dataOption())
      .addOption(
        new Option('--name <name>', 'the name that customers see')
          .argParser(parsedBy(Name))
          .makeOptionMandatory(name === 'add'),
      )
      .option(
        '--offer-seconds <n>',
        'how long a call rings; 20 at first',
        wholeNumber(1, 600),
      )
      .option(
        '--wrap-up-seconds <n>',
        'how long wrap-up lasts; 120 at first',
        wholeNumber(1, 3600),
      );

  command('add').description('create an organisation').action(addOrg);

  command('set')
    .description('change an organisation, and show its settings')
    .option(
      '--storage-megabytes <n>',
      `the most that its uploads may take; ${DEFAULT_CAP_MEGABYTES} at first`,
      wholeNumber(1, 100_000),
    )
    .option(
      '--cobrowse-site <url>',
      'a site that carries the co-browse script; repeat it to give the whole list',
      addSite,
    )
    .option('--no-cobrowse-sites', 'empty that list')
    .option(
      '--cobrowse-mask <selector>',
      'what co-browse never shows to others; repeat it to give the whole list',
      addMask,
    )
    .option('--no-cobrowse-masks', 'empty that list')
    .option(
      '--webhook <url>',
      'where links for phone numbers are sent; prints a new secret',
      parseWebhook,
    )
    .option('--no-webhook', 'remove that webhook')
    .option(
      '--event-webhook <url>',
      'where finished calls, wrap-ups and call-backs are sent; prints a new secret',
      parseEventWebhook,
    )
    .option('--no-event-webhook', 'remove it, and drop the events that wait')
    .action(setOrg);
}
