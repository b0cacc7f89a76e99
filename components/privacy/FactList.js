import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconTile, Text } from '../ui';

/** @param {{facts: {icon: string, title: string, text: string, tone?: string}[]}} props */
export function FactList({ facts }) {
  return (
    <View style={styles.list}>
      {facts.map(({ icon, title, text, tone = 'accent' }) => (
        <View key={title} accessible style={styles.fact}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant='bodyStrong'>{title}</Text>
            <Text variant='detail'>{text}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
});
