import { Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../../../contexts/ThemeContext';
import { brandPalettes } from '../../../theme/artColors';
import { Packaging } from '../packaging/Packaging';
import { MOTIFS } from '../packaging/PackagingLabel';
import { PACKAGING_SHAPES } from '../packaging/packagingShapes';

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const LEAF_PATH = 'M0 0C-8 -6 -7 -18 0 -25C7 -18 8 -6 0 0Z';
const LEAF_TRANSFORMS = [
  'translate(1 -16) rotate(-58)',
  'translate(2 -24) rotate(56)',
  'translate(2.5 -35) rotate(-48) scale(0.9)',
  'translate(2.5 -43) rotate(44) scale(0.85)',
  'translate(1 -54) rotate(-6) scale(0.85)',
];

/** A leafy stem, 75 units high, that grows from (`x`, `y`). */
export function Sprig({ x, y, angle = 0, scale = 1 }) {
  const { artColors } = useTheme();

  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      {LEAF_TRANSFORMS.map((transform, index) => (
        <Path
          key={transform}
          d={LEAF_PATH}
          transform={transform}
          fill={index % 2 === 0 ? artColors.sage : artColors.sageDeep}
        />
      ))}
      <Path
        d='M0 0Q5 -30 1 -60'
        stroke={artColors.sageDeep}
        strokeWidth={1.8}
        {...ROUND_STROKE}
      />
    </G>
  );
}

export function Sparkle({ x, y, scale = 1 }) {
  const { artColors } = useTheme();

  return (
    <Path
      d='M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z'
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={artColors.gold}
    />
  );
}

export function GroundShadow({ y = 168, width = 120 }) {
  const { artColors } = useTheme();

  return (
    <Ellipse cx={100} cy={y} rx={width / 2} ry={5} fill={artColors.shadow} />
  );
}

/** A product container that stands on (`x`, `y`). */
export function Container({
  category,
  paletteName,
  x,
  y,
  scale,
  angle = 0,
  motifIndex = 0,
}) {
  return (
    <Packaging
      shape={PACKAGING_SHAPES[category][0]}
      palette={brandPalettes[paletteName]}
      motif={MOTIFS[motifIndex]}
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-100 -176)`}
    />
  );
}

/** A wide-tooth comb, 88 units long, centered on the origin. */
export function Comb({ transform }) {
  const { artColors } = useTheme();

  return (
    <G transform={transform}>
      <Path
        d='M-41 -4V17M-30.75 -4V17M-20.5 -4V17M-10.25 -4V17M0 -4V17M10.25 -4V17M20.5 -4V17M30.75 -4V17M41 -4V17'
        stroke={artColors.gold}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
      <Path
        d='M-43.5 0V-6Q-43.5 -14 -34 -15Q0 -20 34 -15Q43.5 -14 43.5 -6V0Z'
        fill={artColors.gold}
      />
      <Path
        d='M-32 -9Q-12 -12.5 8 -12'
        stroke={artColors.paper}
        strokeWidth={2}
        opacity={0.6}
        {...ROUND_STROKE}
      />
    </G>
  );
}
