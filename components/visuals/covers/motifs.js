import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { packagingColors } from '../../../theme/artColors';
import { ROUND_STROKE, Sprig } from '../illustrations/ornaments';

// Each motif is drawn around the origin, about 100 units across.

const createAngles = count =>
  Array.from({ length: count }, (_, index) => (360 * index) / count);

export function Droplet({ fill }) {
  return (
    <G>
      <Path
        d='M0 -52C12 -30 34 -8 34 16a34 34 0 0 1 -68 0C-34 -8 -12 -30 0 -52Z'
        fill={fill}
      />
      <Path
        d='M-22 14a23 23 0 0 0 14 23'
        stroke={packagingColors.highlight}
        strokeWidth={5}
        opacity={0.6}
        {...ROUND_STROKE}
      />
    </G>
  );
}

export function Bubble({ fill }) {
  return (
    <G>
      <Circle r={48} fill={fill} opacity={0.35} />
      <Circle r={48} stroke={fill} strokeWidth={2.5} fill='none' />
      <Path
        d='M-35 -8a36 36 0 0 1 22 -25'
        stroke={packagingColors.highlight}
        strokeWidth={6}
        opacity={0.8}
        {...ROUND_STROKE}
      />
    </G>
  );
}

export function Flower({ fill, palette }) {
  return (
    <G>
      {createAngles(8).map(angle => (
        <Ellipse
          key={angle}
          cy={-29}
          rx={12}
          ry={22}
          fill={fill}
          opacity={0.85}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={12} fill={packagingColors.label} />
      <Circle r={6} fill={palette.deep} />
    </G>
  );
}

export function Leaves() {
  return <Sprig x={0} y={52} scale={1.4} />;
}

export function Molecule({ fill }) {
  return (
    <G>
      {createAngles(6).map(angle => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path d='M0 -42L36.4 -21' stroke={fill} strokeWidth={3} />
          <Circle cy={-42} r={angle % 120 === 0 ? 10 : 6} fill={fill} />
        </G>
      ))}
    </G>
  );
}

export function Ripple({ fill }) {
  return [14, 27, 40, 53].map(radius => (
    <Circle
      key={radius}
      r={radius}
      stroke={fill}
      strokeWidth={2.4}
      opacity={1.15 - radius / 60}
      fill='none'
    />
  ));
}

export function Sun({ fill }) {
  return (
    <G>
      <Circle r={24} fill={fill} />
      {createAngles(12).map(angle => (
        <Path
          key={angle}
          d='M0 -32q4 -5 0 -10t0 -10'
          stroke={fill}
          strokeWidth={3.2}
          transform={`rotate(${angle})`}
          {...ROUND_STROKE}
        />
      ))}
    </G>
  );
}

export function Label({ fill, palette }) {
  return (
    <G>
      <Rect
        x={-38}
        y={-50}
        width={76}
        height={100}
        rx={8}
        fill={packagingColors.label}
      />
      <Path d='M-26 -35h30' stroke={fill} strokeWidth={6} {...ROUND_STROKE} />
      <Path
        d='M-26 -20h20m6 0h26M-26 -11h32m6 0h14M-26 -2h14m6 0h32M-26 7h36'
        stroke={palette.soft}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Path
        d='M-26 21v17m4 0v-17m2 0v17m6 0v-17m4 0v17m2 0v-17m2 0v17m6 0v-17m4 0v17m5 0v-17m2 0v17'
        stroke={palette.deep}
        strokeWidth={1.8}
      />
    </G>
  );
}
