import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallRequest } from '../../../protocol/queue';
import { useWholeQueueInfiniteQuery } from '../../api/supervision';
import { IconButton, PagedList } from '../kit';
import { WaitingRow } from '../queue/WaitingCalls';
import { WaitingCallMenu } from './WaitingCallMenu';

/** Every skill's waiting calls, in the order they will be offered. */
export function WholeQueue(): ReactElement {
  const { t } = useTranslation(['supervision', 'desk']);
  const [menuFor, setMenuFor] = useState<CallRequest | null>(null);
  return (
    <>
      <PagedList
        query={useWholeQueueInfiniteQuery()}
        keyOf={({ id }) => id}
        renderRow={request => (
          <WaitingRow
            request={request}
            actions={
              <IconButton
                icon="ellipsis-horizontal"
                label={t('waiting.more', { name: request.customerName })}
                onPress={() => setMenuFor(request)}
              />
            }
          />
        )}
        empty={{
          icon: 'people-outline',
          title: t('desk:queue.empty'),
          hint: t('waiting.emptyHint'),
        }}
      />
      {menuFor && (
        <WaitingCallMenu request={menuFor} onClose={() => setMenuFor(null)} />
      )}
    </>
  );
}
