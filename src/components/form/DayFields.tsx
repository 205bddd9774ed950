import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { FormField } from './FormField';

/** The form's `from` and `to`, as they are typed. */
export function DayFields(): ReactElement {
  const { t } = useTranslation('records');
  return (
    <View style={styles.days}>
      {(['from', 'to'] as const).map(name => (
        <FormField
          key={name}
          name={name}
          label={t(`filter.${name}`)}
          placeholder={t('filter.dayFormat')}
          keyboardType="numbers-and-punctuation"
          containerStyle={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: space.md },
  day: { flex: 1 },
});
