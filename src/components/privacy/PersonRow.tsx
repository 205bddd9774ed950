import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../protocol/privacy';
import { deletePerson, exportPerson } from '../../api/privacy';
import { useAction, useConnection, useListChange, useToast } from '../../hooks';
import { factLine } from '../../utils/factLine';
import { formatTime } from '../../utils/formatTime';
import { AskFirst } from '../form/AskFirst';
import { Button, ErrorBanner, ListRow } from '../kit';

/** What tells them from a namesake. */
function useFacts(person: Person): string {
  const { t } = useTranslation('privacy', { keyPrefix: 'people' });
  const now = useConnection().now();
  const { kind, calls, lastCallAt, ownerName } = person;
  return factLine([
    kind === 'guest' && t('guest'),
    ownerName && t('contact', { name: ownerName }),
    person.reference,
    person.callAddress,
    person.skillName,
    lastCallAt
      ? t('calls', { count: calls, time: formatTime(lastCallAt, now) })
      : t('since', { time: formatTime(person.createdAt, now) }),
  ]);
}

export function PersonRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'people' });
  const { id, name, kind } = person;
  const facts = useFacts(person);
  const toast = useToast();

  const save = useAction(() => exportPerson(id));
  const erase = useListChange('Calls', async () => {
    await deletePerson(id);
    toast(t('erased'));
  });
  const warning = `${t(`eraseMessage.${kind}`)} ${t('eraseEnding')}`;
  return (
    <>
      <ListRow
        title={name}
        subtitle={facts}
        stacked
        actions={
          <>
            <Button
              variant="secondary"
              label={t('export')}
              accessibilityLabel={t('exportFor', { name })}
              busy={save.busy}
              onPress={save.run}
            />
            <AskFirst
              title={t('eraseTitle', { name })}
              message={`${facts}\n\n${warning}`}
              confirmLabel={t('erase')}
              action={erase}
            >
              {ask => (
                <Button
                  variant="dangerText"
                  label={t('erase')}
                  accessibilityLabel={t('eraseFor', { name })}
                  onPress={ask}
                />
              )}
            </AskFirst>
          </>
        }
      />
      <ErrorBanner
        error={save.error}
        onRetry={save.retry}
        onDismiss={save.clear}
      />
    </>
  );
}
