import { Circle, Path, Rect } from 'react-native-svg';

import { Comb, GroundShadow, ROUND_STROKE, Sparkle, Sprig } from './ornaments';

export function CameraScene({ colors }) {
  return (
    <>
      <GroundShadow y={156} width={132} />
      <Sprig x={146} y={110} angle={18} scale={0.9} />
      <Rect x={50} y={62} width={16} height={12} rx={3} fill={colors.gold} />
      <Path
        d='M74 72L81 58Q83 54 88 54H112Q117 54 119 58L126 72Z'
        fill={colors.roseDeep}
      />
      <Rect x={38} y={70} width={124} height={86} rx={15} fill={colors.rose} />
      <Rect x={38} y={94} width={124} height={40} fill={colors.roseLight} />
      <Circle cx={100} cy={113} r={33} fill={colors.paper} />
      <Circle
        cx={100}
        cy={113}
        r={25}
        fill={colors.hair}
        stroke={colors.gold}
        strokeWidth={3}
      />
      <Circle cx={100} cy={113} r={13} fill={colors.hairHighlight} />
      <Circle cx={92} cy={105} r={5} fill={colors.paper} />
      <Rect x={138} y={78} width={14} height={8} rx={3} fill={colors.paper} />
      <Sparkle x={52} y={42} />
    </>
  );
}

export function OfflineScene({ colors }) {
  return (
    <>
      <Circle cx={136} cy={72} r={24} fill={colors.gold} opacity={0.7} />
      <Path
        d='M58 142a27 27 0 0 1 -3 -53.800a40 40 0 0 1 77 -5a30 30 0 0 1 12 58.800Z'
        fill={colors.paper}
      />
      <Path
        d='M32 124a27 27 0 0 0 26 18H144a30 30 0 0 0 23 -22C140 140 70 138 32 124Z'
        fill={colors.sand}
        opacity={0.7}
      />
      <Path
        d='M73 96a35 35 0 0 1 48 0M83 107a21 21 0 0 1 28 0'
        stroke={colors.roseLight}
        strokeWidth={5.5}
        {...ROUND_STROKE}
      />
      <Circle cx={97} cy={119} r={4.5} fill={colors.roseLight} />
      <Path
        d='M78 79L118 123'
        stroke={colors.roseDeep}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
      <Path
        d='M74 153l-3 9M100 155l-4 13M126 153l-3 9'
        stroke={colors.waterDeep}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Sparkle x={48} y={60} scale={0.7} />
    </>
  );
}

export function ErrorScene({ colors }) {
  return (
    <>
      <Path
        d='M22 104C44 120 60 112 78 98C100 80 132 70 128 52C124 34 82 40 76 66C70 94 112 114 128 94C144 72 104 52 88 70C72 90 92 116 108 104C126 90 116 44 96 46C72 48 58 88 84 98C112 108 132 66 148 76C160 84 150 98 143 92C136 84 160 66 178 84'
        stroke={colors.rose}
        strokeWidth={3.6}
        {...ROUND_STROKE}
      />
      <Comb transform='translate(102 142) rotate(-8)' />
      <Sparkle x={50} y={62} scale={0.8} />
      <Sparkle x={162} y={118} scale={0.55} />
    </>
  );
}

export function FeedbackScene({ colors }) {
  return (
    <>
      <Sprig x={62} y={172} angle={-24} scale={0.75} />
      <Path
        d='M102 98H152Q168 98 168 114V136Q168 152 152 152V168L134 152H102Q86 152 86 136V114Q86 98 102 98Z'
        fill={colors.paper}
      />
      <Path
        d='M104 127H152M104 138H134'
        stroke={colors.roseLight}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Path
        d='M56 44H116Q136 44 136 64V94Q136 114 116 114H76L56 131V114Q36 114 36 94V64Q36 44 56 44Z'
        fill={colors.rose}
      />
      <Path
        d='M86 98C72 89 66 82 66 73C66 62 80 58 86 69C92 58 106 62 106 73C106 82 100 89 86 98Z'
        fill={colors.paper}
      />
      <Sparkle x={154} y={60} />
      <Sparkle x={166} y={80} scale={0.55} />
    </>
  );
}
