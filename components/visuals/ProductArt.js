import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { brandPalettes } from '../../theme/artColors';
import { Drawing } from './Drawing';
import { Packaging } from './packaging/Packaging';
import { LABEL_STYLES, MOTIFS } from './packaging/PackagingLabel';
import { PACKAGING_SHAPES } from './packaging/packagingShapes';

const PALETTES = Object.values(brandPalettes);

// The backdrop runs past the square canvas, to fill a wider frame.
const BLEED = 400;

const BACKDROP_SHAPES = [
  'M34 162V98a66 66 0 0 1 132 0v64Z',
  'M100 30a66 66 0 1 0 0.1 0Z',
  'M16 162a84 84 0 0 1 168 0Z',
  'M128 28a46 46 0 1 0 0.1 0Z',
];

/** Picks the same option for the same `seed` on every device. */
function selectOption(options, seed) {
  let hash = 7;
  for (const character of seed) {
    hash = (hash * 1231 + character.codePointAt(0)) % 1000003;
  }
  return options[hash % options.length];
}

function getWordmark(brand) {
  return brand.replace(/^the\s+/i, '').split(/\s+/)[0];
}

/** Drawn packaging: the brand selects its colors and form, the name its details. */
export const ProductArt = memo(function ProductArt({
  category,
  brand,
  name = '',
  size,
  style,
}) {
  const { artColors, isDark } = useTheme();
  const brandName = brand ?? '';
  const palette = selectOption(PALETTES, brandName);
  const shape = selectOption(PACKAGING_SHAPES[category], brandName + category);

  return (
    <Drawing
      width={size}
      height={size}
      viewBox='0 0 200 200'
      style={[!size && styles.fullWidth, style]}
    >
      <Rect
        x={-BLEED}
        width={200 + 2 * BLEED}
        height={200}
        fill={isDark ? palette.darkBackdrop : palette.lightBackdrop}
      />
      <Path
        d={selectOption(BACKDROP_SHAPES, name)}
        fill={palette.soft}
        opacity={isDark ? 0.08 : 0.45}
      />
      <Rect
        x={-BLEED}
        y={162}
        width={200 + 2 * BLEED}
        height={38}
        fill={palette.soft}
        opacity={isDark ? 0.06 : 0.4}
      />
      <Ellipse
        cx={110}
        cy={176}
        rx={shape.baseWidth / 2 + 20}
        ry={5}
        fill={artColors.shadow}
        opacity={0.7}
      />
      <Ellipse
        cx={102}
        cy={176}
        rx={shape.baseWidth / 2 + 3}
        ry={2.5}
        fill={artColors.shadow}
      />
      <Packaging
        shape={shape}
        palette={palette}
        isPale={selectOption([false, false, true], name)}
        labelStyle={selectOption(LABEL_STYLES, brandName)}
        motif={selectOption(MOTIFS, name)}
        wordmark={getWordmark(brandName)}
      />
    </Drawing>
  );
});

const styles = StyleSheet.create({
  fullWidth: { width: '100%', aspectRatio: 1 },
});
