import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../hooks';
import { device } from '../platform/device';
import { Button } from './kit';

type Props = {
  value: string;
  /** Says what is copied, to a screen reader. */
  accessibilityLabel: string;
};

export function CopyButton({ value, accessibilityLabel }: Props): ReactElement {
  const { t } = useTranslation(['common', 'directory']);
  const toast = useToast();
  return (
    <Button
      variant="secondary"
      icon="copy-outline"
      label={t('copy')}
      accessibilityLabel={accessibilityLabel}
      onPress={() =>
        device.copyText(value).then(
          () => toast(t('copied')),
          () => toast(t('directory:copyFailed')),
        )
      }
    />
  );
}
