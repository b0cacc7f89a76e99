import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) return null;

  return (
    <View accessible role='alert' aria-live='polite' style={styles.error}>
      <Icon name='alert-circle' size={16} color='statusCritical' />
      <Text variant='caption' color='statusCritical' style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.inline },
  message: { flex: 1 },
});
