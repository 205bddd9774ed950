import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '../../protocol/audit';
import { useAuditInfiniteQuery } from '../api/privacy';
import { Header, ListRow, PagedList, Screen, Text } from '../components/kit';
import { useConnection } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { factLine } from '../utils/factLine';
import { formatTime } from '../utils/formatTime';

function EntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'audit' });
  const { action, subjectId, subjectName, by, actorName, at } = entry;
  const actor = t(`actor.${by}`, { name: actorName ?? '' });
  const [kind, deed] = action.split('.');
  const wording = `actions.${kind}.${deed}` as `actions.${typeof action}`;
  const changes = Object.entries(entry.changes).map(([field, value]) =>
    t('change', {
      field: t(`fields.${field}`, { defaultValue: field }),
      value:
        typeof value === 'boolean'
          ? t(`values.${value}`)
          : value || t('values.none'),
    }),
  );
  const details =
    subjectId && !subjectName ? [t('subjectId', { id: subjectId })] : changes;
  return (
    <ListRow
      stacked
      title={t(wording, { name: subjectName ?? '' })}
      subtitle={`${actor} · ${formatTime(at, useConnection().now())}`}
      trailing={
        details.length > 0 && (
          <Text variant="label" color="label" selectable>
            {factLine(details)}
          </Text>
        )
      }
    />
  );
}

export function AuditScreen({
  navigation,
}: ScreenProps<'Audit'>): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'audit' });
  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <PagedList
        query={useAuditInfiniteQuery()}
        keyOf={({ id }) => String(id)}
        renderRow={entry => <EntryRow entry={entry} />}
        empty={{
          icon: 'list-outline',
          title: t('empty'),
          hint: t('emptyHint'),
        }}
      />
    </Screen>
  );
}
