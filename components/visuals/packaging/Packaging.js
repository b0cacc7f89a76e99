import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { packagingColors } from '../../../theme/artColors';
import { MOTIFS, PackagingLabel } from './PackagingLabel';

const { highlight, label: paperColor, metal, shade } = packagingColors;

// Light from the left on a cylinder, as [offset, color, opacity].
const SHADING_STOPS = [
  [0, shade, 0.1],
  [0.06, shade, 0],
  [0.07, highlight, 0],
  [0.15, highlight, 0.26],
  [0.3, highlight, 0.04],
  [0.6, highlight, 0],
  [0.61, shade, 0],
  [0.92, shade, 0.15],
  [1, shade, 0.11],
];

/** One container of PACKAGING_SHAPES, in the colors of a brand palette. */
export function Packaging({
  shape,
  palette,
  isPale = false,
  labelStyle = 'paper',
  motif = MOTIFS[0],
  wordmark,
  transform,
}) {
  const gradientId = useId();
  const shading = `url(#${gradientId})`;
  const bodyColor = isPale ? palette.soft : palette.body;
  const materials = {
    body: { fill: bodyColor },
    cap: { fill: palette.deep },
    metal: { fill: metal },
    glass: { fill: highlight, opacity: 0.35 },
  };

  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1='0' y1='0' x2='1' y2='0'>
          {SHADING_STOPS.map(([offset, color, opacity]) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      {shape.parts.map(({ material, path }) => (
        <G key={path}>
          <Path d={path} {...materials[material]} />
          <Path d={path} fill={shading} />
        </G>
      ))}
      <Path d={shape.body} fill={bodyColor} />
      <PackagingLabel
        area={shape.label}
        labelStyle={labelStyle}
        motif={motif}
        wordmark={wordmark}
        paperColor={paperColor}
        inkOnPaperColor={palette.deep}
        inkOnBodyColor={isPale || !palette.isDark ? palette.deep : paperColor}
      />
      <Path d={shape.body} fill={shading} />
    </G>
  );
}
