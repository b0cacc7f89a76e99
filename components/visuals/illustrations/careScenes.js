import { Circle, G, Path, Rect } from 'react-native-svg';

import { TRESS_PATH } from '../BrandMark';
import { buildStrandPath } from '../strandPaths';
import {
  Comb,
  Container,
  GroundShadow,
  ROUND_STROKE,
  Sparkle,
  Sprig,
} from './ornaments';

const CURL_PATH = buildStrandPath({
  length: 66,
  turns: 4.3,
  radius: 6,
  depth: 5.4,
  thickness: 2.8,
  phase: 0.35,
});

const HAIR_CURLS = Array.from({ length: 15 }, (_, index) => {
  const angle = ((index - 7) * 20 * Math.PI) / 180;
  return { x: 100 + 43 * Math.sin(angle), y: 84 - 42 * Math.cos(angle) };
});

export function ProfileScene({ colors }) {
  return (
    <>
      <Sprig x={146} y={168} angle={28} scale={0.8} />
      <Circle cx={100} cy={84} r={46} fill={colors.hair} />
      {HAIR_CURLS.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index % 2 === 0 ? 14 : 12}
          fill={colors.hair}
        />
      ))}
      {HAIR_CURLS.map(({ x, y }, index) => (
        <Path
          key={index}
          d='M-5 2A5 5 0 1 1 3 4'
          transform={`translate(${x} ${y}) rotate(${index * 75})`}
          stroke={colors.hairHighlight}
          strokeWidth={1.6}
          {...ROUND_STROKE}
        />
      ))}
      <Path
        d='M52 172C54 154 70 148 88 144H112C130 148 146 154 148 172A87 87 0 0 1 52 172Z'
        fill={colors.rose}
      />
      <Path
        d='M90 118H110V138Q111 144 118 145.500A20 17 0 0 1 82 145.500Q89 144 90 138Z'
        fill={colors.skinShade}
      />
      <Path
        d='M75 92C75 72 86 64 100 64S125 72 125 92C125 114 113 129 100 129S75 114 75 92Z'
        fill={colors.skin}
      />
      <Path
        d='M70 92Q82 90 83 79Q94 82 99 72Q105 82 116 78Q118 90 130 92L126 58H74Z'
        fill={colors.hair}
      />
      <Path
        d='M84 98q5 4.5 10 0M106 98q5 4.5 10 0'
        stroke={colors.hair}
        strokeWidth={1.8}
        {...ROUND_STROKE}
      />
      <Path
        d='M97.5 108q2.5 2 5 0'
        stroke={colors.skinShade}
        strokeWidth={1.6}
        {...ROUND_STROKE}
      />
      <Path
        d='M92.5 114.500Q100 117 107.5 114.500Q105 121 100 121T92.5 114.500Z'
        fill={colors.roseDeep}
      />
      <Circle cx={85} cy={108} r={4.5} fill={colors.rose} opacity={0.5} />
      <Circle cx={115} cy={108} r={4.5} fill={colors.rose} opacity={0.5} />
      <Sparkle x={32} y={128} />
      <Sparkle x={166} y={48} scale={0.7} />
    </>
  );
}

export function ScanScene({ colors }) {
  return (
    <>
      <GroundShadow y={172} width={104} />
      <Sprig x={62} y={168} angle={-26} />
      <Rect
        x={60}
        y={28}
        width={80}
        height={144}
        rx={15}
        fill={colors.roseDeep}
      />
      <Rect x={65} y={33} width={70} height={134} rx={11} fill={colors.paper} />
      <Rect
        x={90}
        y={38}
        width={20}
        height={5}
        rx={2.5}
        fill={colors.roseDeep}
      />
      {[85, 100, 115].map(x => (
        <Path
          key={x}
          d={CURL_PATH}
          transform={`translate(${x} ${x === 100 ? 60 : 63})`}
          fill={x === 100 ? colors.hair : colors.hairHighlight}
        />
      ))}
      <Path
        d='M72 66V60Q72 55 77 55H83M128 66V60Q128 55 123 55H117M72 124V130Q72 135 77 135H83M128 124V130Q128 135 123 135H117'
        stroke={colors.rose}
        strokeWidth={2.4}
        {...ROUND_STROKE}
      />
      <Path
        d='M52 98H148'
        stroke={colors.gold}
        strokeWidth={2.4}
        {...ROUND_STROKE}
      />
      <Circle
        cx={100}
        cy={151}
        r={8}
        fill={colors.rose}
        stroke={colors.roseLight}
        strokeWidth={3}
      />
      <Sparkle x={158} y={64} />
      <Sparkle x={164} y={126} scale={0.55} />
    </>
  );
}

export function JourneyScene({ colors }) {
  return (
    <>
      <Circle cx={132} cy={66} r={22} fill={colors.gold} opacity={0.55} />
      <GroundShadow y={170} width={90} />
      <Sprig x={94} y={128} angle={-38} scale={0.95} />
      <Sprig x={104} y={128} angle={36} scale={0.85} />
      <Sprig x={98} y={126} scale={1.28} />
      <Path
        d='M72 130H128L122 164Q121 170 115 170H85Q79 170 78 164Z'
        fill={colors.rose}
      />
      <Rect
        x={68}
        y={121}
        width={64}
        height={12}
        rx={4}
        fill={colors.roseDeep}
      />
      <Path
        d='M82 148q4.5 -6 9 0t9 0t9 0t9 0M84 157q4 -5 8 0t8 0t8 0t8 0'
        stroke={colors.paper}
        strokeWidth={1.8}
        {...ROUND_STROKE}
      />
      <Sparkle x={52} y={56} />
      <Sparkle x={156} y={128} scale={0.6} />
    </>
  );
}

export function RoutineScene({ colors }) {
  return (
    <>
      <GroundShadow width={140} />
      <Rect x={84} y={148} width={84} height={20} rx={10} fill={colors.rose} />
      <Rect x={88} y={130} width={76} height={18} rx={9} fill={colors.paper} />
      <Path
        d='M168 158H112M164 139H116'
        stroke={colors.roseLight}
        strokeWidth={1.8}
        {...ROUND_STROKE}
      />
      <Container
        category='oil'
        paletteName='honey'
        x={128}
        y={130}
        scale={0.5}
        motifIndex={1}
      />
      <Container
        category='styler'
        paletteName='sage'
        x={62}
        y={168}
        scale={0.84}
        motifIndex={2}
      />
      <G fill={colors.water} stroke={colors.waterDeep} strokeWidth={1.2}>
        <Circle cx={106} cy={50} r={11} />
        <Circle cx={126} cy={35} r={6} />
        <Circle cx={100} cy={78} r={5} />
        <Circle cx={158} cy={80} r={8} />
      </G>
      <Path
        d='M100 49a6 6 0 0 1 5 -5M154 79a4 4 0 0 1 3 -3'
        stroke={colors.paper}
        strokeWidth={2}
        {...ROUND_STROKE}
      />
    </>
  );
}

export function ArticlesScene({ colors }) {
  return (
    <>
      <GroundShadow y={162} width={140} />
      <Sprig x={134} y={96} angle={24} scale={0.9} />
      <Path
        d='M28 78H172V150Q172 155 167 155H110Q100 162 90 155H33Q28 155 28 150Z'
        fill={colors.roseDeep}
      />
      <Path
        d='M100 74C82 62 56 62 35 68V146C56 140 82 140 100 151Z'
        fill={colors.paper}
      />
      <Path
        d='M100 74C118 62 144 62 165 68V146C144 140 118 140 100 151Z'
        fill={colors.paper}
      />
      <Path
        d='M100 74Q104 71 109 69.500V146.500Q104 148.5 100 151Z'
        fill={colors.sand}
      />
      <Path
        d={TRESS_PATH}
        transform='translate(26 63) scale(0.82)'
        fill={colors.rose}
      />
      <Path
        d='M116 86Q134 80 153 83M116 99Q134 93 153 96M116 112Q134 106 153 109M116 125Q126 121.5 137 121'
        stroke={colors.roseLight}
        strokeWidth={3}
        {...ROUND_STROKE}
      />
      <Sparkle x={62} y={44} />
      <Sparkle x={92} y={36} scale={0.55} />
    </>
  );
}

export function SignInScene({ colors }) {
  return (
    <>
      <Sprig x={66} y={160} angle={-32} scale={0.9} />
      <G transform='rotate(-12 96 100)'>
        <Path d='M91 118H101L103 166a7 7 0 0 1 -14 0Z' fill={colors.roseDeep} />
        <Rect x={87} y={119} width={18} height={8} rx={3} fill={colors.gold} />
        <Circle cx={96} cy={78} r={44} fill={colors.rose} />
        <Circle cx={96} cy={78} r={36} fill={colors.paper} />
        <Path
          d={TRESS_PATH}
          transform='translate(59 41) scale(0.74)'
          fill={colors.roseDeep}
        />
      </G>
      <Comb transform='translate(146 138) rotate(-52) scale(0.66)' />
      <Sparkle x={152} y={52} />
      <Sparkle x={164} y={76} scale={0.55} />
    </>
  );
}
