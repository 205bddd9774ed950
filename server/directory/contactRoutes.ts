import { Contact, ContactFields } from '../../protocol/contacts';
import { IdParams, pageOf } from '../../protocol/fields';
import { SearchQuery } from '../../protocol/search';
import { agentOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import {
  addContact,
  deleteContact,
  editContact,
  getContact,
  listContacts,
} from './contacts';

export function contactRoutes(api: Api, { db, desk }: Context): void {
  const config = { access: 'agent' } as const;

  api.get(
    '/contacts',
    {
      config,
      schema: {
        operationId: 'listContacts',
        summary: 'Your contacts, by name',
        querystring: SearchQuery,
        response: { 200: pageOf(Contact) },
      },
    },
    request => listContacts(db, agentOf(request).id, request.query),
  );

  api.post(
    '/contacts',
    {
      config,
      schema: {
        operationId: 'addContact',
        summary: 'Add a contact',
        body: ContactFields,
        response: { 201: Contact },
      },
    },
    async (request, reply) => {
      const { id, orgId } = agentOf(request);
      // Under the lock, so that a retry which overtakes the first try still finds it.
      const contact = await desk.run(orgId, ({ tx, now }) =>
        addContact(tx, id, request.body, now),
      );
      return reply.status(201).send(contact);
    },
  );

  api.get(
    '/contacts/:id',
    {
      config,
      schema: {
        operationId: 'getContact',
        summary: 'One of your contacts',
        params: IdParams,
        response: { 200: Contact },
      },
    },
    request => getContact(db, agentOf(request).id, request.params.id),
  );

  api.put(
    '/contacts/:id',
    {
      config,
      schema: {
        operationId: 'updateContact',
        summary: 'Edit one of your contacts',
        params: IdParams,
        body: ContactFields,
        response: { 200: Contact },
      },
    },
    request =>
      editContact(db, agentOf(request).id, request.params.id, request.body),
  );

  api.delete(
    '/contacts/:id',
    {
      config,
      schema: {
        operationId: 'deleteContact',
        summary: 'Delete one of your contacts',
        params: IdParams,
      },
    },
    async (request, reply) => {
      await deleteContact(db, agentOf(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
