import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Text } from '../ui';
import { ART_SIZE } from './IntroArt';

const SHORT_SCREEN_HEIGHT = 640;
const HALO_DIAMETERS = [300, 390, 480];

export function IntroCard({ Art, overline, title, description, width }) {
  const styles = useStyles(createStyles);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [artScale, setArtScale] = useState(1);

  function fitArt({ nativeEvent: { layout } }) {
    setArtScale(
      Math.min(layout.width / ART_SIZE.width, layout.height / ART_SIZE.height)
    );
  }

  return (
    <ScrollView style={{ width }} contentContainerStyle={styles.card}>
      <View aria-hidden style={styles.panel} onLayout={fitArt}>
        <View style={[styles.art, { transform: [{ scale: artScale }] }]}>
          {HALO_DIAMETERS.map(diameter => (
            <View
              key={diameter}
              style={[styles.halo, { width: diameter, height: diameter }]}
            />
          ))}
          <Art />
        </View>
      </View>
      <View style={styles.copy}>
        {!isShortScreen && <Text variant='overline'>{overline}</Text>}
        <Text
          variant={isShortScreen ? 'title' : 'display'}
          role='heading'
          align='center'
        >
          {title}
        </Text>
        <Text variant={isShortScreen ? 'detail' : 'body'} align='center'>
          {description}
        </Text>
      </View>
    </ScrollView>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  panel: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceSelected,
  },
  art: {
    ...ART_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.actionPrimary,
    opacity: 0.16,
  },
  copy: { alignItems: 'center', gap: spacing.sm },
});
