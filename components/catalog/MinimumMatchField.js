import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useHairProfile } from '../../hooks/useHairProfile';
import { spacing } from '../../theme';
import { Chip, ChipRow, Text } from '../ui';

const MINIMUM_SCORES = [0, 60, 70, 80];

export function MinimumMatchField({ value, onChange }) {
  const { isSignedIn } = useAuth();
  const { data: hairProfile } = useHairProfile();

  return (
    <View style={styles.field}>
      <Text variant='label'>Minimum match</Text>
      {hairProfile ? (
        <ChipRow isWrapped>
          {MINIMUM_SCORES.map(score => (
            <Chip
              key={score}
              label={score === 0 ? 'Any' : `${score}%`}
              isSelected={score === value}
              onPress={() => onChange(score)}
            />
          ))}
        </ChipRow>
      ) : (
        <Text variant='detail' color='contentTertiary'>
          {isSignedIn
            ? 'Scan your hair to filter by match.'
            : 'Sign in to filter by match.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
