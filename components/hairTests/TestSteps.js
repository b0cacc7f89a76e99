import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Card, Text } from '../ui';

export function TestSteps({ steps }) {
  const styles = useStyles(createStyles);

  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.marker}>
            <Text
              variant='label'
              color='contentAccent'
              maxFontSizeMultiplier={1.4}
            >
              {index + 1}
            </Text>
          </View>
          <Text variant='detail' style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceSelected,
  },
  text: { flex: 1 },
});
