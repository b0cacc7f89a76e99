import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

/** Returns the style sheet that `createStyles` builds from the current theme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(
    () => StyleSheet.create(createStyles(theme)),
    [createStyles, theme]
  );
}
