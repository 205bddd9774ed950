import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';
import { limits } from '../../../protocol/limits';
import { colors, radius, sizes, space, type } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({
  label,
  value,
  onChangeText,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.search, style]}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={limits.nameLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color="secondary" />
      </View>
      {value ? (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  input: {
    ...type.body,
    color: colors.text,
    backgroundColor: colors.raised,
    minHeight: sizes.touch,
    paddingLeft: 38,
    paddingRight: sizes.touch,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
