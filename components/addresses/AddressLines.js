import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconTile, Text } from '../ui';

export function AddressLines({ address, separator = '\n' }) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon='location-outline' size={36} />
      <View style={styles.texts}>
        <Text variant='bodyStrong'>{address.name}</Text>
        <Text variant='detail'>{address.lines.join(separator)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
