import { StyleSheet, View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from '../visuals/Drawing';

const WIDTH = 220;
const HEIGHT = 300;

const SKETCH_PATHS = {
  Top: 'M38 226C22 140 50 74 110 74S198 140 182 226M110 74V158C100 190 78 208 60 226M110 158C120 190 142 208 160 226M110 104C84 108 64 136 58 172M110 104C136 108 156 136 162 172',
  Length:
    'M70 46C46 90 88 112 66 152S82 216 62 254M110 38C86 88 130 112 108 152S124 220 104 262M150 46C128 90 170 112 150 152S166 216 148 254',
  Ends: 'M62 62C58 120 84 160 76 212M94 54C92 120 108 170 100 240M126 54C128 120 120 176 130 232M158 62C162 120 144 156 152 204',
};

export function FramingGuide({ shotLabel }) {
  const { colors } = useTheme();
  const frame = { x: 4, y: 4, width: WIDTH - 8, height: HEIGHT - 8, rx: 56 };
  const sketch = SKETCH_PATHS[shotLabel];

  return (
    <View style={styles.area}>
      <Drawing
        label='Frame to fill with your hair'
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={styles.guide}
      >
        <G fill='none' strokeLinecap='round' strokeLinejoin='round'>
          {/* The dark outline keeps the guide visible over a bright scene. */}
          <G stroke={colors.backdrop} strokeWidth={6}>
            <Rect {...frame} strokeDasharray='12 12' />
            <Path d={sketch} opacity={0.6} />
          </G>
          <G stroke={colors.contentPrimary} strokeWidth={3}>
            <Rect {...frame} strokeDasharray='12 12' />
            <Path d={sketch} opacity={0.7} strokeWidth={2.5} />
          </G>
        </G>
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  guide: { flex: 1, width: WIDTH, maxHeight: HEIGHT },
});
