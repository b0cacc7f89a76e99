import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { Drawing } from '../visuals/Drawing';

const WIDTH = 220;
const HEIGHT = 300;

const SKETCH_PATHS = {
  Top: 'M44 226C22 140 48 58 110 58S198 140 176 226M110 58V142C102 164 84 174 68 186C70 222 88 246 110 246S150 222 152 186C136 174 118 164 110 142M86 204q7 6 14 0M120 204q7 6 14 0M92 88C72 100 58 126 56 156M128 88C148 100 162 126 164 156',
  Length:
    'M70 46C46 90 88 112 66 152S82 216 62 254M110 38C86 88 130 112 108 152S124 220 104 262M150 46C128 90 170 112 150 152S166 216 148 254',
  Ends: 'M62 62C58 120 84 160 76 212M94 54C92 120 108 170 100 240M126 54C128 120 120 176 130 232M158 62C162 120 144 156 152 204',
};

export function FramingGuide({ shotLabel }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.area}>
      <View style={styles.frame}>
        <Drawing
          label='Frame to fill with your hair'
          width='100%'
          height='100%'
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        >
          <Path
            d={SKETCH_PATHS[shotLabel]}
            fill='none'
            stroke={colors.contentPrimary}
            strokeWidth={2.5}
            strokeLinecap='round'
            opacity={0.75}
          />
        </Drawing>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  area: { flex: 1, zIndex: -1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    flex: 1,
    width: WIDTH,
    maxHeight: HEIGHT,
    borderRadius: 48,
    borderWidth: 2.5,
    borderStyle: 'dashed',
    borderColor: colors.contentPrimary,
    // The spread dims the whole preview outside the frame.
    boxShadow: `0 0 0 600px ${colors.backdrop}`,
  },
});
