import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { hairlineWidth, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...props} />;
}

export function Divider({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.divider, style]} />;
}

const createStyles = ({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: hairlineWidth,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  divider: { height: hairlineWidth, backgroundColor: colors.borderSubtle },
});
