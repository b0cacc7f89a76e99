import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from '../visuals/Drawing';

const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const STRAND_WIDTHS = { fine: 0.9, medium: 2.2, coarse: 4.2 };

const FINGER_PATH = 'M1.6 22H22a7.5 7.5 0 0 1 0 15H0.4A32 32 0 0 1 1.6 22Z';
const THUMB_PATH = 'M63.6 27H43.5a9 9 0 0 0 0 18H61.2A32 32 0 0 0 63.6 27Z';

const WHOLE_END = 'M0 0C2 10 -2 20 0 38';
const SPLIT_END = 'M0 0C2 10 -1 18 0 27L-4 38M0 27L4 37';
const FRAYED_END =
  'M0 0C2 8 -1 14 0 24L-4 34M0 24L4 33M0 24V36M1 9L5 15M0 16L-4 21';
const BROKEN_END = 'M0 0C1 5 1 9 0 14L-3 18M0 14L3 19M1 26L-1 35';
const END_PATHS = {
  none: [WHOLE_END, WHOLE_END, WHOLE_END],
  low: [WHOLE_END, SPLIT_END, WHOLE_END],
  medium: [SPLIT_END, SPLIT_END, SPLIT_END],
  high: [FRAYED_END, BROKEN_END, FRAYED_END],
};

function AnswerDrawing({ size, children }) {
  const { artColors } = useTheme();

  return (
    <Drawing width={size} height={size} viewBox='0 0 64 64'>
      <Circle cx={32} cy={32} r={32} fill={artColors.blush} />
      {children}
    </Drawing>
  );
}

/** A strand rolled between a finger and thumb. */
export function StrandRollDrawing({ level }) {
  const { artColors } = useTheme();

  return (
    <AnswerDrawing size={60}>
      <Path d={FINGER_PATH} fill={artColors.skin} />
      <Path d={THUMB_PATH} fill={artColors.skinShade} />
      <G fill={artColors.roseLight}>
        <Rect x={15} y={24.5} width={11.5} height={10} rx={4.5} />
        <Rect x={38} y={30} width={12.5} height={12} rx={5.5} />
      </G>
      <G {...ROUND_STROKE}>
        <Path
          d='M37 6C27 15 33 24 32 33S37 49 27 58'
          stroke={artColors.strand}
          strokeWidth={STRAND_WIDTHS[level]}
        />
        <Path
          d='M18 42V50L15 47M18 50L21 47M46 22V14L43 17M46 14L49 17'
          stroke={artColors.gold}
          strokeWidth={1.6}
        />
      </G>
    </AnswerDrawing>
  );
}

/** Three magnified hair ends. */
export function EndsDrawing({ level }) {
  const { artColors } = useTheme();

  return (
    <AnswerDrawing size={48}>
      <G stroke={artColors.strand} strokeWidth={2} {...ROUND_STROKE}>
        {END_PATHS[level].map((path, index) => (
          <Path
            key={index}
            d={path}
            transform={`translate(${18 + index * 14} 13)`}
          />
        ))}
      </G>
    </AnswerDrawing>
  );
}
