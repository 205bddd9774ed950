import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors, radius, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { Option } from './Picker';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  value: Value | null;
  options: readonly (Option<Value> & {
    icon?: IconName;
    iconColor?: ColorName;
  })[];
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** One choice among a few, all in view. */
export function Segmented<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  disabled,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && (
              <Icon
                name={option.icon}
                size={16}
                color={(chosen && option.iconColor) || 'secondary'}
              />
            )}
            <Text
              variant="rowTitle"
              color={chosen ? 'ink' : 'label'}
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  chosen: { backgroundColor: colors.surface, borderColor: colors.ink },
  label: { flexShrink: 1 },
});
