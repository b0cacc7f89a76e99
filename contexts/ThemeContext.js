import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from '../theme';

const ThemeContext = createContext(themes.light);

/** Follows the system appearance unless `scheme` is 'light' or 'dark'. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  const isDark = (scheme ?? systemScheme) === 'dark';

  return (
    <ThemeContext.Provider value={isDark ? themes.dark : themes.light}>
      {children}
    </ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
