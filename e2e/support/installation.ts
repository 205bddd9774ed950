import type { DeskProcess } from '../../server/testing/process';

/** Sets up a clinic from the command line, and takes one call with chat and notes through it. */
export async function clinicWithRecord(desk: DeskProcess) {
  await desk.run('org', 'add', 'clinic', '--name', 'Riverside Clinic');
  await desk.serve();
  const agent = await desk.addAgent('Ada', 'clinic', '--skill', 'Billing:5');
  await agent.connect();
  await agent.must('PUT', '/agents/me/status', { status: 'available' });

  const [customerName, text, notes] = [
    'Carmen Ruiz',
    'My card ends in 4242',
    'Asked about a biopsy',
  ];
  const { items } = await desk.client().must('GET', '/orgs/clinic/topics');
  const offered = new Promise<any>(resolve =>
    agent.socket!.once('offer', resolve),
  );
  const pass = await desk.client().must('POST', '/orgs/clinic/requests', {
    skillId: items[0].id,
    customerName,
    channel: 'web',
  });
  const customer = await desk.client(pass.id, pass.token).connect();
  const { id: sessionId } = await agent.must(
    'POST',
    `/offers/${(await offered).id}/accept`,
  );
  await customer.ask('chat', { sessionId, id: 'first-message', text });
  await agent.must('GET', '/contacts?q=Ruiz');
  await agent.must('POST', `/sessions/${sessionId}/leave`);
  const record = await agent.must('PUT', `/callrecords/${sessionId}`, {
    outcome: 'resolved',
    notes,
  });
  return {
    agent,
    record,
    secrets: [agent.token!, agent.password, pass.token, 'Ruiz', text, notes],
  };
}
