import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  variant = 'inset',
  color = 'contentPrimary',
  style,
  ...props
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.disc, variant === 'inset' && styles.inset]}>
        <Icon name={icon} size={21} color={color} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  inset: { backgroundColor: colors.surfaceInset },
});
