import { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from './Drawing';
import { buildStrandPath, buildZigzagPath } from './strandPaths';

const WIDTH = 64;
const HEIGHT = 96;
const LENGTH = 86;

const createStrand = (description, geometry) => ({
  description,
  path: buildStrandPath({ length: LENGTH, ...geometry }),
});
const createZigzag = (description, strokeWidth, geometry) => ({
  description,
  strokeWidth,
  path: buildZigzagPath({ length: LENGTH, ...geometry }),
});

const PATTERNS = {
  1: createStrand('straight', { turns: 0.5, radius: 0.8, thickness: 3.4 }),
  '2A': createStrand('loose waves', {
    turns: 1.25,
    radius: 3.4,
    thickness: 3.4,
  }),
  '2B': createStrand('defined waves', { turns: 2, radius: 5, thickness: 3.4 }),
  '2C': createStrand('deep waves', { turns: 3, radius: 6.2, thickness: 3.3 }),
  '3A': createStrand('wide loops', {
    turns: 3.3,
    radius: 8,
    depth: 8.6,
    thickness: 3,
    phase: 0.35,
  }),
  '3B': createStrand('ringlets', {
    turns: 5.3,
    radius: 7,
    depth: 5.8,
    thickness: 2.7,
    phase: 0.35,
  }),
  '3C': createStrand('corkscrews', {
    turns: 7.3,
    radius: 5.7,
    depth: 4.4,
    thickness: 2.3,
    phase: 0.35,
  }),
  '4A': createStrand('tight coils', {
    turns: 11.3,
    radius: 4.4,
    depth: 2.9,
    thickness: 1.9,
    phase: 0.35,
  }),
  '4B': createZigzag('zigzags', 2.1, { turns: 8, radius: 5.4 }),
  '4C': createZigzag('dense zigzags', 1.7, { turns: 15, radius: 4.4 }),
};

const STRANDS = [
  { transform: 'translate(12.5 10) scale(0.92)', opacity: 0.55 },
  { transform: 'translate(32 5)', opacity: 1 },
  { transform: 'translate(51.5 8) scale(0.92)', opacity: 0.55 },
];

export function CurlDrawing({ pattern, height = HEIGHT }) {
  const { colors } = useTheme();
  const { description, path, strokeWidth } = PATTERNS[pattern];
  const paint = strokeWidth
    ? { fill: 'none', stroke: colors.contentAccent, strokeWidth }
    : { fill: colors.contentAccent };

  return (
    <Drawing
      label={`Curl pattern ${pattern}: ${description}`}
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {STRANDS.map(strand => (
        <Path
          key={strand.transform}
          d={path}
          strokeLinecap='round'
          strokeLinejoin='round'
          {...paint}
          {...strand}
        />
      ))}
    </Drawing>
  );
}
