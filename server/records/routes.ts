import * as z from 'zod/mini';
import { Caller } from '../../protocol/caller';
import { Refusal } from '../../protocol/errors';
import { Id, pageOf, PageQuery } from '../../protocol/fields';
import { RecordFollowUp } from '../../protocol/followUps';
import {
  CallRecord,
  CallsQuery,
  CallStory,
  RecordQuery,
  RecordSave,
} from '../../protocol/records';
import { agentOf, staffOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import { readsEveryCall } from '../base/principal';
import type { Context } from '../context';
import { readRecordFollowUp } from '../followups/booking';
import { readCaller } from './caller';
import { listRecords } from './list';
import { deleteNotes, saveRecord } from './save';
import { readStory } from './story';
import { getRecord } from './views';

export function recordRoutes(api: Api, { db, desk }: Context): void {
  const config = { access: 'agent' } as const;
  const orKey = { access: 'agentOrKey' } as const;
  const oneRecord = {
    params: z.object({ sessionId: Id }),
    response: { 200: CallRecord },
  };

  api.get(
    '/calls',
    {
      config: orKey,
      schema: {
        operationId: 'listCalls',
        summary: 'Call history, newest first, with a search and filters',
        querystring: CallsQuery,
        response: { 200: pageOf(CallRecord) },
      },
    },
    request => listRecords(db, staffOf(request), request.query, request.signal),
  );

  api.get(
    '/sessions/:sessionId/caller',
    {
      config: orKey,
      schema: {
        operationId: 'getCaller',
        summary: 'Who is calling, and their earlier calls',
        params: oneRecord.params,
        querystring: PageQuery,
        response: { 200: Caller },
      },
    },
    request =>
      readCaller(db, staffOf(request), request.params.sessionId, request.query),
  );

  api.get(
    '/callrecords/:sessionId',
    {
      config: orKey,
      schema: {
        operationId: 'getCallRecord',
        summary: 'One call record',
        ...oneRecord,
        querystring: RecordQuery,
      },
    },
    request => {
      const reader = staffOf(request);
      if (reader.kind === 'key' && !request.query.agentId) {
        throw new Refusal('invalid_input', 'An API key must give agentId.');
      }
      const { agentId = reader.id } = request.query;
      if (agentId !== reader.id && !readsEveryCall(reader)) {
        throw new Refusal('forbidden');
      }
      return getRecord(db, reader.orgId, request.params.sessionId, agentId);
    },
  );

  api.get(
    '/sessions/:sessionId/story',
    {
      config: orKey,
      schema: {
        operationId: 'getCallStory',
        summary: 'Who took part in a call, and each transfer',
        params: oneRecord.params,
        response: { 200: CallStory },
      },
    },
    request => readStory(db, staffOf(request), request.params.sessionId),
  );

  api.get(
    '/callrecords/:sessionId/followup',
    {
      config,
      schema: {
        operationId: 'getRecordFollowUp',
        summary:
          'The follow-up that your record booked, and the address known for one',
        params: oneRecord.params,
        response: { 200: RecordFollowUp },
      },
    },
    async request => {
      const { id, orgId } = agentOf(request);
      const record = await getRecord(db, orgId, request.params.sessionId, id);
      return readRecordFollowUp(db, record);
    },
  );

  api.put(
    '/callrecords/:sessionId',
    {
      config,
      schema: {
        operationId: 'saveCallRecord',
        summary: 'Save your outcome and notes',
        ...oneRecord,
        body: RecordSave,
      },
    },
    request => {
      const { id, orgId } = agentOf(request);
      return desk.run(orgId, change =>
        saveRecord(change, id, request.params.sessionId, request.body),
      );
    },
  );

  api.delete(
    '/callrecords/:sessionId/notes',
    {
      config,
      schema: {
        operationId: 'deleteNotes',
        summary: 'Delete your notes',
        ...oneRecord,
      },
    },
    request => {
      const { id, orgId } = agentOf(request);
      return desk.run(orgId, change =>
        deleteNotes(change, id, request.params.sessionId),
      );
    },
  );
}
