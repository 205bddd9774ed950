import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColleagues } from '../../store/directory';
import { Button, ErrorBanner, ListRow, PagedList, StatusBadge } from '../kit';
import { noMatch } from './noMatch';
import { useDial } from '../party/useDial';

export function ColleagueList({ search }: { search: string }): ReactElement {
  const { t } = useTranslation('directory');
  const colleagues = useColleagues(search);
  const dial = useDial();

  return (
    <>
      <ErrorBanner
        error={dial.error}
        onRetry={dial.retry}
        onDismiss={dial.clear}
      />
      <PagedList
        query={colleagues}
        keyOf={({ id }) => id}
        renderRow={({ id, displayName, skills, status }) => (
          <ListRow
            icon="headset-outline"
            title={displayName}
            subtitle={skills.map(({ name }) => name).join(', ')}
            trailing={<StatusBadge status={status} />}
            actions={
              <Button
                variant="secondary"
                icon="videocam"
                label={t('contacts.call')}
                accessibilityLabel={t('contacts.callPerson', {
                  name: displayName,
                })}
                disabled={status !== 'available' || dial.busy}
                onPress={() => dial.run({ agentId: id })}
              />
            }
          />
        )}
        empty={
          search
            ? noMatch()
            : {
                icon: 'headset-outline',
                title: t('colleagues.empty'),
                hint: t('colleagues.emptyHint'),
              }
        }
      />
    </>
  );
}
