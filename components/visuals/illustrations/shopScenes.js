import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { TRESS_PATH } from '../BrandMark';
import {
  Container,
  GroundShadow,
  ROUND_STROKE,
  Sparkle,
  Sprig,
} from './ornaments';

export function SearchScene({ colors }) {
  return (
    <>
      <GroundShadow />
      <Sprig x={62} y={166} angle={-26} />
      <Container
        category='shampoo'
        paletteName='rose'
        x={84}
        y={168}
        scale={0.86}
      />
      <Path
        d='M148 128L170 154'
        stroke={colors.roseDeep}
        strokeWidth={11}
        {...ROUND_STROKE}
      />
      <Circle cx={128} cy={104} r={30} fill={colors.water} opacity={0.8} />
      <Circle
        cx={128}
        cy={104}
        r={30}
        stroke={colors.gold}
        strokeWidth={6}
        fill='none'
      />
      <Path
        d='M109 101A19 19 0 0 1 125 85'
        stroke={colors.paper}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Sparkle x={146} y={52} />
      <Sparkle x={163} y={69} scale={0.55} />
    </>
  );
}

export function ShelfScene({ colors }) {
  return (
    <>
      <Sprig x={148} y={146} angle={16} scale={1.05} />
      <Container
        category='styler'
        paletteName='sage'
        x={55}
        y={148}
        scale={0.6}
        motifIndex={2}
      />
      <Container
        category='shampoo'
        paletteName='rose'
        x={98}
        y={148}
        scale={0.72}
      />
      <Container
        category='mask'
        paletteName='terracotta'
        x={142}
        y={148}
        scale={0.48}
        motifIndex={5}
      />
      <Path
        d='M48 155V172L64 155M152 155V172L136 155'
        stroke={colors.gold}
        strokeWidth={3}
        {...ROUND_STROKE}
      />
      <Rect
        x={20}
        y={148}
        width={160}
        height={8}
        rx={4}
        fill={colors.skinShade}
      />
      <Sparkle x={58} y={46} />
      <Sparkle x={136} y={44} scale={0.55} />
    </>
  );
}

export function CartScene({ colors }) {
  return (
    <>
      <GroundShadow />
      <Sprig x={146} y={166} angle={22} scale={0.95} />
      <Path
        d='M86 72V58a19 19 0 0 1 38 0V72'
        stroke={colors.skinShade}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Path
        d='M128 70H141L149 163Q149 168 144 168H128Z'
        fill={colors.roseDeep}
      />
      <Path d='M59 70H131L136 168H57Q51 168 51.5 162Z' fill={colors.rose} />
      <Path
        d='M75 84V57a19 19 0 0 1 38 0V84'
        stroke={colors.gold}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Circle cx={75} cy={84} r={3.5} fill={colors.roseDeep} />
      <Circle cx={113} cy={84} r={3.5} fill={colors.roseDeep} />
      <Path
        d={TRESS_PATH}
        transform='translate(55 87) scale(0.78)'
        fill={colors.paper}
      />
      <Sparkle x={42} y={68} />
      <Sparkle x={148} y={50} scale={0.6} />
    </>
  );
}

export function OrdersScene({ colors }) {
  return (
    <>
      <GroundShadow y={160} width={132} />
      <Sprig x={144} y={146} angle={26} scale={0.95} />
      <Path d='M44 80L100 102V168L44 144Z' fill={colors.skin} />
      <Path d='M156 80L100 102V168L156 144Z' fill={colors.skinShade} />
      <Path d='M100 59L156 80L100 102L44 80Z' fill={colors.sand} />
      <Path
        d='M66 71.700L79 66.800L135 88.300L122 93.400Z'
        fill={colors.rose}
      />
      <Path
        d='M122 93.400L135 88.300V116L128.5 114L122 121Z'
        fill={colors.roseDeep}
      />
      <Path d='M55 112L87 125V149L55 136Z' fill={colors.paper} />
      <Path
        d='M61 122L81 130M61 130L74 135.3'
        stroke={colors.rose}
        strokeWidth={2.4}
        {...ROUND_STROKE}
      />
      <Sparkle x={52} y={54} />
      <Sparkle x={132} y={44} scale={0.6} />
    </>
  );
}

export function AddressScene({ colors }) {
  return (
    <>
      <Path d='M42 104L80 94L73 154L26 166Z' fill={colors.sage} />
      <Path d='M80 94L120 104L127 166L73 154Z' fill={colors.paper} />
      <Path d='M120 104L158 94L174 154L127 166Z' fill={colors.sand} />
      <Path
        d='M46 148C58 122 74 146 100 130S134 146 152 118'
        stroke={colors.roseDeep}
        strokeWidth={2.4}
        strokeDasharray={[1, 6]}
        {...ROUND_STROKE}
      />
      <Ellipse cx={100} cy={129} rx={12} ry={4} fill={colors.roseLight} />
      <Path
        d='M100 128C88 110 69 92 69 68a31 31 0 0 1 62 0C131 92 112 110 100 128Z'
        fill={colors.rose}
      />
      <Path
        d='M100 128C112 110 131 92 131 68a31 31 0 0 0 -24 -30C128 54 120 92 100 128Z'
        fill={colors.roseDeep}
        opacity={0.5}
      />
      <Circle cx={100} cy={68} r={12} fill={colors.paper} />
      <Sparkle x={48} y={66} />
      <Sparkle x={150} y={58} scale={0.6} />
    </>
  );
}

export function CompareScene() {
  return (
    <>
      <GroundShadow width={140} />
      <Sprig x={98} y={166} scale={0.9} />
      <Container
        category='shampoo'
        paletteName='rose'
        x={62}
        y={168}
        scale={0.8}
      />
      <Container
        category='conditioner'
        paletteName='teal'
        x={140}
        y={168}
        scale={0.76}
        motifIndex={2}
      />
      <Sparkle x={98} y={50} />
    </>
  );
}
