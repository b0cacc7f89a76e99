import { AccessibilityInfo, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  unit = '',
  onChange,
}) {
  const styles = useStyles(createStyles);

  function changeValue(nextValue) {
    playSelectionHaptic();
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue}${unit}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon='remove'
        label={`Decrease ${label}`}
        variant='plain'
        disabled={value <= minimum}
        onPress={() => changeValue(value - step)}
      />
      <Text
        variant='bodyStrong'
        align='center'
        aria-label={`${label}: ${value}${unit}`}

        style={styles.value}
      >
        {`${value}${unit}`}
      </Text>
      <IconButton
        icon='add'
        label={`Increase ${label}`}
        variant='plain'
        disabled={value >= maximum}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceInset,
  },
  value: { minWidth: 22, fontVariant: ['tabular-nums'] },
});
