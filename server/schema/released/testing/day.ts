import { setTimeout as pause } from 'node:timers/promises';
import {
  download,
  guide,
  rotatedPhoto,
  upload,
} from '../../../content/testing/files';
import type { TestClient } from '../../../testing/client';
import type { DeskProcess } from '../../../testing/process';
import { signIn } from '../../../testing/signIn';

export type Day = Awaited<ReturnType<typeof workADay>>;

const ORG = 'riverside';

async function until<Value>(read: () => Value) {
  while (!read()) {
    await pause(20);
  }
  return read()!;
}

const setStatus = (agent: TestClient, status: string) =>
  agent.must('PUT', '/agents/me/status', { status });

async function accept(agent: TestClient): Promise<string> {
  const offer = await until(() => agent.state.offer);
  const { id } = await agent.must('POST', `/offers/${offer.id}/accept`);
  // Long enough for a duration that is not zero.
  await pause(1100);
  return id;
}

async function wrapUp(agent: TestClient, id: string, outcome, notes: string) {
  await agent.http('POST', `/sessions/${id}/leave`);
  await agent.must('PUT', `/callrecords/${id}`, { outcome, notes });
}

async function setUp(desk: DeskProcess) {
  await desk.run('org', 'add', ORG, '--name', 'Clínica Riverside');
  await desk.run(
    ...['org', 'set', ORG, '--offer-seconds', '25', '--wrap-up-seconds', '90'],
    ...['--cobrowse-site', 'https://www.example.com'],
  );
  await desk.run('org', 'add', 'bank', '--name', 'Harbour Bank');
  await desk.serve();
  const add = (name: string, skill: string, ...flags: string[]) =>
    desk.addAgent(name, ORG, '--skill', skill, ...flags);
  const ada = await add('Ada Okafor', 'Billing:5', '--supervisor');
  const ben = await add('Ben Larsen', 'Pharmacy:4');
  const cleo = await add('Cleo Park', 'Appointments:2');
  const dev = await add('Dev Rao', 'Billing:1');
  const eve = await desk.addAgent('Eve', 'bank', '--supervisor');
  await ada.must('PUT', `/agents/${dev.id}`, { active: false });
  await ada.must('POST', '/skills', { name: 'Flu clinic', active: false });
  return { ada, ben, cleo, dev, eve };
}

/** A small clinic's work, left with one call live and one caller waiting. Returns what a test needs to read it back. */
export async function workADay(desk: DeskProcess) {
  const { ada, ben, cleo, dev, eve } = await setUp(desk);
  const skills = (await ada.must('GET', '/skills')).items;
  const skillId = (name: string) =>
    skills.find(skill => skill.name === name).id;
  async function call(customerName: string, skill: string) {
    const { id, token } = await desk
      .client()
      .must('POST', `/orgs/${ORG}/requests`, {
        skillId: skillId(skill),
        customerName,
        channel: 'mobile',
      });
    return desk.client(id, token).connect();
  }
  const transfer = (from: TestClient, id: string, body: object) =>
    from.must('POST', `/sessions/${id}/transfer`, body);

  const partner = await ada.must('POST', '/contacts', {
    kind: 'partner',
    name: 'Émile Zoë',
    organisation: 'Northside Lab',
    callAddress: '+44 20 7946 0958',
    email: 'emile@lab.example',
    notes: 'Mornings only.\nSpeaks French.',
  });
  await ben.must('POST', '/contacts', {
    kind: 'customer',
    name: 'ليلى حداد',
    callAddress: 'layla@example.com',
  });
  const photo = await rotatedPhoto();
  const library = async (bytes: Buffer, name: string) =>
    (await upload(ada, '/content/uploads', bytes, name)).body;
  const prices = await library(guide, 'Prices.pdf');
  const map = await library(photo, 'Car park.jpg');
  const withdrawn = await library(guide, 'Old prices.pdf');
  await ada.must('POST', '/content', {
    title: 'Patient portal',
    type: 'link',
    url: 'https://www.example.com/portal',
  });
  for (const agent of [ada, ben, cleo]) {
    await setStatus(await agent.connect(), 'available');
  }

  const carmen = await call('Carmen Ruiz', 'Billing');
  const shared = await accept(ada);
  await ada.ask('share.item', { sessionId: shared, contentId: withdrawn.id });
  const sent = await upload(
    carmen,
    `/sessions/${shared}/uploads`,
    photo,
    'Receipt.jpg',
  );
  await carmen.ask('share.link', {
    sessionId: shared,
    url: 'https://www.example.com/invoice',
  });
  const { link } = await ada.must('POST', `/sessions/${shared}/invite`, {
    name: 'Her son',
  });
  const redeem = async (address: string) => {
    const { id, token } = await desk
      .client()
      .must('POST', '/invitations/redeem', { code: address.split('=')[1] });
    return desk.client(id, token).connect();
  };
  await redeem(link);
  await wrapUp(ada, shared, 'resolved', 'Refunded €40 — "twice charged" 🙂');
  await ada.must('DELETE', `/content/${withdrawn.id}`);

  const wanda = await call('Wanda Warm', 'Billing');
  const warm = await accept(ada);
  await transfer(ada, warm, { toAgentId: ben.id, warm: true, note: 'Dosage' });
  await accept(ben);
  await wrapUp(ada, warm, 'escalated', 'Introduced Ben.');
  await wrapUp(ben, warm, 'followup', 'Ring on Monday.');

  const colin = await call('Colin Cold', 'Billing');
  const cold = await accept(ada);
  await transfer(ada, cold, { toAgentId: cleo.id, warm: false });
  await accept(cleo);
  await wrapUp(ada, cold, 'escalated', 'Wrong desk.');
  await wrapUp(cleo, cold, 'resolved', 'Booked for the 3rd.');

  const rita = await call('Rita Requeued', 'Billing');
  const first = await accept(ada);
  await transfer(ada, first, { toSkillId: skillId('Pharmacy'), warm: false });
  const second = await accept(ben);
  await wrapUp(ada, first, 'escalated', 'Sent to the pharmacy.');
  await wrapUp(ben, second, 'resolved', 'Repeat prescription.');

  const dial = () =>
    ada.must('POST', '/calls/outbound', { contactId: partner.id });
  const outbound = await dial();
  await redeem(outbound.invitations[0].link);
  await pause(1100);
  await wrapUp(ada, outbound.id, 'resolved', 'Results are on their way.');
  await ada.must('POST', `/sessions/${(await dial()).id}/leave`);

  await setStatus(cleo, 'away');
  const abe = await call('Abe Abandoned', 'Appointments');
  await abe.must('DELETE', `/requests/${abe.id}`);

  const lena = await call('Lena Live', 'Pharmacy');
  const live = await accept(ben);
  await lena.ask('chat', { sessionId: live, id: 'first-message', text: 'Hi' });
  await ben.ask('share.item', { sessionId: live, contentId: prices.id });
  const walter = await call('Walter Waiting', 'Appointments');

  const readers = { ada, ben, cleo, eve };
  const calls = [shared, warm, cold, first, outbound.id];
  const paths: Record<string, string[]> = {
    ada: [
      ...['/me', '/skills', '/agents?scope=roster', '/contacts', '/content'],
      ...['/contacts?q=emile', '/calls', `/orgs/${ORG}/topics`],
      ...calls.flatMap(id => [`/callrecords/${id}`, `/sessions/${id}/shared`]),
      ...[carmen, wanda, colin, rita, abe, lena, walter].map(
        ({ id }) => `/requests/${id}`,
      ),
    ],
    ben: ['/me', '/contacts', '/calls'],
    cleo: ['/me', '/calls', '/queue'],
    eve: ['/me', '/calls', '/contacts', '/content'],
  };
  const reads = [];
  for (const [by, reader] of Object.entries(readers)) {
    for (const path of paths[by]) {
      reads.push({ by, path, answer: await reader.must('GET', path) });
    }
  }
  const files: Record<string, string> = {};
  for (const { fileId } of [prices, map, withdrawn, sent.body]) {
    files[fileId] = (await download(ada, fileId)).bytes.toString('base64');
  }
  const people = Object.entries({ ...readers, dev, lena, walter });
  return {
    origin: desk.url,
    people: Object.fromEntries(
      people.map(([name, { id, token }]) => [name, { id, token }]),
    ),
    account: { email: ada.email, password: ada.password },
    refreshToken: (await signIn(desk.url, eve.email, eve.password))
      .refresh_token as string,
    liveSessionId: live,
    reads,
    files,
    stoppedAt: Date.now(),
  };
}
