import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { hairlineWidth, sizes } from '../../theme';

/** The raised, inset surface of the header, the tab bar and the action bar. */
export function FloatingBar({ style, ...props }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.bar, style]} {...props} />;
}

const createStyles = ({ colors, shadows }) => ({
  bar: {
    marginHorizontal: sizes.barInset,
    borderWidth: hairlineWidth,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
    ...shadows.bar,
  },
});
