import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { askForCallBack, NUMBER } from '../followups/testing/followUps';
import { issueLink } from '../links/testing/links';
import { customerText } from '../schema/customerText';
import { startServer } from '../testing/setup';
import { find } from './testing/traces';

test('a person is found by name, reference, number or email, as people type them', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  await issueLink(server, {
    customer: {
      reference: 'ACC-10 42',
      name: "José O'Brien",
      callAddress: 'Jose.OB@example.com',
    },
  });
  await askForCallBack(server, 'مُحَمَّد علي');
  await server.caller('山田 太郎');
  await server.caller('Other', { org: await server.addOrg('bank') });
  const typings = {
    "José O'Brien": [
      '  JOSE  obrien',
      'o’brien josé',
      'acc1042',
      'ACC 10-42',
      'jose.ob@EXAMPLE.com',
    ],
    'مُحَمَّد علي': [
      'محمد',
      NUMBER,
      '020 7946 0958',
      '+44 (0)20 7946-0958',
      '٧٩٤٦٠٩٥٨',
    ],
    '山田 太郎': ['山田太郎', '山田　太郎'],
  };
  for (const [name, queries] of Object.entries(typings)) {
    for (const q of queries) {
      expect(await find(boss, q), q).toMatchObject([{ name }]);
    }
  }
  expect(await find(boss, 'Other')).toEqual([]);
});

test('namesakes can be told apart, and a contact is listed only for a search', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const calledAt = server.clock.now();
  const { agent } = await server.liveCall({ skill: 'Loans' });
  await agent.must('POST', '/contacts', {
    kind: 'customer',
    name: 'Carmen',
    callAddress: 'carmen@example.com',
  });
  await server.advance(1000);
  await server.guest(agent, 'Carmen');
  await server.advance(1000);
  await askForCallBack(server);

  expect(await find(boss, 'carmen')).toMatchObject([
    { kind: 'customer', calls: 0, callAddress: NUMBER, skillName: 'Billing' },
    { kind: 'guest' },
    { kind: 'customer', calls: 1, lastCallAt: calledAt, skillName: 'Loans' },
    { kind: 'contact', ownerName: 'Ada' },
  ]);
  expect(await find(boss, ' ')).toHaveLength(3);
});

test('pages run through every slice of the customers, and on into the contacts', async () => {
  const server = await startServer();
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const rows = Array.from({ length: 2500 }, (_, index) => {
    const name = index % 7 ? 'Other' : 'Carmen';
    const searchText = customerText(name);
    const createdAt = Math.floor(index / 3);
    return {
      id: randomUUID(),
      orgId: server.org.id,
      name,
      searchText,
      createdAt,
    };
  });
  await server.db.insertInto('customers').values(rows).execute();
  const wanted = rows.filter(({ name }) => name === 'Carmen');
  for (const callAddress of [
    'a@example.com',
    'b@example.com',
    'c@example.com',
  ]) {
    const contact = { kind: 'customer', name: 'Carmen', callAddress };
    wanted.push(await boss.must('POST', '/contacts', contact));
  }
  const found = [];
  for (let cursor = ''; cursor !== null; ) {
    const page = await boss.must(
      'GET',
      `/customers?q=carmen&limit=60&cursor=${cursor}`,
    );
    found.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  }
  expect(found.sort()).toEqual(wanted.map(({ id }) => id).sort());
});
