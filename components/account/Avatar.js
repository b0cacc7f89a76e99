import { View } from 'react-native';

import { LOCALE } from '../../config/locale';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme';
import { Icon, Text } from '../ui';

export const AVATAR_SIZE = 76;

/** The first letters of the first and last words that have a letter. */
export function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}\p{M}*/u) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toLocaleUpperCase(LOCALE);
}

export function Avatar({ name = '' }) {
  const styles = useStyles(createStyles);
  const initials = getInitials(name);

  return (
    <View aria-hidden style={styles.avatar}>
      {initials ? (
        <Text variant='title' color='contentAccent' allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name='person-outline' size={30} color='contentAccent' />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceSelected,
  },
});
