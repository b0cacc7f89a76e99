import { Text as NativeText } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { typography } from '../../theme';

const DEFAULT_COLORS = {
  body: 'contentSecondary',
  detail: 'contentSecondary',
  caption: 'contentTertiary',
  micro: 'contentTertiary',
  overline: 'contentAccent',
};

// Headings are large already: doubled, one word would be wider than the screen.
const MAXIMUM_FONT_SCALES = {
  display: 1.4,
  title: 1.5,
  heading: 1.7,
  score: 1.4,
};

/** `variant` is a key of `typography`; `color` is a color token name. */
export function Text({ variant = 'body', color, align, style, ...props }) {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'contentPrimary';

  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
