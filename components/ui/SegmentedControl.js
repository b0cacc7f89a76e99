import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { hairlineWidth, radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role='tablist' style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role='tab'
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant='label'
              align='center'
              color={isSelected ? 'contentAccent' : 'contentTertiary'}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: hairlineWidth,
    borderColor: colors.borderSubtle,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surfaceInset,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.inline,
    borderRadius: radii.round,
  },
  selected: {
    backgroundColor: isDark ? colors.surfaceSelected : colors.surfaceRaised,
    ...shadows.bar,
  },
});
