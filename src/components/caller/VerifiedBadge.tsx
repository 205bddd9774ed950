import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';

export function VerifiedBadge({
  verified,
}: {
  verified: boolean;
}): ReactElement {
  const { t } = useTranslation('caller');
  return verified ? (
    <Badge tone="good" icon="shield-checkmark" label={t('verified')} />
  ) : (
    <Badge icon="help-circle-outline" label={t('typed')} />
  );
}
