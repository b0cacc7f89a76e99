import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../ui';

export function AmountRow({ label, note, value, isEmphasized = false, style }) {
  return (
    <View accessible style={[styles.row, style]}>
      <View style={styles.labels}>
        <Text variant={isEmphasized ? 'bodyStrong' : 'detail'}>{label}</Text>
        {note ? <Text variant='caption'>{note}</Text> : null}
      </View>
      <Text
        variant={isEmphasized ? 'section' : 'detail'}
        color='contentPrimary'
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
