import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { MediaImage } from '../media/MediaImage';

function buildRegionPath(polygons, width, height) {
  return polygons
    .map(points => points.map(([x, y]) => `${x * width} ${y * height}`))
    .map(points => `M${points.join('L')}Z`)
    .join('');
}

/** A scan photo with its hair region outlined and everything else dimmed. */
export function AnalyzedPhoto({ photo: { image, hairRegion }, style }) {
  const { artColors, colors } = useTheme();
  const { width, height } = image;
  const regionPath = buildRegionPath(hairRegion, width, height);

  return (
    <View
      accessible
      role='img'
      aria-label={
        regionPath ? 'Your photo, with the hair outlined' : 'Your photo'
      }
      style={[styles.frame, { backgroundColor: colors.surfaceInset }, style]}
    >
      <MediaImage image={image} style={StyleSheet.absoluteFill} />
      {/* `slice` crops the drawing as the image's `cover` crops the photo. */}
      <Svg
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio='xMidYMid slice'
        width='100%'
        height='100%'
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={`M0 0H${width}V${height}H0Z${regionPath}`}
          fill={colors.backdrop}
          fillRule='evenodd'
        />
        {regionPath ? (
          <Path
            d={regionPath}
            fill='none'
            stroke={artColors.paper}
            strokeWidth={Math.min(width, height) / 100}
            strokeLinejoin='round'
          />
        ) : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
