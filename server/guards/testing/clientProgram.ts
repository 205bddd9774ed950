import createClient from 'openapi-fetch';

// What another team would write. Its test generates the global `Paths` from the
// running server's OpenAPI file, and type-checks this file against it.

export type Outside = {
  baseUrl: string;
  agentToken: string;
  pdf: Blob;
  /** Opens the customer's socket, and resolves to the id of the agent's offer. */
  ring(customer: { id: string; token: string }): Promise<string>;
};

async function must<Data>(
  request: Promise<{ data?: Data; error?: { message: string } }>,
) {
  const { data, error } = await request;
  if (error) {
    throw new Error(error.message);
  }
  return data!;
}

export async function carryCall({ baseUrl, agentToken, pdf, ring }: Outside) {
  const clientFor = (token: string) =>
    createClient<Paths>({
      baseUrl,
      headers: { authorization: `Bearer ${token}` },
    });
  const anyone = createClient<Paths>({ baseUrl });
  const agent = clientFor(agentToken);
  const org = { path: { slug: 'clinic' } };

  await must(agent.PUT('/agents/me/status', { body: { status: 'available' } }));
  const { items: topics } = await must(
    anyone.GET('/orgs/{slug}/topics', { params: org }),
  );
  const customer = await must(
    anyone.POST('/orgs/{slug}/requests', {
      params: org,
      body: { skillId: topics[0].id, customerName: 'Carmen', channel: 'web' },
    }),
  );
  const { id } = await must(
    agent.POST('/offers/{id}/accept', {
      params: { path: { id: await ring(customer) } },
    }),
  );

  const params = { path: { id } };
  await must(agent.POST('/sessions/{id}/hold', { params }));
  await must(agent.DELETE('/sessions/{id}/hold', { params }));
  await must(
    agent.POST('/sessions/{id}/invite', { params, body: { name: 'Gus' } }),
  );
  await must(
    clientFor(customer.token).POST('/sessions/{id}/uploads', {
      params,
      body: { title: 'Invoice', file: pdf },
      bodySerializer(body) {
        const form = new FormData();
        Object.entries(body).forEach(entry => form.append(...entry));
        return form;
      },
    }),
  );
  await must(
    agent.POST('/sessions/{id}/transfer', {
      params,
      body: { toSkillId: topics[0].id, warm: true },
    }),
  );
  await must(agent.DELETE('/sessions/{id}/transfer', { params }));
  await must(agent.POST('/sessions/{id}/leave', { params }));
  await must(
    agent.PUT('/callrecords/{sessionId}', {
      params: { path: { sessionId: id } },
      body: { outcome: 'resolved', notes: 'Paid' },
    }),
  );

  const calls = await must(
    agent.GET('/calls', { params: { query: { limit: 1 } } }),
  );
  const shared = await must(agent.GET('/sessions/{id}/shared', { params }));
  return {
    notes: calls.items.map(call => call.notes),
    shared: shared.items.map(item => item.title),
  };
}
