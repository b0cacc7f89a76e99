import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme';
import { Button, Sheet, Text } from '../ui';

/** Inline, because it can open while the gallery picker is still closing. */
export function RetakeSheet({ rejection, actionLabel, onClose }) {
  useAnnouncement(`${rejection.title}. ${rejection.message}`);

  return (
    <Sheet
      isVisible
      isInline
      title={rejection.title}
      onClose={onClose}
      footer={<Button label={actionLabel} onPress={onClose} />}
    >
      <View aria-live='polite' style={styles.row}>
        {rejection.uri && (
          <Image source={{ uri: rejection.uri }} style={styles.photo} />
        )}
        <Text role='alert' style={styles.message}>
          {rejection.message}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: 72, height: 96, borderRadius: radii.input },
  message: { flex: 1 },
});
