import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { lightColors } from '../../theme/colors';
import { MediaImage } from '../media/MediaImage';
import { ProductArt } from '../visuals';

/** The product's photo, or drawn packaging. It fills the width without `size`. */
export function ProductImage({ product, size, style }) {
  const { image, category, brand, name } = product;
  const [failedUrl, setFailedUrl] = useState(null);
  const frameStyle = size
    ? { width: size, borderRadius: radii.input }
    : styles.fullWidth;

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
        <ProductArt category={category} brand={brand} name={name} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden' },
  fullWidth: { width: '100%' },
  // Product photos are shot on white, also for the dark theme.
  photo: { flex: 1, backgroundColor: lightColors.surfaceRaised },
});
