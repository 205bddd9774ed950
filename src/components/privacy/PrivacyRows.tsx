import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, Text } from '../kit';
import { RetentionRow } from './RetentionRow';

export function PrivacyRows(): ReactElement {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const onward = <Icon name="chevron-forward" color="secondary" />;
  return (
    <>
      <Text variant="label" color="label" role="heading">
        {t('title')}
      </Text>
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('people.title')}
          subtitle={t('people.about')}
          trailing={onward}
          onPress={() => navigation.navigate('People')}
        />
        <RetentionRow />
        <ListRow
          icon="list-outline"
          title={t('audit.title')}
          subtitle={t('audit.about')}
          trailing={onward}
          onPress={() => navigation.navigate('Audit')}
        />
      </RowGroup>
    </>
  );
}
