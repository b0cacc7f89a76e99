import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { lightColors } from '../../theme/colors';
import { MediaImage } from '../media/MediaImage';
import { ProductArt } from '../visuals';

/**
 * The product's photo, or drawn packaging. Without `size` it fills the width,
 * as a square unless `height` is given.
 */
export function ProductImage({ product, size, height, style }) {
  const { image, category, brand, name } = product;
  const [failedUrl, setFailedUrl] = useState(null);
  const frameStyle = size
    ? { width: size, height: size, borderRadius: radii.input }
    : [styles.fullWidth, height ? { height } : styles.square];

  return (
    <View style={[styles.frame, frameStyle, style]}>
      {image && image.signedUrl !== failedUrl ? (
        <MediaImage
          image={image}
          contentFit='contain'
          onError={() => setFailedUrl(image.signedUrl)}
          style={styles.photo}
        />
      ) : (
        <ProductArt category={category} brand={brand} name={name} size='100%' />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  square: { aspectRatio: 1 },
  fullWidth: { width: '100%' },
  // Product photos are shot on white, also for the dark theme.
  photo: { flex: 1, backgroundColor: lightColors.surfaceRaised },
});
