import { useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getCurlFamily } from '../../utils/hairFeatures';
import { MediaImage } from '../media/MediaImage';
import { Card, Text, Touchable } from '../ui';
import { CurlDrawing, Illustration } from '../visuals';
import { AnalyzedPhoto } from './AnalyzedPhoto';

function isAnalyzed(photo) {
  return photo.hairRegion.length > 0;
}

export function ScanSummary({ scan, isPatternMissing }) {
  const styles = useStyles(createStyles);
  const [photoIndex, setPhotoIndex] = useState(() =>
    Math.max(scan.photos.findIndex(isAnalyzed), 0)
  );
  const photo = scan.photos[photoIndex];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AnalyzedPhoto photo={photo} style={styles.photo} />
        <View style={styles.pattern}>
          {isPatternMissing ? (
            <Illustration name='scan' size={110} />
          ) : (
            <CurlDrawing pattern={scan.curlPattern} height={124} />
          )}
          <Text variant='title' role='heading' align='center'>
            {isPatternMissing ? 'Styled' : getCurlFamily(scan.curlPattern).name}
          </Text>
          <Text variant='caption' align='center'>
            {formatDate(scan.createdAt)}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        {scan.photos.length > 1 &&
          scan.photos.map(({ image }, index) => (
            <Touchable
              key={`${index}-${image.id}`}
              aria-label={`Show photo ${index + 1}`}
              aria-selected={index === photoIndex}
              onPress={() => setPhotoIndex(index)}
              style={[
                styles.thumbnail,
                index === photoIndex && styles.selected,
              ]}
            >
              <MediaImage image={image} style={styles.thumbnailImage} />
            </Touchable>
          ))}
        <Text variant='caption' style={styles.caption}>
          {isAnalyzed(photo)
            ? 'The outline shows the hair we analysed.'
            : "This photo wasn't clear, so we left it out."}
        </Text>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { flex: 6, aspectRatio: 3 / 4, borderRadius: radii.input },
  pattern: { flex: 5, alignItems: 'center', gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    width: 44,
    height: 44,
    padding: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.contentAccent },
  thumbnailImage: { flex: 1, borderRadius: radii.tile },
  caption: { flex: 1, marginLeft: spacing.xs },
});
