import type { VisitEnding } from '../../protocol/visits';
import { oneRow, type Param } from '../base/db/prepared';
import { updateRow } from '../base/db/rows';
import type { Change } from '../desk/change';

export const getVisit = oneRow((db, id: Param<string>) =>
  db.selectFrom('visits').selectAll().where('id', '=', id),
);

export async function endVisit(
  change: Change,
  id: string,
  ending: VisitEnding,
): Promise<void> {
  await updateRow(change.tx, 'visits', id, {
    ending,
    connectBy: null,
    placeLostAt: null,
    queueAt: null,
  });
  change.visits.add(id);
}
