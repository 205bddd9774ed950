import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { TestServer } from '../testing/server';

const SECRET = 'a secret shared with the gateway';

async function startDesk(smtpUrl?: string) {
  const server = await TestServer.start({
    mail: smtpUrl
      ? { smtpUrl, from: 'Riverside Clinic <desk@clinic.example>' }
      : null,
  });
  onTestFinished(() => server.stop());
  return server;
}

async function startMailServer(options: SMTPServerOptions = {}) {
  const mails: { to: string[]; headers: string; body: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const [headers, ...paragraphs] = (await text(stream)).split('\r\n\r\n');
      const body = paragraphs
        .join('\n\n')
        .replaceAll('=\r\n', '')
        .replaceAll('=3D', '=');
      mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        headers,
        body,
      });
      done();
    },
    ...options,
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  return {
    mails,
    host: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
  };
}

async function startGateway(server: TestServer, status: number) {
  const posts: { headers: IncomingMessage['headers']; body: string }[] = [];
  const gateway = createServer(async (request, response) => {
    posts.push({ headers: request.headers, body: await text(request) });
    response
      .writeHead(status, { location: '/elsewhere', connection: 'close' })
      .end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => gateway[Symbol.asyncDispose]());
  await server.db
    .updateTable('organisations')
    .set({
      webhookUrl: `http://127.0.0.1:${
        (gateway.address() as AddressInfo).port
      }/sms`,
      webhookSecret: SECRET,
    })
    .execute();
  return posts;
}

/** Calls a new contact; returns the invitation as the agent sees it once sending is over. */
async function call(
  server: TestServer,
  callAddress: string,
  { name = 'Pat', agentName = 'Ada', language = undefined } = {},
) {
  const agent = await server.availableAgent(agentName);
  const { id } = await agent.must('POST', '/contacts', {
    kind: 'customer',
    name,
    callAddress,
  });
  await server.act(agent, 'POST', '/calls/outbound', {
    contactId: id,
    language,
  });
  const invitation = () => agent.state.seat!.session.invitations[0];
  await expect
    .poll(() => invitation().delivery, { timeout: 15_000 })
    .not.toBe('sending');
  return invitation();
}

describe('a link for an email address', () => {
  it('arrives by SMTP, and admits its reader even after a scanner has previewed it', async () => {
    const { mails, host } = await startMailServer();
    const server = await startDesk(`smtp://${host}`);
    const { link, delivery } = await call(server, 'Pat@Example.com');

    expect(delivery).toBe('sent');
    const [{ to, headers, body }] = mails;
    expect(to).toEqual(['pat@example.com']);
    expect(headers).toContain(
      'Subject: Ada at Riverside Clinic is calling you',
    );
    expect(headers).toContain('From: Riverside Clinic <desk@clinic.example>');
    expect(body).toContain(`\n${link}\n`);

    const code = link!.split('#invite=')[1];
    await server.client().must('POST', '/invitations/preview', { code });
    await server.client().must('POST', '/invitations/redeem', { code });
  });

  it('is sent in the language that the agent chose', async () => {
    const { mails, host } = await startMailServer();
    await call(await startDesk(`smtp://${host}`), 'pat@example.com', {
      language: 'es',
    });

    expect(mails[0].headers).toContain('Content-Language: es');
    expect(mails[0].body).toContain('Hola, ');
  });

  it("goes to a contact's email in place of their number, if the agent asks", async () => {
    const { mails, host } = await startMailServer();
    const agent = await (
      await startDesk(`smtp://${host}`)
    ).availableAgent('Ada');
    async function dialByEmail(email?: string) {
      const { id } = await agent.must('POST', '/contacts', {
        kind: 'customer',
        name: 'Pat',
        callAddress: '+442079460958',
        email,
      });
      return agent.http('POST', '/calls/outbound', {
        contactId: id,
        sendTo: 'email',
      });
    }

    expect((await dialByEmail()).body.code).toBe('contact_has_no_email');
    await dialByEmail('pat@example.com');
    await expect
      .poll(() => mails, { timeout: 15_000 })
      .toMatchObject([{ to: ['pat@example.com'] }]);
  });

  it('goes to whoever asked for a call-back, in their language', async () => {
    const { mails, host } = await startMailServer();
    const server = await startDesk(`smtp://${host}`);
    const agent = await server.availableAgent('Ada');
    await server.client().must('POST', '/orgs/clinic/callbacks', {
      customerName: 'Carmen',
      skillId: await server.skillId('Billing'),
      callAddress: 'carmen@example.com',
      language: 'es',
    });
    const [{ id }] = (await agent.must('GET', '/followups')).items;
    await agent.must('POST', '/calls/outbound', { followUpId: id });

    await expect
      .poll(() => mails, { timeout: 15_000 })
      .toMatchObject([
        { to: ['carmen@example.com'], body: expect.stringContaining('Hola, ') },
      ]);
  });

  it('keeps markup, placeholders and line breaks in names as text', async () => {
    const { mails, host } = await startMailServer();
    const server = await startDesk(`smtp://${host}`);
    await server.db
      .updateTable('organisations')
      .set({ name: 'Clinic\r\nBcc: eve@example.com' })
      .execute();
    const { link } = await call(server, 'pat@example.com', {
      name: '<b>Pat</b>\n& {{link}} $t(subject) $&',
      agentName: '<i>Ada</i>',
    });

    const [{ to, headers, body }] = mails;
    expect(to).toEqual(['pat@example.com']);
    expect(headers).not.toMatch(/^Bcc:/im);
    expect(headers).toContain('Content-Type: text/plain');
    expect(body).toContain('Hello <b>Pat</b> & {{link}} $t(subject) $&,');
    expect(body).toContain(
      '<i>Ada</i> at Clinic Bcc: eve@example.com would like',
    );
    expect(body).toContain(`\n${link}\n`);
  });

  it('shows as failed, with the link to copy, when the mail server refuses it', async () => {
    const { host } = await startMailServer({
      onRcptTo: (_address, _session, done) =>
        done(new Error('No such mailbox')),
    });
    expect(
      await call(await startDesk(`smtp://${host}`), 'pat@example.com'),
    ).toMatchObject({
      delivery: 'failed',
      state: 'pending',
      link: expect.stringContaining('#invite='),
    });
  });

  it('is not sent at the price of a password in the clear', async () => {
    const passwords: unknown[] = [];
    const { host } = await startMailServer({
      allowInsecureAuth: true,
      onAuth({ username, password }, _session, done) {
        passwords.push(password);
        done(null, { user: username });
      },
    });
    const { delivery } = await call(
      await startDesk(`smtp://desk:hunter2@${host}`),
      'pat@example.com',
    );
    expect({ delivery, passwords }).toEqual({
      delivery: 'failed',
      passwords: [],
    });
  });
});

describe('a link for a number', () => {
  it("goes to the organisation's webhook, signed", async () => {
    const server = await startDesk();
    const posts = await startGateway(server, 202);
    const { link, delivery, expiresAt } = await call(
      server,
      '0044 20 7946 0958',
      { name: 'Zoë "Z"\n<b>' },
    );

    expect(delivery).toBe('sent');
    const [{ headers, body }] = posts;
    expect(headers['video-desk-signature']).toBe(
      `sha256=${createHmac('sha256', SECRET).update(body).digest('hex')}`,
    );
    expect(JSON.parse(body)).toEqual({
      type: 'call.link',
      language: 'en',
      organisation: 'clinic',
      to: '+442079460958',
      name: 'Zoë "Z" <b>',
      inviterName: 'Ada',
      link,
      expiresAt,
      text: `Ada at Riverside Clinic is calling you by video. Join now: ${link}`,
    });
  });

  it.each([500, 307])(
    'shows as failed after one try when the webhook answers %i',
    async status => {
      const server = await startDesk();
      const posts = await startGateway(server, status);
      expect((await call(server, '+442079460958')).delivery).toBe('failed');
      expect(posts).toHaveLength(1);
    },
  );
});

it('leaves the link to the agent where nothing is set up to send it', async () => {
  const server = await startDesk();
  expect((await call(server, '+442079460958')).delivery).toBe('manual');
  expect((await call(server, 'pat@example.com')).delivery).toBe('manual');
});
