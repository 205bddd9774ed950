import { Refusal } from '../../protocol/errors';
import { IdParams } from '../../protocol/fields';
import { Rated, Takeaway } from '../../protocol/takeaway';
import { ownerOf } from '../base/http/access';
import type { Api } from '../base/http/api';
import type { Context } from '../context';
import { findTakeaway, rateCall } from './takeaway';
import { sharedView } from './views';

export function takeawayRoutes(
  api: Api,
  { db, desk, clock, config }: Context,
): void {
  const members = { access: 'member' } as const;

  api.get(
    '/requests/:id/takeaway',
    {
      config: members,
      schema: {
        operationId: 'getTakeaway',
        summary:
          'The files and links of the call that a customer has just left',
        params: IdParams,
        response: { 200: Takeaway },
      },
    },
    async request => {
      const takeaway = await findTakeaway(db, ownerOf(request).id, clock.now());
      if (!takeaway) {
        throw new Refusal('not_found');
      }
      return {
        ...takeaway,
        items: takeaway.items.map(row => sharedView(config, row)),
      };
    },
  );

  api.post(
    '/requests/:id/rating',
    {
      config: members,
      schema: {
        operationId: 'rateCall',
        summary: 'Rate that call from 1 to 5; the first rating stands',
        params: IdParams,
        body: Rated,
        response: { 200: Rated },
      },
    },
    async request => {
      const { id, orgId } = ownerOf(request);
      return {
        rating: await desk.run(orgId, change =>
          rateCall(change, id, request.body.rating),
        ),
      };
    },
  );
}
