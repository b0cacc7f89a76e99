import { G, Path, Rect } from 'react-native-svg';

import { Container } from '../illustrations/ornaments';
import { buildStrandPath } from '../strandPaths';

// Each composition fills a 360 × 240 canvas, whose edges may be cropped.

const MOTIF_POSITIONS = [
  { x: 182, y: 116, scale: 1.3, angle: -6 },
  { x: 72, y: 150, scale: 0.8, angle: -18 },
  { x: 292, y: 84, scale: 0.72, angle: 16 },
  { x: 296, y: 186, scale: 0.44, angle: 8 },
  { x: 84, y: 56, scale: 0.38, angle: -10 },
  { x: 6, y: 86, scale: 0.34, angle: 12 },
  { x: 358, y: 146, scale: 0.3, angle: -14 },
];

const STRAND_LENGTHS = [196, 232, 208, 250, 216, 240, 200];

export function ScatteredMotifs({ Motif, palette, inks }) {
  return MOTIF_POSITIONS.map(({ x, y, scale, angle }, index) => (
    <G
      key={x}
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
    >
      <Motif fill={inks[index % inks.length]} palette={palette} />
    </G>
  ));
}

export function Strands({ geometry, gap, inks }) {
  const { turnLength, ...shape } = geometry;

  return Array.from({ length: Math.ceil(380 / gap) }, (_, index) => {
    const length = STRAND_LENGTHS[index % STRAND_LENGTHS.length];
    return (
      <Path
        key={index}
        d={buildStrandPath({ length, turns: length / turnLength, ...shape })}
        fill={inks[index % inks.length]}
        transform={`translate(${index * gap} -34)`}
      />
    );
  });
}

export function Braids({ inks }) {
  return [12, 10, 13, 11, 12].map((linkCount, braidIndex) => (
    <G key={braidIndex} transform={`translate(${40 + braidIndex * 70} -22)`}>
      {Array.from({ length: linkCount }, (_, linkIndex) => (
        <Path
          key={linkIndex}
          d='M-19 0C-24 18 -12 31 3 35C8 20 -3 7 -19 0Z'
          fill={inks[(braidIndex + linkIndex) % 2]}
          transform={`translate(0 ${linkIndex * 16}) scale(${linkIndex % 2 ? -1 : 1} 1)`}
        />
      ))}
    </G>
  ));
}

export function Bottles({ inks }) {
  return (
    <G>
      <Rect y={188} width={360} height={52} fill={inks[0]} opacity={0.2} />
      <Container
        category='mask'
        paletteName='sage'
        x={84}
        y={196}
        scale={0.8}
      />
      <Container
        category='shampoo'
        paletteName='terracotta'
        x={180}
        y={196}
        scale={1}
      />
      <Container
        category='oil'
        paletteName='honey'
        x={262}
        y={196}
        scale={0.8}
      />
    </G>
  );
}
