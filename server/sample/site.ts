import formbody from '@fastify/formbody';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { LRUCache } from 'lru-cache';
import { HTML } from '../base/http/html';
import { randomToken } from '../base/secrets';
import * as pages from './pages';
import type { Page, Patient } from './pages';
import { style } from './style';

/** Each step of the bill: its page, the field that it asks for, and where it leads. */
const STEPS = [
  {
    path: '/bill',
    page: pages.invoiceStep,
    fieldName: 'invoice',
    next: '/bill/address',
  },
  {
    path: '/bill/address',
    page: pages.addressStep,
    fieldName: 'address',
    next: '/bill/card',
  },
  {
    path: '/bill/card',
    page: pages.cardStep,
    fieldName: null,
    next: '/bill/paid',
  },
] as const;

function field({ body }: FastifyRequest, name: string): string {
  return String((body as Record<string, unknown> | undefined)?.[name] ?? '');
}

/** The least that a strict site has to allow, as docs/button.md gives it. */
function policyFor(desk: string): string {
  return [
    "default-src 'self'",
    "img-src 'self' data:",
    `script-src ${desk}`,
    `connect-src 'self' ${desk}`,
    `frame-src 'self' ${desk}`,
    `frame-ancestors 'self' ${desk}`,
  ].join('; ');
}

/** The sample organisation's own website: a server apart from the desk, as a real one would be. */
export async function buildSampleSite(
  desk: string,
  slug: string,
): Promise<FastifyInstance> {
  const site = Fastify({ forceCloseConnections: true });
  const patients = new LRUCache<string, Patient>({ max: 100 });
  const sessionOf = ({ headers }: FastifyRequest): string =>
    /(?:^|; )patient=([\w-]+)/.exec(headers.cookie ?? '')?.[1] ?? '';
  const show = (reply: FastifyReply, page: Page): FastifyReply =>
    reply
      .type(HTML)
      .header('content-security-policy', policyFor(desk))
      .send(pages.layout(page, desk, slug));

  /** A handler for those who have signed in. */
  const signedIn =
    (handle: (patient: Patient, request: FastifyRequest) => Page | string) =>
    (request: FastifyRequest, reply: FastifyReply): FastifyReply => {
      const patient = patients.get(sessionOf(request));
      const answer = patient ? handle(patient, request) : '/sign-in';
      return typeof answer === 'string'
        ? reply.redirect(answer, 303)
        : show(reply, answer);
    };

  await site.register(formbody);
  site.setNotFoundHandler((_, reply) => show(reply.status(404), pages.missing));
  site.get('/site.css', (_, reply) => reply.type('text/css').send(style));
  site.get('/', (_, reply) => show(reply, pages.home));
  site.get('/prices', (_, reply) => show(reply, pages.prices));
  site.get('/sign-in', (_, reply) => show(reply, pages.signIn));

  site.post('/sign-in', (request, reply) => {
    const session = randomToken();
    const name = field(request, 'name');
    patients.set(session, { name, invoice: '', address: '', paid: false });
    return reply
      .header('set-cookie', `patient=${session}; HttpOnly; SameSite=Strict`)
      .redirect('/bill', 303);
  });
  site.post('/sign-out', (request, reply) => {
    patients.delete(sessionOf(request));
    return reply.redirect('/', 303);
  });

  for (const { path, page, fieldName, next } of STEPS) {
    site.get(path, signedIn(page));
    site.post(
      path,
      signedIn((patient, request) => {
        // The card and the password are never read.
        patient.paid = !fieldName;
        if (fieldName) {
          patient[fieldName] = field(request, fieldName);
        }
        return next;
      }),
    );
  }
  site.get(
    '/bill/paid',
    signedIn(patient => (patient.paid ? pages.receipt(patient) : '/bill')),
  );
  return site;
}
