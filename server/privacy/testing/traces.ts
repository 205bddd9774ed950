import { randomUUID } from 'node:crypto';
import { does } from '../../cobrowse/testing/calls';
import { textPdf } from '../../content/sample';
import { upload } from '../../content/testing/files';
import {
  callFollowUp,
  listOf,
  pickUp,
} from '../../followups/testing/followUps';
import { issueLink, openLink } from '../../links/testing/links';
import type { TestClient } from '../../testing/client';
import type { TestServer } from '../../testing/server';

export const DAY_MS = 24 * 60 * 60_000;

/** As it is after folding too, so that a search key gives it away. */
export const MARK = 'zqxmark';

/** Each `table.column` that holds this text. */
export async function placesOf({ db }: TestServer, text = MARK) {
  const places = new Set<string>();
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as 'files')
      .selectAll()
      .execute();
    for (const [column, value] of rows.flatMap(Object.entries)) {
      if (String(value).toLowerCase().includes(text)) {
        places.add(`${name}.${column}`);
      }
    }
  }
  return [...places].sort();
}

export async function find(boss: TestClient, q: string) {
  const query = new URLSearchParams({ q });
  return (await boss.must('GET', `/customers?${query}`)).items;
}

export async function say(client: TestClient, text: string, aside?: true) {
  const sessionId = client.state.seat!.session.id;
  const message = { sessionId, id: randomUUID(), text, aside };
  const { ok, code } = await client.ask('chat', message);
  if (!ok) {
    throw new Error(code);
  }
}

export async function send(client: TestClient, text: string) {
  const path = `/sessions/${client.state.seat!.session.id}/uploads`;
  const bytes = textPdf([[text]]);
  await upload(client, path, bytes, `${text}.pdf`);
  return bytes;
}

export async function wrapUp(
  server: TestServer,
  agent: TestClient,
  record: object,
) {
  const { id } = agent.state.seat!.session;
  await server.act(agent, 'POST', `/sessions/${id}/leave`);
  await server.act(agent, 'PUT', `/callrecords/${id}`, {
    outcome: 'resolved',
    notes: '',
    ...record,
  });
  return id;
}

/** A linked customer with the mark in every field that the API takes, and no call going on. */
export async function markedCustomer(server: TestServer) {
  const boss = await server.addAgent('Sam', { role: 'supervisor' });
  const ada = await server.availableAgent('Ada');
  const link = await issueLink(server, {
    skillId: await server.skillId('Billing'),
    customer: {
      reference: `${MARK}-1`,
      name: `Carmen ${MARK}`,
      callAddress: `${MARK}@example.com`,
      details: { Plan: MARK },
    },
  });
  const customer = await openLink(server, link, {
    pageUrl: `https://clinic.example/${MARK}`,
  });
  const { id: sessionId } = await server.accept(ada);
  const call = `/sessions/${sessionId}`;
  const guest = await server.guest(ada, `Daughter of ${MARK}`);
  await ada.must('POST', `${call}/invite`, { name: `Son of ${MARK}` });
  await say(customer, `${MARK} from her`);
  await say(ada, `${MARK} from Ada`);
  await say(ada, `${MARK} aside`, true);
  await say(guest, `${MARK} from the guest`);
  const scan = await send(customer, `${MARK} scan`);
  await send(guest, `${MARK} of the guest`);
  await customer.ask('share.link', {
    sessionId,
    url: `https://site.invalid/${MARK}`,
  });
  await does(server, ada, 'open', { url: `https://bank.example/${MARK}` });

  const ben = await server.availableAgent('Ben');
  await server.act(ada, 'POST', `${call}/transfer`, {
    toAgentId: ben.id,
    warm: true,
    note: `${MARK} hand-over`,
  });
  await server.accept(ben);
  await wrapUp(server, ada, { notes: `${MARK} by Ada` });
  await wrapUp(server, ben, {
    outcome: 'followup',
    notes: `${MARK} by Ben`,
    followUp: { callAddress: `other.${MARK}@example.com` },
  });
  const [followUp] = await listOf(ben);
  await pickUp(server, await callFollowUp(server, ben, followUp));
  await wrapUp(server, ben, { notes: `${MARK} called back` });
  const [{ id }] = await find(boss, `${MARK}-1`);
  return { id, boss, ada, ben, customer, guest, link, sessionId, scan };
}
