import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '../kit';
import { useDial } from '../party/useDial';
import { Colleagues } from './Colleagues';

export function ColleaguesToCall({ search }: { search: string }): ReactElement {
  const { t } = useTranslation('directory');
  const dial = useDial();

  return (
    <>
      <ErrorBanner
        error={dial.error}
        onRetry={dial.retry}
        onDismiss={dial.clear}
      />
      <Colleagues
        search={search}
        renderAction={({ id, displayName, status }) => (
          <Button
            variant="secondary"
            icon="videocam"
            label={t('contacts.call')}
            accessibilityLabel={t('contacts.callPerson', { name: displayName })}
            disabled={status !== 'available' || dial.busy}
            onPress={() => dial.run({ agentId: id })}
          />
        )}
      />
    </>
  );
}
