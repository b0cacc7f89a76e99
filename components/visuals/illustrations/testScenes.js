import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { buildStrandPath } from '../strandPaths';
import { GroundShadow, ROUND_STROKE } from './ornaments';

const STRAND_DEPTHS = { low: 67, medium: 112, high: 153 };
const FLOATING_STRAND_PATH = buildStrandPath({
  length: 62,
  turns: 2.5,
  radius: 3.6,
  thickness: 4,
});
const SPRINGY_STRAND_PATH = buildStrandPath({
  length: 83,
  turns: 4,
  radius: 11,
  depth: 6.5,
  thickness: 3.8,
  phase: 0.5,
});

export function PorosityScene({ colors, level }) {
  const depth = STRAND_DEPTHS[level];

  return (
    <>
      <GroundShadow y={172} width={104} />
      <Path
        d='M52 36H148L139 163Q138 172 129 172H71Q62 172 61 163Z'
        fill={colors.glass}
      />
      <Path
        d='M58.5 70H141.500L135 157Q134.5 163 128 163H72Q65.5 163 65 157Z'
        fill={colors.water}
      />
      <Ellipse
        cx={100}
        cy={70}
        rx={41.5}
        ry={6}
        fill={colors.waterDeep}
        opacity={0.55}
      />
      <G stroke={colors.waterDeep} strokeWidth={2.4} {...ROUND_STROKE}>
        <Path d='M52 36L61 163Q62 172 71 172H129Q138 172 139 163L148 36' />
        <Ellipse cx={100} cy={36} rx={48} ry={6} />
      </G>
      <Path
        d='M68 86L71 128'
        stroke={colors.paper}
        strokeWidth={3.5}
        opacity={0.6}
        {...ROUND_STROKE}
      />
      {level !== 'low' && (
        <G fill={colors.paper} opacity={0.75}>
          <Circle cx={112} cy={depth - 15} r={3} />
          <Circle cx={119} cy={depth - 26} r={2} />
          <Circle cx={91} cy={depth - 20} r={2} />
        </G>
      )}
      <Path
        d={FLOATING_STRAND_PATH}
        transform={`translate(69 ${depth}) rotate(-90)`}
        fill={colors.strand}
      />
    </>
  );
}

/** A hand that pinches at (62, 100), entering from the left. */
function PinchingHand({ colors, transform }) {
  return (
    <G transform={transform}>
      <Path
        d='M24 112Q44 120 58 104'
        stroke={colors.skinShade}
        strokeWidth={12}
        {...ROUND_STROKE}
      />
      <Path
        d='M24 92Q30 68 48 70M22 96Q34 70 55 81'
        stroke={colors.skinShade}
        strokeWidth={9.5}
        {...ROUND_STROKE}
      />
      <Path
        d='M24 98Q42 74 59 95'
        stroke={colors.skin}
        strokeWidth={11}
        {...ROUND_STROKE}
      />
      <Path
        d='M20 88Q32 84 35 96Q33 104 40 110Q40 122 30 124L24 134L6 120L14 106Q14 94 20 88Z'
        fill={colors.skin}
      />
      <Rect
        x={-1}
        y={122}
        width={29}
        height={13}
        rx={4}
        fill={colors.rose}
        transform='rotate(36 13 128)'
      />
    </G>
  );
}

export function ElasticityScene({ colors, level }) {
  const strand = { stroke: colors.strand, strokeWidth: 3, ...ROUND_STROKE };
  const hint = { stroke: colors.gold, strokeWidth: 2.6, ...ROUND_STROKE };

  return (
    <>
      {level === 'high' && (
        <>
          <Path
            d={SPRINGY_STRAND_PATH}
            transform='translate(57 100) rotate(-90)'
            fill={colors.strand}
          />
          <Path
            d='M70 136H92L86 130M92 136L86 142M130 136H108L114 130M108 136L114 142'
            {...hint}
          />
        </>
      )}
      {level === 'medium' && (
        <Path d='M60 100C76 102 76 136 100 136S124 102 140 100' {...strand} />
      )}
      {level === 'low' && (
        <>
          <Path
            d='M60 100C72 96 80 104 88 100Q93 97 91 91M140 100C128 104 120 96 112 100Q107 103 109 109'
            {...strand}
          />
          <Path
            d='M100 82V70M111 85L118 76M89 82L83 73M100 118V130M89 115L82 124M111 119L117 128'
            {...hint}
          />
        </>
      )}
      <PinchingHand colors={colors} />
      <PinchingHand colors={colors} transform='translate(200 0) scale(-1 1)' />
    </>
  );
}

const PARTING_HALF_WIDTHS = { low: 10, medium: 4.5, high: 1.2 };
const LOCKS_PATH =
  'M6 46C26 42 44 58 49 82M9 60C32 60 50 84 53 114M11 74C32 78 49 102 52 136M13 88C28 96 43 116 46 150';

/** A head bowed toward the viewer, to show its parting. */
export function DensityScene({ colors, level }) {
  const halfWidth = PARTING_HALF_WIDTHS[level];

  return (
    <>
      <Path
        d='M100 28C140 28 160 60 160 100C160 122 166 138 158 156Q146 172 126 168H74Q54 172 42 156C34 138 40 122 40 100C40 60 60 28 100 28Z'
        fill={colors.hair}
      />
      <Path
        d='M56 175Q70 163 100 163T144 175A87 87 0 0 1 56 175Z'
        fill={colors.rose}
      />
      <Path
        d='M100 92C106 108 122 112 136 126C135 154 118 174 100 174S65 154 64 126C78 112 94 108 100 92Z'
        fill={colors.skin}
      />
      <Path
        d={`M100 36C${100 + halfWidth * 1.3} 44 ${100 + halfWidth * 0.7} 84 ${100 + halfWidth * 1.3} 108H${100 - halfWidth * 1.3}C${100 - halfWidth * 0.7} 84 ${100 - halfWidth * 1.3} 44 100 36Z`}
        fill={colors.skin}
      />
      <G stroke={colors.hairHighlight} strokeWidth={1.8} {...ROUND_STROKE}>
        <Path d={LOCKS_PATH} transform='translate(100 0)' />
        <Path d={LOCKS_PATH} transform='translate(100 0) scale(-1 1)' />
      </G>
      <Path
        d='M77 139q7 6 14 1M109 140q7 5 14 -1'
        stroke={colors.hair}
        strokeWidth={2.2}
        {...ROUND_STROKE}
      />
      <Path
        d='M96 153q4 3 8 0'
        stroke={colors.skinShade}
        strokeWidth={2}
        {...ROUND_STROKE}
      />
      <Path
        d='M93 162q7 5 14 0'
        stroke={colors.roseDeep}
        strokeWidth={2.6}
        {...ROUND_STROKE}
      />
    </>
  );
}
