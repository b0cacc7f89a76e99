import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../contexts/ThemeContext';
import { brandPalettes } from '../../../theme/artColors';
import { Bottles, Braids, ScatteredMotifs, Strands } from './compositions';
import * as motifs from './motifs';

const createStrandCover = (paletteName, gap, geometry) => ({
  paletteName,
  Composition: Strands,
  props: { gap, geometry },
});
const createMotifCover = (paletteName, Motif) => ({
  paletteName,
  Composition: ScatteredMotifs,
  props: { Motif },
});

// The keys are the server's `Cover` values.
const COVERS = {
  straight: createStrandCover('honey', 14, {
    turnLength: 480,
    radius: 7,
    thickness: 6,
  }),
  waves: createStrandCover('teal', 20, {
    turnLength: 96,
    radius: 13,
    thickness: 7,
  }),
  curls: createStrandCover('rose', 52, {
    turnLength: 42,
    radius: 18,
    depth: 16,
    thickness: 7,
  }),
  coils: createStrandCover('terracotta', 30, {
    turnLength: 17,
    radius: 10,
    depth: 7,
    thickness: 4,
  }),
  zigzags: createStrandCover('plum', 28, {
    turnLength: 28,
    radius: 9,
    thickness: 4.5,
  }),
  color: createStrandCover('berry', 17, {
    turnLength: 170,
    radius: 20,
    thickness: 11,
  }),
  braids: { paletteName: 'amber', Composition: Braids },
  bottles: { paletteName: 'apricot', Composition: Bottles },
  droplets: createMotifCover('sky', motifs.Droplet),
  oil: createMotifCover('honey', motifs.Droplet),
  ripples: createMotifCover('teal', motifs.Ripple),
  bubbles: createMotifCover('sky', motifs.Bubble),
  foam: createMotifCover('lavender', motifs.Bubble),
  leaves: createMotifCover('sage', motifs.Leaves),
  flowers: createMotifCover('rose', motifs.Flower),
  heat: createMotifCover('apricot', motifs.Sun),
  molecules: createMotifCover('lavender', motifs.Molecule),
  labels: createMotifCover('forest', motifs.Label),
};

/** A decorative drawing that is cropped to the size that `style` gives it. */
export const CoverArt = memo(function CoverArt({ cover, style }) {
  const { isDark } = useTheme();
  // A newer server may name a cover that this release lacks.
  const { paletteName, Composition, props } = COVERS[cover] ?? COVERS.curls;
  const palette = brandPalettes[paletteName];
  const backgroundColor = isDark ? palette.darkBackdrop : palette.lightBackdrop;
  const inks = [palette.body, isDark ? palette.soft : palette.deep];

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width='100%'
        height='100%'
        viewBox='0 0 360 240'
        preserveAspectRatio='xMidYMid slice'
      >
        <Circle
          cx={180}
          cy={130}
          r={128}
          fill={palette.soft}
          opacity={isDark ? 0.1 : 0.6}
        />
        <Composition palette={palette} inks={inks} {...props} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
